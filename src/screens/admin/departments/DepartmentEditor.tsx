import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormCheckboxField, FormTextField } from '@/components/forms/FormFields';
import { requireText } from '@/domain/fields';
import type { DepartmentRead } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import { EditorFrame } from '../records/RecordBrowser';
import { useRecordForm } from '../records/useRecordForm';
import type { RecordSelection } from '../records/useRecordSelection';

const departmentSchema = z.object({
  name: requireText(),
  code: requireText(LIMITS.maxCodeLength),
  isExternalClient: z.boolean(),
  active: z.boolean(),
});

interface DepartmentEditorProps {
  department: DepartmentRead | undefined;
  selection: RecordSelection;
}

export function DepartmentEditor({ department, selection }: DepartmentEditorProps): ReactElement {
  const { t } = useTranslation();
  const { form, saving } = useRecordForm({
    schema: departmentSchema,
    storedValues: department ?? { name: '', code: '', isExternalClient: false, active: true },
    storedVersion: department?.version,
    save: (values, version, api) =>
      department
        ? api.put('/departments/{department_id}', {
            path: { department_id: department.id },
            body: { ...values, version },
          })
        : api.post('/departments', { body: values }),
    onSaved: selection.confirmSave,
  });
  const { control } = form;
  return (
    <EditorFrame
      title={t(department ? 'admin.departments.edit' : 'admin.departments.new')}
      saveLabel={t('admin.departments.save')}
      selection={selection}
      saving={saving}
    >
      <FormTextField control={control} name="name" label={t('admin.field.name')} />
      <FormTextField
        control={control}
        name="code"
        label={t('admin.field.code')}
        hint={t('admin.departments.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormCheckboxField
        control={control}
        name="isExternalClient"
        label={t('admin.field.isExternalClient')}
        hint={t('admin.departments.clientHint')}
      />
      {department && (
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
