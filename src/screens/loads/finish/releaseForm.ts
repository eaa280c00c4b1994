import { z } from 'zod';

import { parseResult } from '@/components/forms/options';
import {
  allowText,
  requireChoice,
  requireIf,
  requireNumber,
  requireText,
  selectSchema,
} from '@/domain/fields';
import { PARAMS_BY_METHOD, requireParam } from '@/domain/loadParams';
import { isEarlyRelease, listMissedLimits, type MeasuredParam } from '@/domain/loads';
import type { LoadParams, LoadRead, LoadRelease } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import { i18n } from '@/locales/i18n';

import { type Clock, readTime, requirePastTime } from '../pastTime';

const EMPTY_RELEASE_FORM = {
  tempC: '',
  holdMin: '',
  pressureKPa: '',
  a0: '',
  disinfectant: '',
  contactMin: '',
  washResult: '',
  chemicalResult: '',
  vacuumResult: '',
  biologicalResult: '',
  biologicalLot: '',
  hasOtherFault: false,
  wetPackIds: [] as string[],
  note: '',
  earlyReason: '',
  isLate: false,
  endDate: '',
  endTime: '',
  lateReason: '',
};

export type ReleaseValues = typeof EMPTY_RELEASE_FORM;
export type ReleaseRequest = Omit<LoadRelease, 'clientId'>;

/** What the load's result would be with the values entered so far. */
export interface ReleaseVerdict {
  outcome: 'incomplete' | 'pass' | 'fail' | 'pending';
  params: LoadParams;
  missedLimits: MeasuredParam[];
  failedIndicators: IndicatorName[];
  needsNote: boolean;
  /** The hold time has not passed since the start. Only a failure then needs no reason. */
  isEarly: boolean;
}

const INDICATOR_NAMES = ['chemicalResult', 'vacuumResult', 'biologicalResult'] as const;

type IndicatorName = (typeof INDICATOR_NAMES)[number];

/** No result has a default, except that the day's vacuum test is carried over from the start. */
export function getInitialValues(load: LoadRead): ReleaseValues {
  return { ...EMPTY_RELEASE_FORM, vacuumResult: load.bdPass ? 'pass' : '' };
}

function needsBiologicalChoice(load: LoadRead): boolean {
  return load.requiresBiological && !load.biPass;
}

function isComplete(load: LoadRead, values: ReleaseValues, params: LoadParams): boolean {
  if (PARAMS_BY_METHOD[load.method].some((name) => params[name] === undefined)) return false;
  if (load.kind === 'wash') return values.washResult !== '';
  return (
    values.chemicalResult !== '' && (values.biologicalResult !== '' || !needsBiologicalChoice(load))
  );
}

function getEndTime(load: LoadRead, values: ReleaseValues, { formatter, now }: Clock): number {
  const lateEnd = values.isLate ? readTime(values.endDate, values.endTime, formatter) : null;
  const endedAt = load.endedAt ?? lateEnd;
  return endedAt ? Date.parse(endedAt) : now;
}

export function getVerdict(load: LoadRead, values: ReleaseValues, clock: Clock): ReleaseVerdict {
  const params: LoadParams = Object.fromEntries(
    PARAMS_BY_METHOD[load.method].map((name) => [
      name,
      requireParam(name).safeParse(values[name]).data,
    ]),
  );
  const missedLimits = listMissedLimits(load.limits, params);
  const failedIndicators = INDICATOR_NAMES.filter((name) => values[name] === 'fail');
  const hasRecordedCause = missedLimits.length > 0 || failedIndicators.length > 0;
  const isFailedByOperator = values.hasOtherFault || values.washResult === 'fail';
  const isFailed = hasRecordedCause || isFailedByOperator;
  const isPending = needsBiologicalChoice(load) && values.biologicalResult !== 'pass';
  const passOutcome = isPending ? 'pending' : 'pass';
  return {
    outcome: isFailed ? 'fail' : isComplete(load, values, params) ? passOutcome : 'incomplete',
    params,
    missedLimits,
    failedIndicators,
    needsNote: isFailedByOperator && !hasRecordedCause,
    isEarly: isEarlyRelease(load, getEndTime(load, values, clock)),
  };
}

export function buildReleaseSchema(
  load: LoadRead,
  clock: Clock,
): z.ZodType<ReleaseRequest, ReleaseValues> {
  const isWash = load.kind === 'wash';
  const isManual = load.method === 'manual_wash';
  const requireMethodParam = (name: MeasuredParam) =>
    requireIf(PARAMS_BY_METHOD[load.method].includes(name), requireParam(name));
  return selectSchema((values: ReleaseValues) => {
    const verdict = getVerdict(load, values, clock);
    const isFailed = verdict.outcome === 'fail';
    const biPass = parseResult(values.biologicalResult);
    const isLate = values.isLate && !load.endedAt;
    const noteField = requireText(LIMITS.maxNoteLength);
    const washResultField = requireChoice().refine((result) => result !== 'pass' || !isFailed, {
      error: () => i18n.t('loads.errors.limits_missed'),
    });
    return z
      .object({
        tempC: requireMethodParam('tempC'),
        holdMin: requireMethodParam('holdMin'),
        pressureKPa: requireMethodParam('pressureKPa'),
        a0: requireMethodParam('a0'),
        disinfectant: requireIf(isManual, requireText()),
        contactMin: requireIf(isManual, requireNumber({ min: 0, max: LIMITS.maxLoadMinutes })),
        washResult: requireIf(isWash, washResultField),
        chemicalResult: requireIf(!isWash, requireChoice()),
        biologicalResult: requireIf(needsBiologicalChoice(load) && !isFailed, requireChoice()),
        biologicalLot: requireIf(biPass !== null, requireText(LIMITS.maxCodeLength)),
        note: verdict.needsNote ? noteField : allowText(LIMITS.maxNoteLength),
        earlyReason: requireIf(verdict.isEarly && !isFailed, noteField),
        endTime: requireIf(isLate, requirePastTime(values.endDate, clock, load.startedAt)),
        lateReason: requireIf(isLate, noteField),
      })
      .transform(
        ({
          tempC,
          holdMin,
          pressureKPa,
          a0,
          disinfectant,
          contactMin,
          ...fields
        }): ReleaseRequest => ({
          decision: isFailed ? 'fail' : 'pass',
          reachedParams: { tempC, holdMin, pressureKPa, a0, disinfectant, contactMin },
          ciPass: parseResult(fields.chemicalResult),
          bdPass: parseResult(values.vacuumResult),
          biPass,
          biLot: fields.biologicalLot,
          wetPackIds: values.wetPackIds,
          note: fields.note,
          earlyReleaseReason: fields.earlyReason,
          lateEntry:
            fields.endTime && fields.lateReason
              ? { endedAt: fields.endTime, reason: fields.lateReason }
              : null,
        }),
      );
  });
}
