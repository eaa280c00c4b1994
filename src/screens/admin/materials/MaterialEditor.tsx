import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormCheckboxField, FormTextField } from '@/components/forms/FormFields';
import { requireInteger, requireText } from '@/domain/fields';
import type { MaterialRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import { EditorFrame } from '../records/RecordBrowser';
import { useRecordForm } from '../records/useRecordForm';
import type { RecordSelection } from '../records/useRecordSelection';

const materialSchema = z.object({
  name: requireText(),
  shelfLifeDays: requireInteger(1, LIMITS.maxShelfLifeDays),
  active: z.boolean(),
});

interface MaterialEditorProps {
  material: MaterialRead | undefined;
  selection: RecordSelection;
}

export function MaterialEditor({ material, selection }: MaterialEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, saving } = useRecordForm({
    schema: materialSchema,
    storedValues: material
      ? { ...material, shelfLifeDays: String(material.shelfLifeDays) }
      : { name: '', shelfLifeDays: '', active: true },
    storedVersion: material?.version,
    save: (values, version, api) =>
      material
        ? api.put('/materials/{material_id}', {
            path: { material_id: material.id },
            body: { ...values, version },
          })
        : api.post('/materials', { body: values }),
    onSaved: selection.confirmSave,
  });
  const { control } = form;
  return (
    <EditorFrame
      title={t(material ? 'admin.materials.edit' : 'admin.materials.new')}
      saveLabel={t('admin.materials.save')}
      selection={selection}
      saving={saving}
    >
      <FormTextField control={control} name="name" label={t('admin.field.name')} />
      <FormTextField
        control={control}
        name="shelfLifeDays"
        label={t('admin.field.shelfLifeDays')}
        hint={t('admin.materials.shelfLifeHint')}
        unit={t('admin.materials.daysUnit')}
        inputMode="numeric"
      />
      {material && (
        <FormCheckboxField
          control={control}
          name="active"
          label={t('admin.field.active')}
          hint={t('admin.activeHint')}
        />
      )}
    </EditorFrame>
  );
}
