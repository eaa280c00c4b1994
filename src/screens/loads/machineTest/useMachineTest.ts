import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MachineTestRead } from '@/generated/api';
import { useSendWithClientId } from '@/state/clientIds';
import { useFormatter } from '@/state/formatter';
import { useServerMutation } from '@/state/mutations';
import { useCurrentTime } from '@/state/time';
import { showToast } from '@/state/toast';

import { buildTestSchema, EMPTY_TEST_FORM, type TestRequest, type TestValues } from './testForm';

export interface MachineTest {
  form: UseFormReturn<TestValues, unknown, TestRequest>;
  values: TestValues;
  mutation: { isPending: boolean; error: unknown };
  submitForm(): void;
  /** A failed biological test that waits until the user has seen what it recalls. */
  unconfirmedFailure: TestRequest | null;
  saveTest(request: TestRequest): void;
  cancelFailure(): void;
}

/** A test that starts a recall leads to that recall's screen. Any other calls `onSaved`. */
export function useMachineTest(
  initialValues: Partial<TestValues>,
  onSaved?: () => void,
): MachineTest {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = { formatter: useFormatter(), now: useCurrentTime() };
  const sendWithClientId = useSendWithClientId();
  const today = clock.formatter.formatIsoDate(clock.now);
  const defaultValues = { ...EMPTY_TEST_FORM, date: today, ...initialValues };
  const form = useForm({ resolver: zodResolver(buildTestSchema(clock)), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  const [unconfirmedFailure, setUnconfirmedFailure] = useState<TestRequest | null>(null);
  const mutation = useServerMutation((request: TestRequest, api) =>
    sendWithClientId(request, (body) => api.post('/machine-tests', { body })),
  );

  function showOutcome({ issueId, equipmentId, kind, lot }: MachineTestRead): void {
    showToast(t('loads.test.saved'));
    form.reset({ ...defaultValues, equipmentId, kind, lot: lot ?? '' });
    if (!navigation.isFocused()) return;
    if (issueId) navigation.dispatch(StackActions.replace('RecallProgress', { issueId }));
    else onSaved?.();
  }

  function saveTest(request: TestRequest): void {
    mutation.mutateAsync(request).then(showOutcome, () => undefined);
  }

  function submitRequest(request: TestRequest): void {
    if (request.kind === 'biological' && !request.isPass) setUnconfirmedFailure(request);
    else saveTest(request);
  }

  return {
    form,
    values,
    mutation,
    submitForm: () => void form.handleSubmit(submitRequest)(),
    unconfirmedFailure,
    saveTest,
    cancelFailure: () => setUnconfirmedFailure(null),
  };
}
