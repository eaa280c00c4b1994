import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import { FormNoteField } from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { noteSchema } from '@/domain/fields';
import type { LoadRead } from '@/generated/api';

import { useReleaseMutation } from './useReleaseMutation';

export function AbortDialog({ load, onClose }: { load: LoadRead; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const mutation = useReleaseMutation(load);
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note: '' } });
  const submitForm = form.handleSubmit(({ note }) =>
    mutation.sendRelease({ decision: 'abort', note }),
  );
  const suggestions = load.releasedBy
    ? [t('loads.abort.indicatorLost')]
    : [t('loads.abort.machineFault'), t('loads.abort.powerCut'), t('loads.abort.mistake')];
  return (
    <Dialog
      isForm
      title={t('loads.abort.title')}
      onClose={onClose}
      footer={
        <MainAction
          variant="danger"
          label={t('loads.abort.confirm')}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      <Text>{t(`loads.${load.kind}.failureEffect`, { count: load.packCount })}</Text>
      <FormNoteField
        control={form.control}
        name="note"
        label={t('loads.abort.reason')}
        suggestions={suggestions}
      />
    </Dialog>
  );
}
