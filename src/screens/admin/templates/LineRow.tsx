import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { IconButton } from '@/components/controls/Button';
import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { FormTextField } from '@/components/forms/FormFields';
import { Row } from '@/components/layout/Stack';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import type { TemplateControl } from './templateSchema';

interface LineRowProps {
  control: TemplateControl;
  index: number;
  lineCount: number;
  hasAutoFocus: boolean;
  /** Clears `hasAutoFocus`, so that the row does not take the focus when it scrolls back in. */
  onAutoFocus(addedIndex: null): void;
  onMove(from: number, to: number): void;
  onRemove(index: number): void;
}

export const LineRow = memo(function LineRow(props: LineRowProps) {
  const { control, index, lineCount, hasAutoFocus, onAutoFocus, onMove, onRemove } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startDrag = useReorderableDrag();
  const number = index + 1;
  useEffect(() => {
    if (hasAutoFocus) onAutoFocus(null);
  }, [hasAutoFocus, onAutoFocus]);

  function moveBy(offset: number): void {
    onMove(index, Math.min(lineCount - 1, Math.max(0, index + offset)));
  }

  return (
    <Row
      gap="none"
      align="flex-start"
      style={[styles.row, { backgroundColor: colors.card, borderColor: colors.divider }]}
    >
      <Touchable
        aria-label={t('admin.templates.moveLine', { number })}
        accessibilityActions={[
          { name: 'moveUp', label: t('admin.templates.moveUp') },
          { name: 'moveDown', label: t('admin.templates.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          moveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={24} />
        <Text variant="caption" color="muted" selectable={false}>
          {number}
        </Text>
      </Touchable>
      <Row gap="sm" align="flex-start" isWrapping isFlexible>
        <FormTextField
          control={control}
          name={`items.${index}.name`}
          label={t('admin.templates.lineName', { number })}
          placeholder={t('admin.templates.instrument')}
          isLabelHidden
          autoFocus={hasAutoFocus}
          style={styles.name}
        />
        <Row gap="sm" align="flex-start" style={styles.details}>
          <FormTextField
            control={control}
            name={`items.${index}.specification`}
            label={t('admin.templates.lineSpecification', { number })}
            placeholder={t('admin.templates.specification')}
            isLabelHidden
            style={styles.specification}
          />
          <FormTextField
            control={control}
            name={`items.${index}.qty`}
            label={t('admin.templates.lineQuantity', { number })}
            isLabelHidden
            unit={t('admin.templates.quantityUnit')}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.quantity}
          />
        </Row>
      </Row>
      <IconButton
        icon="trash-can-outline"
        color="muted"
        label={t('admin.templates.removeLine', { number })}
        isDisabled={lineCount === 1}
        onPress={() => onRemove(index)}
      />
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingRight: spacing.xs, borderTopWidth: 1 },
  handle: {
    width: 56,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
  },
  name: { flexGrow: 3, flexShrink: 1, flexBasis: 200 },
  details: { flexGrow: 1, flexShrink: 1, minWidth: 0, flexBasis: 220 },
  specification: { flex: 1, minWidth: 0 },
  quantity: { width: 88 },
});
