import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/controls/SelectField';
import { FormNoteField, FormSelectField } from '@/components/forms/FormFields';
import { buildMaterialOption } from '@/components/forms/options';
import { Row } from '@/components/layout/Stack';
import { SetPhoto } from '@/components/packs/SetPhoto';
import { computeExpiry } from '@/domain/packs';
import { sortByName } from '@/domain/search';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useCollection } from '@/state/workingSet';

import type { PackBench } from './usePackBench';
import type { PackForm } from './usePackForm';

export function WrappingFields({
  bench,
  packForm,
}: {
  bench: PackBench;
  packForm: PackForm;
}): ReactElement {
  const { t, i18n } = useTranslation();
  const formatter = useFormatter();
  const now = new Date(useCurrentTime()).toISOString();
  const { form, materialId } = packForm;
  const [packerId, checkerId] = useWatch({
    control: form.control,
    name: ['packerId', 'checkerId'],
  });
  const materials = useCollection('materials');
  const material = materials.get(materialId);
  const materialOptions = sortByName(materials.values(), i18n.language)
    .filter(({ id, active }) => active || id === materialId)
    .map(buildMaterialOption);
  const packers = [...useCollection('staff').values()]
    .filter((member) => member.active && member.permissions.includes('pack'))
    .map((member) => ({ value: member.id, label: member.displayName, name: member.displayName }));
  const staffOptions = sortByName(packers, i18n.language);
  return (
    <>
      <SelectField
        label={t('pack.material')}
        value={materialId}
        onChange={(value) => form.setValue('materialId', value)}
        options={materialOptions}
        hint={
          material &&
          t('pack.expiresOn', {
            date: formatter.formatDate(computeExpiry(now, material.shelfLifeDays)),
          })
        }
      />
      <Row align="flex-start">
        <FormSelectField
          control={form.control}
          name="packerId"
          label={t('pack.packer')}
          options={staffOptions}
          style={{ flex: 1 }}
        />
        <FormSelectField
          control={form.control}
          name="checkerId"
          label={t('pack.checker')}
          options={staffOptions}
          hint={packerId === checkerId ? t('pack.selfChecked') : undefined}
          style={{ flex: 1 }}
        />
      </Row>
      {bench.sheet.differences.length > 0 && (
        <FormNoteField
          control={form.control}
          name="note"
          label={t('common.note')}
          hint={t('pack.incompleteHint')}
          suggestions={[t('count.reasons.inRepair'), t('count.reasons.notReturned')]}
        />
      )}
      <SetPhoto templateId={bench.templateId} />
    </>
  );
}
