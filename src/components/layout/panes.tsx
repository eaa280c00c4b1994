/** The parts that the page layouts share. */
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { Card } from './Card';
import { Stack } from './Stack';

/** The margins of a page. A pinned footer keeps clear of the home bar itself. */
export function usePagePadding(hasPinnedFooter = false): ViewStyle {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const vertical = isWide ? 20 : spacing.lg;
  return {
    paddingHorizontal: isWide ? spacing.xl : spacing.lg,
    paddingTop: vertical,
    paddingBottom: vertical + (hasPinnedFooter ? 0 : bottom),
  };
}

/** The main action on a phone, above the home bar and the keyboard. */
export function PinnedFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = Math.max(spacing.md, useSafeAreaInsets().bottom);
  return (
    <Stack
      gap="sm"
      style={[
        styles.pinnedFooter,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {children}
    </Stack>
  );
}

/** The form on the right of a tablet screen, with its main action at the bottom. */
export function FormPane({
  children,
  footer,
  style,
}: {
  children: ReactNode;
  footer?: ReactNode;
  style?: ViewStyle;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isFlush style={[styles.formPane, style]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.formContent}>
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.formFooter, { borderColor: colors.divider }]}>{footer}</View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  pinnedFooter: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
  formPane: { width: sizes.sidePane, maxWidth: '48%' },
  formContent: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
  formFooter: { padding: spacing.lg, paddingTop: spacing.md, gap: spacing.sm, borderTopWidth: 1 },
});
