import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MainAction } from '@/components/controls/MainAction';
import { FormErrorHint } from '@/components/forms/FormErrorHint';
import { FormChoiceField, FormNoteField, FormTextField } from '@/components/forms/FormFields';
import { listResultOptions } from '@/components/forms/options';

import { BiologicalRecallDialog } from '../BiologicalRecallDialog';
import type { MachineTest } from './useMachineTest';

export function TestResultFields({ test: { form, values } }: { test: MachineTest }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormChoiceField
        control={control}
        name="result"
        label={t('loads.result')}
        hint={t(`loads.test.resultHint.${values.kind}`)}
        options={listResultOptions()}
      />
      {values.kind === 'biological' && (
        <FormTextField
          control={control}
          name="lot"
          label={t('loads.test.lot')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormNoteField control={control} name="note" label={t('common.note')} />
    </>
  );
}

interface TestActionProps {
  test: MachineTest;
  /** Says what a pass does, where it does more than save the test. */
  passLabel?: string;
}

export function TestAction({ test, passLabel }: TestActionProps): ReactElement {
  const { t } = useTranslation();
  const { values, mutation, unconfirmedFailure: failure } = test;
  const isRecall = values.kind === 'biological' && values.result === 'fail';
  const saveLabel = (values.result === 'pass' && passLabel) || t('loads.test.save');
  return (
    <>
      <FormErrorHint control={test.form.control} message={t('loads.checkFields')} />
      <MainAction
        variant={isRecall ? 'danger' : 'primary'}
        label={isRecall ? t('loads.recall.review') : saveLabel}
        mutation={mutation}
        onPress={test.submitForm}
      />
      {failure && (
        <BiologicalRecallDialog
          equipmentId={failure.equipmentId}
          failedTest={
            failure.loadId
              ? { loadId: failure.loadId }
              : { testedAt: failure.testedAt ?? undefined }
          }
          mutation={mutation}
          onConfirm={() => test.saveTest(failure)}
          onClose={test.cancelFailure}
        />
      )}
    </>
  );
}
