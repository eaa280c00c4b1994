import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { Text } from '@/components/controls/Text';
import {
  FormChoiceField,
  FormNoteField,
  FormSelectField,
  FormTextField,
} from '@/components/forms/FormFields';
import { Dialog } from '@/components/layout/Dialog';
import { joinDetails } from '@/domain/formatter';
import { useSendWithClientId } from '@/state/clientIds';
import { useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';
import { useActiveRecords } from '@/state/workingSet';

import {
  type CorrectionFields,
  correctionSchema,
  type CorrectionValues,
  EMPTY_CORRECTION,
  listCorrectionKinds,
} from './correctionSchema';
import type { TimelineEntry } from '../timelineEntries';

const SUGGESTIONS = ['typo', 'wrongPack', 'confirmed'] as const;

interface CorrectionDialogProps {
  entry: TimelineEntry;
  onClose(): void;
}

/** It may hold a patient reference, so it is not stored as a draft. */
export function CorrectionDialog({ entry, onClose }: CorrectionDialogProps): ReactElement {
  const { t } = useTranslation();
  const sendWithClientId = useSendWithClientId();
  const departments = useActiveRecords('departments');
  const [kinds] = useState(() => listCorrectionKinds(entry));
  const { control, handleSubmit } = useForm<CorrectionFields, unknown, CorrectionValues>({
    resolver: zodResolver(correctionSchema),
    defaultValues: EMPTY_CORRECTION,
  });
  const kind = useWatch({ control, name: 'kind' });
  const isVoiding = kind === 'void_use' || kind === 'void_dispatch';

  const save = useServerMutation((values: CorrectionValues, api) => {
    const correctedClientId = (entry.use ?? entry.dispatch)?.clientId ?? '';
    return sendWithClientId({ ...values, correctedClientId }, (body) =>
      api.post('/corrections', { body }),
    );
  });

  function confirmSave(): void {
    showToast(t('trace.correction.saved'));
    onClose();
  }

  return (
    <Dialog
      title={t('trace.correction.open')}
      isForm
      onClose={onClose}
      footer={
        <MainAction
          mutation={save}
          variant={isVoiding ? 'danger' : 'primary'}
          label={t(isVoiding ? 'trace.correction.saveVoid' : 'trace.correction.save')}
          onPress={handleSubmit((values) => save.mutate(values, { onSuccess: confirmSave }))}
        />
      }
    >
      <Text variant="smallStrong">{joinDetails(entry.title, entry.details)}</Text>
      <FormChoiceField
        control={control}
        name="kind"
        label={t('trace.correction.kindLabel')}
        hint={t('trace.correction.scope')}
        isVertical
        options={kinds.map((value) => ({
          value,
          label: t(`trace.correction.option.${value}`),
          description: t(`trace.correction.effect.${value}`),
        }))}
      />
      {kind === 'patient_ref' && (
        <FormTextField
          control={control}
          name="patientRef"
          label={t('trace.correction.patientRef')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      )}
      {kind === 'department' && (
        <FormSelectField
          control={control}
          name="deptId"
          label={t('trace.correction.department')}
          options={departments
            .filter(({ id }) => id !== entry.dispatch?.deptId)
            .map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      {kind === 'rate' && (
        <FormTextField
          control={control}
          name="rateCents"
          label={t('trace.correction.rate')}
          keyboardType="decimal-pad"
        />
      )}
      <FormNoteField
        control={control}
        name="note"
        label={t('trace.correction.reason')}
        suggestions={SUGGESTIONS.map((name) => t(`trace.correction.suggestion.${name}`))}
      />
    </Dialog>
  );
}
