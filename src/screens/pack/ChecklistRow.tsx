import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/Button';
import { CheckMark } from '@/components/controls/CheckboxField';
import { Text } from '@/components/controls/Text';
import { ListRow } from '@/components/layout/ListRow';
import { Row } from '@/components/layout/Stack';
import { SheetLineDetails } from '@/components/packs/SheetLineDetails';
import type { SheetLine } from '@/domain/countSheet';

import type { PackBench } from './usePackBench';

export function ChecklistRow({ line, bench }: { line: SheetLine; bench: PackBench }): ReactElement {
  const { t } = useTranslation();
  const { item, itemIndex, actual } = line;
  const isChecked = bench.tickedIndexes.includes(itemIndex);
  const isShort = actual < item.qty;
  const changeBy = (step: number) => bench.setQuantity(itemIndex, String(actual + step));
  return (
    <ListRow
      title={item.name}
      subtitle={
        (item.specification || isShort) && (
          <SheetLineDetails line={line} details={item.specification ?? ''} />
        )
      }
      tone={isShort ? 'amber' : undefined}
      leading={<CheckMark isChecked={isChecked} />}
      trailing={<Text variant="heading">× {actual}</Text>}
      isChecked={isChecked}
      onPress={() => bench.toggleLine(itemIndex)}
      action={
        <Row gap="none">
          {isShort && (
            <IconButton
              icon="plus-circle-outline"
              color="muted"
              label={t('common.increase', { name: item.name })}
              onPress={() => changeBy(1)}
            />
          )}
          <IconButton
            icon="minus-circle-outline"
            color="muted"
            label={t('common.decrease', { name: item.name })}
            isDisabled={actual === 0}
            onPress={() => changeBy(-1)}
          />
        </Row>
      }
    />
  );
}
