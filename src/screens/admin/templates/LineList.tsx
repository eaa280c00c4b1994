import { type ReactElement, type ReactNode, type RefObject, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type FlatList, StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Button } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { CardHeader } from '@/components/layout/Card';
import { Stack } from '@/components/layout/Stack';
import { parseNumber } from '@/domain/numbers';
import { LIMITS } from '@/generated/rules';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { LineRow } from './LineRow';
import { BLANK_LINE, type TemplateControl } from './templateSchema';

/** A drag must be vertical, which leaves the swipe back to the navigator. */
const DRAG_START_DISTANCE = 4;

interface LineListProps {
  control: TemplateControl;
  listRef: RefObject<FlatList | null>;
  /** Fields that scroll with the list on a phone. */
  leadingForm?: ReactNode;
}

/** The template's lines. Each row subscribes to its own fields, so typing renders only that row. */
export function LineList({ control, listRef, leadingForm }: LineListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const [panGesture] = useState(() =>
    Gesture.Pan().activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE]),
  );
  const isFull = fields.length >= LIMITS.maxTemplateItems;

  function addLine(): void {
    setAddedIndex(fields.length);
    append(BLANK_LINE, { shouldFocus: false });
  }

  const header = (
    <CardHeader
      title={t('admin.field.items')}
      subtitle={t('admin.templates.dragHint')}
      badge={<InstrumentCount control={control} />}
    />
  );
  return (
    <>
      {!leadingForm && header}
      <ReorderableList
        ref={listRef}
        data={fields}
        keyExtractor={({ id }) => id}
        panGesture={panGesture}
        onReorder={({ from, to }) => move(from, to)}
        onScrollToIndexFailed={({ index, averageItemLength }) =>
          listRef.current?.scrollToOffset({ offset: index * averageItemLength })
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1, backgroundColor: colors.card }}
        renderItem={({ index }) => (
          <LineRow
            control={control}
            index={index}
            lineCount={fields.length}
            hasAutoFocus={index === addedIndex}
            onAutoFocus={setAddedIndex}
            onMove={move}
            onRemove={remove}
          />
        )}
        ListHeaderComponent={
          leadingForm ? (
            <>
              <Stack style={styles.form}>{leadingForm}</Stack>
              <View style={{ height: spacing.md, backgroundColor: colors.page }} />
              {header}
            </>
          ) : null
        }
        ListFooterComponent={
          <View style={[styles.footer, { borderColor: colors.divider }]}>
            <Button
              icon="plus"
              label={
                isFull
                  ? t('admin.templates.lineLimit', { max: LIMITS.maxTemplateItems })
                  : t('admin.templates.addLine')
              }
              isDisabled={isFull}
              onPress={addLine}
            />
          </View>
        }
      />
    </>
  );
}

function InstrumentCount({ control }: { control: TemplateControl }): ReactElement {
  const { t } = useTranslation();
  const count = useWatch({ control, name: 'items' }).reduce((total, line) => {
    const quantity = parseNumber(line.qty);
    return line.name.trim() && quantity.kind === 'number' ? total + quantity.value : total;
  }, 0);
  return <Chip tone="indigo" label={t('common.instrumentCount', { count })} />;
}

const styles = StyleSheet.create({
  form: { padding: spacing.lg },
  footer: { padding: spacing.lg, borderTopWidth: 1 },
});
