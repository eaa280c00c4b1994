import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { SubmitErrorHandler, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useSaveEffect } from '@/components/forms/useSaveEffect';
import type { TemplateDetail } from '@/generated/api';
import { useRecorder } from '@/state/mutations';

import { templateSchema, type TemplateValues } from './templateSchema';
import { type RecordSaving, useRecordForm } from '../records/useRecordForm';

interface TemplateFormOptions {
  /** Undefined for a new template or a copy. */
  template: TemplateDetail | undefined;
  values: TemplateValues;
  onInvalid: SubmitErrorHandler<TemplateValues>;
}

export function useTemplateForm({ template, values, onInvalid }: TemplateFormOptions): {
  form: UseFormReturn<TemplateValues, unknown, z.output<typeof templateSchema>>;
  saving: RecordSaving;
} {
  const { t } = useTranslation();
  const recorder = useRecorder();
  const navigation = useNavigation();
  const [isPhotoLost, setIsPhotoLost] = useState(false);
  const { form, saving } = useRecordForm({
    schema: templateSchema,
    storedValues: values,
    storedVersion: template?.version,
    async save({ newPhotos, ...fields }, version, api) {
      const body = { ...fields, photoMediaId: newPhotos[0]?.id ?? fields.photoMediaId };
      const { id } = await (template
        ? api.put('/templates/{template_id}', {
            path: { template_id: template.id },
            body: { ...body, version },
          })
        : api.post('/templates', { body }));
      // The template is saved by now, so a failure to queue its photo must not read as "Not saved".
      await recorder
        .recordMedia({ ownerType: 'template', ownerId: id }, newPhotos)
        .catch(() => setIsPhotoLost(true));
    },
    onInvalid,
  });
  const message = isPhotoLost
    ? t('admin.templates.photoNotSaved')
    : t('admin.saved', { name: form.getValues('name') });
  useSaveEffect(saving, message, navigation.goBack);
  return { form, saving };
}
