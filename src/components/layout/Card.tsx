import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Row } from './Stack';
import { Text } from '../controls/Text';

export function useCardStyle(): ViewStyle {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  };
}

interface CardProps extends ViewProps {
  /** No padding or gap, for a `CardHeader` and `ListRow`s that reach the edges. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactElement {
  return <View style={[useCardStyle(), !isFlush && styles.padded, style]} {...props} />;
}

interface CardHeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Stands right after the title. */
  badge?: ReactNode;
  /** Stands at the far end. */
  action?: ReactNode;
}

export function CardHeader({ title, subtitle, badge, action }: CardHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <Row isWrapping style={styles.titleRow}>
          <Text variant="heading" role="heading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {subtitle ? <Text variant="small">{subtitle}</Text> : null}
      </View>
      {action}
    </Row>
  );
}

/** A label and its value on one line. */
export function DetailRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Row style={styles.detailRow}>
      <Text variant="small">{label}</Text>
      {typeof children === 'string' || typeof children === 'number' ? (
        <Text variant="smallStrong" align="right" style={styles.title}>
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg, gap: spacing.md },
  header: { minHeight: 54, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  titles: { flex: 1, paddingVertical: spacing.md },
  titleRow: { rowGap: spacing.xs },
  title: { flexShrink: 1 },
  detailRow: { justifyContent: 'space-between' },
});
