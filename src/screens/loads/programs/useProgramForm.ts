import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProgramRead } from '@/generated/api';
import { describeError, toAppError } from '@/lib/api/errors';
import { useServerMutation } from '@/state/mutations';
import { showToast } from '@/state/toast';

import {
  getProgramValues,
  type ProgramRequest,
  programSchema,
  type ProgramValues,
} from './programForm';

interface ProgramForm {
  form: UseFormReturn<ProgramValues, unknown, ProgramRequest>;
  mutation: { isPending: boolean; isSuccess: boolean; error: unknown };
  submit(): void;
}

export function useProgramForm(syncedProgram: ProgramRead | undefined): ProgramForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The version is that of the values shown, so that a concurrent edit is not overwritten.
  const [program] = useState(syncedProgram);
  const form = useForm({
    resolver: zodResolver(programSchema),
    defaultValues: getProgramValues(program),
  });
  const mutation = useServerMutation((body: ProgramRequest, api) =>
    program
      ? api.put('/programs/{program_id}', {
          path: { program_id: program.id },
          body: { ...body, version: program.version },
        })
      : api.post('/programs', { body }),
  );

  // It leaves after the render that has lifted the discard guard.
  useEffect(() => {
    if (!mutation.isSuccess) return;
    showToast(t('common.saved'));
    navigation.goBack();
  }, [mutation.isSuccess, navigation, t]);

  function showFieldError(error: unknown): void {
    if (toAppError(error).body.field === 'name') {
      form.setError('name', { message: describeError(error) });
    }
  }

  return {
    form,
    mutation,
    submit: () =>
      void form.handleSubmit((request) => mutation.mutate(request, { onError: showFieldError }))(),
  };
}
