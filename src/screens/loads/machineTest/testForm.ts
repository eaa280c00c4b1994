import { z } from 'zod';

import { allowText, requireChoice, requireIf, requireText, selectSchema } from '@/domain/fields';
import type { MachineTestInput, MachineTestKind } from '@/generated/api';
import { LIMITS } from '@/generated/rules';

import { type Clock, requirePastTime } from '../pastTime';

export const TEST_TIMINGS = ['load', 'now', 'earlier'] as const;

export const EMPTY_TEST_FORM = {
  equipmentId: '',
  kind: 'vacuum' as MachineTestKind,
  /** When a biological indicator was in the chamber. A recall reaches back to that time. */
  timing: '' as (typeof TEST_TIMINGS)[number] | '',
  loadId: '',
  date: '',
  time: '',
  result: '',
  lot: '',
  note: '',
};

export type TestValues = typeof EMPTY_TEST_FORM;
export type TestRequest = Omit<MachineTestInput, 'clientId'>;

export function buildTestSchema(clock: Clock): z.ZodType<TestRequest, TestValues> {
  return selectSchema(({ equipmentId, kind, timing, date }: TestValues) => {
    const isBiological = kind === 'biological';
    return z
      .object({
        timing: requireIf(isBiological, requireChoice()),
        loadId: requireIf(isBiological && timing === 'load', requireChoice()),
        time: requireIf(isBiological && timing === 'earlier', requirePastTime(date, clock)),
        result: requireChoice(),
        lot: requireIf(isBiological, requireText(LIMITS.maxCodeLength)),
        note: allowText(LIMITS.maxNoteLength),
      })
      .transform(({ loadId, time, result, lot, note }) => ({
        equipmentId,
        kind,
        loadId,
        testedAt: time,
        isPass: result === 'pass',
        lot,
        note,
      }));
  });
}
