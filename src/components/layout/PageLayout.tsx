import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

import { PinnedFooter, usePagePadding } from './panes';
import { Row, Stack } from './Stack';

const MAX_FORM_WIDTH = 720;

interface PageLayoutProps {
  /** Always in view above the content: the scan field, or a toolbar. */
  top?: ReactNode;
  /** Cards that come first: above `side` on a tablet, and above the content on a phone. */
  leadingSide?: ReactNode;
  /** Cards in the right column on a tablet, and below the content on a phone. */
  side?: ReactNode;
  /** The main action, pinned at the bottom. */
  footer?: ReactNode;
  /** Centers the content in a column that suits a form. */
  isForm?: boolean;
  children: ReactNode;
}

/** A scrolling page of cards, for details, reports and forms. */
export function PageLayout({
  top,
  leadingSide,
  side,
  footer,
  isForm,
  children,
}: PageLayoutProps): ReactElement {
  const isWide = useIsWide();
  const pagePadding = usePagePadding(Boolean(footer));
  const hasSideColumn = isWide && Boolean(leadingSide || side);
  return (
    <>
      {top ? (
        <Stack gap="md" style={[pagePadding, styles.top]}>
          {top}
        </Stack>
      ) : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, pagePadding, top ? styles.belowTop : null]}
      >
        <Row gap="lg" align="stretch" style={[styles.content, isForm && styles.form]}>
          <Stack isFlexible gap={isWide ? 'lg' : 'md'}>
            {!hasSideColumn && leadingSide}
            {children}
            {!hasSideColumn && side}
          </Stack>
          {hasSideColumn && (
            <Stack style={styles.side}>
              {leadingSide}
              {side}
            </Stack>
          )}
        </Row>
      </ScrollView>
      {footer ? (
        <PinnedFooter>
          <Stack gap="sm" style={isWide && (isForm ? styles.form : styles.wideFooter)}>
            {footer}
          </Stack>
        </PinnedFooter>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  top: { paddingBottom: spacing.md },
  belowTop: { paddingTop: spacing.xs },
  content: { flexGrow: 1 },
  form: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  side: { width: sizes.sidePane, maxWidth: '45%' },
  wideFooter: { width: sizes.sidePane, alignSelf: 'flex-end', marginRight: spacing.sm },
});
