import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  subtitleLineCount?: number;
  leading?: ReactNode;
  /** Chips or values. They are part of the row's touch target. */
  trailing?: ReactNode;
  /** A control of its own, outside the row's touch target. */
  action?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isSelected?: boolean;
  /** Gives a pressable row the role of a checkbox. */
  isChecked?: boolean;
  /** Tints the row. */
  tone?: Tone;
}

/** A row of a flush card or a list, with a divider above it. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, leading, trailing, action, onPress, hasChevron, isSelected, tone } =
    props;
  const { colors, tones } = useTheme();
  const fillTone = isSelected ? 'indigo' : tone;
  const contentStyle = [styles.content, action ? styles.beforeAction : null];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" numberOfLines={props.subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.divider },
        fillTone && { backgroundColor: tones[fillTone].fill },
      ]}
    >
      {onPress ? (
        <Touchable
          role={props.isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={props.isChecked}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1 },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  beforeAction: { paddingRight: spacing.xs },
  texts: { flex: 1 },
  action: { paddingRight: spacing.sm },
});
