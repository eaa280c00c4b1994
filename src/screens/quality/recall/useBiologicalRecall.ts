import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { allowText, requireChoice, requireText } from '@/domain/fields';
import type { MachineTestInput, MachineTestRead, RecallScope } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { useSession } from '@/security/useSession';
import { useSendWithClientId } from '@/state/clientIds';
import { useFormatter } from '@/state/formatter';
import { useServerMutation } from '@/state/mutations';
import { type FailedTest, useBiologicalRecallScope } from '@/state/recalls';
import { showToast } from '@/state/toast';

import { useOpenProgress } from './useOpenProgress';

/** The value of `test` for a test that ran without a load. Any other value is a load's id. */
export const WITHOUT_LOAD = 'without_load';

const schema = z.object({
  test: requireChoice(),
  date: z.string(),
  time: z.string(),
  lot: requireText(LIMITS.maxCodeLength),
  note: allowText(LIMITS.maxNoteLength),
});

type FailedTestInput = Omit<MachineTestInput, 'clientId'>;

interface BiologicalRecallState {
  control: Control<z.input<typeof schema>, unknown, z.output<typeof schema>>;
  isWithoutLoad: boolean;
  isInFuture: boolean;
  /** Null until the fields identify a test. */
  failedTest: FailedTest | null;
  scopeQuery: UseQueryResult<RecallScope>;
  recall: UseMutationResult<MachineTestRead, Error, FailedTestInput>;
  confirmRecall(): void;
}

export function useBiologicalRecall(equipmentId: string, loadId = ''): BiologicalRecallState {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { clock } = useSession().engine;
  const openProgress = useOpenProgress();
  const sendWithClientId = useSendWithClientId();
  // The test's time decides how far back the recall reaches, so it has no default.
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { test: loadId, date: '', time: '', lot: '', note: '' },
  });
  const [test, date, time] = useWatch({ control, name: ['test', 'date', 'time'] });
  const isWithoutLoad = test === WITHOUT_LOAD;
  const testedAt = isWithoutLoad && date && time ? formatter.parseLocalTime(date, time) : null;
  const isInFuture = testedAt !== null && Date.parse(testedAt) > clock.getCurrentTime();

  function getFailedTest(): FailedTest | null {
    if (!isWithoutLoad) return test ? { loadId: test } : null;
    return testedAt && !isInFuture ? { testedAt } : null;
  }

  const failedTest = getFailedTest();
  const scopeQuery = useBiologicalRecallScope(equipmentId, failedTest);
  const recall = useServerMutation((input: FailedTestInput, api) =>
    sendWithClientId(input, (body) => api.post('/machine-tests', { body })),
  );
  const confirmRecall = handleSubmit(({ lot, note }) =>
    recall.mutate(
      { equipmentId, kind: 'biological', isPass: false, lot, note, ...failedTest },
      {
        onSuccess: ({ issueId }) => {
          showToast(t('recall.done'));
          if (issueId) openProgress(issueId);
        },
      },
    ),
  );
  return { control, isWithoutLoad, isInFuture, failedTest, scopeQuery, recall, confirmRecall };
}
