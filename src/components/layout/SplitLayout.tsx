import { type ReactElement, type ReactNode, useState } from 'react';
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
  // Rotating to portrait only hides the detail, so that a dialog that it opened keeps its text.
  const [isDetailMounted, setIsDetailMounted] = useState(hasDetail);
  if (hasDetail && !isDetailMounted) setIsDetailMounted(true);
  return (
    <Row gap="none" align="stretch" isFlexible>
      <Stack gap="none" style={hasDetail ? styles.list : styles.fill}>
        {children}
      </Stack>
      {isDetailMounted && (
        <ScrollView
          key={detailKey}
          keyboardShouldPersistTaps="handled"
          style={hasDetail ? styles.detail : styles.hidden}
          contentContainerStyle={[pagePadding, styles.detailContent]}
        >
          {detail}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
  fill: { flex: 1 },
  list: { width: 440, maxWidth: '50%' },
  // The list's own margin is wider than the gap between two panes.
  detail: { flex: 1, marginLeft: spacing.lg - spacing.xl },
  detailContent: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: 0, paddingRight: spacing.xl },
});
