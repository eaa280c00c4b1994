import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/controls/Button';
import { ChoiceField } from '@/components/controls/ChoiceField';
import { Field } from '@/components/controls/Field';
import { Stepper, STEPPER_WIDTH } from '@/components/controls/Stepper';
import { Text } from '@/components/controls/Text';
import { FormSelectField } from '@/components/forms/FormFields';
import { PickerDialog } from '@/components/layout/PickerDialog';
import { Row, Stack } from '@/components/layout/Stack';
import { BarcodeLine, PackRow } from '@/components/packs/PackRow';
import { formatBarcode } from '@/domain/barcodes';
import type { PackRead } from '@/generated/api';
import { useActiveRecords, useDepartmentName, usePacks } from '@/state/workingSet';

import type { PackBench } from './usePackBench';
import { CENTER_OWNER, MAX_NEW_PACKS, type PackForm } from './usePackForm';

interface SourceFieldsProps {
  bench: PackBench;
  packForm: PackForm;
  onRewash(pack: PackRead): void;
}

function WashedPackFields({ bench, onRewash }: SourceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getDepartmentName = useDepartmentName();
  const { byBarcode } = usePacks();
  const [isPicking, setIsPicking] = useState(false);
  const otherPacks = bench.washedPacks.filter(
    (pack) => pack.templateId === bench.templateId && !bench.barcodes.includes(pack.barcode),
  );
  return (
    <Stack gap="none">
      {bench.barcodes
        .flatMap((barcode) => byBarcode.get(barcode) ?? [])
        .map((pack) => (
          <Row key={pack.id} gap="none">
            <Text variant="small" style={{ flex: 1 }}>
              <BarcodeLine barcode={pack.barcode} details={getDepartmentName(pack.ownerDeptId)} />
            </Text>
            <Button variant="link" label={t('pack.rewash')} onPress={() => onRewash(pack)} />
            <IconButton
              icon="close"
              color="muted"
              label={t('common.remove', { name: formatBarcode(pack.barcode) })}
              onPress={() => bench.removePack(pack.barcode)}
            />
          </Row>
        ))}
      {otherPacks.length > 0 && (
        <Button
          icon="plus"
          label={t('pack.pickWashed', { count: otherPacks.length })}
          onPress={() => setIsPicking(true)}
        />
      )}
      {otherPacks.length + bench.barcodes.length === 0 && (
        <Text variant="small">{t('pack.noneWashed')}</Text>
      )}
      {isPicking && (
        <PickerDialog
          title={t('pack.source.washed')}
          items={otherPacks}
          getKey={(pack) => pack.id}
          getSearchText={(pack) => `${pack.barcode} ${getDepartmentName(pack.ownerDeptId)}`}
          onClose={() => setIsPicking(false)}
          renderItem={(pack) => (
            <PackRow
              pack={pack}
              details={getDepartmentName(pack.ownerDeptId)}
              onPress={() => {
                setIsPicking(false);
                bench.scanCode(pack.barcode);
              }}
            />
          )}
        />
      )}
    </Stack>
  );
}

function NewStockFields({ packForm }: SourceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { form, packCountError } = packForm;
  const newPackCount = useWatch({ control: form.control, name: 'newPackCount' });
  const owners = useActiveRecords('departments').map(({ id, name }) => ({
    value: id,
    label: name,
  }));
  return (
    <Row align="flex-start">
      <FormSelectField
        control={form.control}
        name="ownerId"
        label={t('pack.owner')}
        options={[{ value: CENTER_OWNER, label: t('terms.centerStock') }, ...owners]}
        style={{ flex: 1 }}
      />
      <Field label={t('pack.packCount')} error={packCountError} style={{ width: STEPPER_WIDTH }}>
        <Stepper
          label={t('pack.packCount')}
          value={newPackCount}
          onChange={(text) => form.setValue('newPackCount', text)}
          min={1}
          max={MAX_NEW_PACKS}
          hasError={Boolean(packCountError)}
        />
      </Field>
    </Row>
  );
}

/** What is being packed: washed sets, or new stock that has no wash record. */
export function SourceFields(props: SourceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { source, selectSource } = props.bench;
  return (
    <Stack gap="sm">
      <ChoiceField
        label={t('pack.source.label')}
        isLabelHidden
        value={source}
        onChange={(value) => value !== source && selectSource(value)}
        options={[
          { value: 'washed', label: t('pack.source.washed') },
          { value: 'new', label: t('pack.source.new') },
        ]}
      />
      {source === 'washed' ? <WashedPackFields {...props} /> : <NewStockFields {...props} />}
    </Stack>
  );
}
