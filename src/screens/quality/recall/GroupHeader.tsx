import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Row, Stack } from '@/components/layout/Stack';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface GroupHeaderProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

/** A tinted row that heads the rows below it. */
export function GroupHeader({ title, hint, children }: GroupHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Row style={[styles.header, { backgroundColor: colors.panel, borderColor: colors.divider }]}>
      <Stack gap="none" isFlexible style={styles.texts}>
        <Text variant="bodyStrong" color="heading" role="heading">
          {title}
        </Text>
        {hint ? <Text variant="small">{hint}</Text> : null}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1 },
  texts: { minWidth: '45%' },
});
