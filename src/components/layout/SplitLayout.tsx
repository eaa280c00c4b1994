import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { usePagePadding } from './panes';
import { Row, Stack } from './Stack';

interface SplitLayoutProps {
  /** A `ListLayout` or `PageLayout`. On a phone it is the whole screen. */
  children: ReactNode;
  /** The selected item's cards, beside the list on a tablet. Without it the list takes all. */
  detail: ReactNode;
  /** The detail scrolls back to its top when this changes. */
  detailKey?: string;
}

export function SplitLayout({ children, detail, detailKey }: SplitLayoutProps): ReactElement {
  const pagePadding = usePagePadding();
  const hasDetail = useIsWide() && Boolean(detail);
  return (
    <Row gap="none" align="stretch" isFlexible>
      <Stack gap="none" style={hasDetail ? styles.list : styles.fill}>
        {children}
      </Stack>
      {hasDetail && (
        <ScrollView
          key={detailKey}
          keyboardShouldPersistTaps="handled"
          style={styles.detail}
          contentContainerStyle={[pagePadding, styles.detailContent]}
        >
          {detail}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { width: 440, maxWidth: '50%' },
  // The list's own margin is wider than the gap between two panes.
  detail: { flex: 1, marginLeft: spacing.lg - spacing.xl },
  detailContent: { flexGrow: 1, gap: spacing.lg, paddingLeft: 0 },
});
