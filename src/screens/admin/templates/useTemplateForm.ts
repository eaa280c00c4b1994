import type { SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import type { TemplateDetail } from '@/generated/api';
import { useRecorder } from '@/state/mutations';
import { showToast } from '@/state/toast';

import { templateSchema, type TemplateValues } from './templateSchema';
import { type RecordSaving, useRecordForm } from '../records/useRecordForm';

interface TemplateFormOptions {
  /** Undefined for a new template or a copy. */
  template: TemplateDetail | undefined;
  values: TemplateValues;
  onSaved(): void;
  onInvalid: SubmitErrorHandler<TemplateValues>;
}

export function useTemplateForm({ template, values, onSaved, onInvalid }: TemplateFormOptions): {
  form: UseFormReturn<TemplateValues, unknown, z.output<typeof templateSchema>>;
  saving: RecordSaving;
} {
  const { t } = useTranslation();
  const recorder = useRecorder();
  return useRecordForm({
    schema: templateSchema,
    storedValues: values,
    storedVersion: template?.version,
    async save({ newPhotos, ...fields }, version, api) {
      const body = { ...fields, photoMediaId: newPhotos[0]?.id ?? fields.photoMediaId };
      const { id, name } = await (template
        ? api.put('/templates/{template_id}', {
            path: { template_id: template.id },
            body: { ...body, version },
          })
        : api.post('/templates', { body }));
      // The template is saved by now, so a failure to queue its photo must not read as "Not saved".
      return recorder.recordMedia({ ownerType: 'template', ownerId: id }, newPhotos).then(
        () => t('admin.saved', { name }),
        () => t('admin.templates.photoNotSaved'),
      );
    },
    onSaved(message) {
      showToast(message);
      onSaved();
    },
    onInvalid,
  });
}
