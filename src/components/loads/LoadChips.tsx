import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoadStatus, type LoadState, type LoadStatus } from '@/domain/loadText';
import type { LoadKind } from '@/generated/api';
import { type Appearance, SECTION_APPEARANCES } from '@/theme/icons';

import { Chip } from '../controls/Chip';

export const LOAD_KIND_APPEARANCES: Record<LoadKind, Appearance> = {
  wash: SECTION_APPEARANCES.Wash,
  sterilize: SECTION_APPEARANCES.Sterilize,
};

export const LOAD_STATUS_APPEARANCES: Record<LoadStatus, Appearance> = {
  running: { icon: 'progress-clock', tone: 'blue' },
  awaiting_biological: { icon: 'timer-sand', tone: 'amber' },
  pass: { icon: 'check', tone: 'green' },
  fail: { icon: 'close', tone: 'red' },
  aborted: { icon: 'stop-circle-outline', tone: 'red' },
  recalled: { icon: 'alert-outline', tone: 'red' },
};

export function LoadStatusChip({ load }: { load: LoadState }): ReactElement {
  const { t } = useTranslation();
  const status = getLoadStatus(load);
  return <Chip label={t(`trace.load.status.${status}`)} {...LOAD_STATUS_APPEARANCES[status]} />;
}

/** `isPass` is null for a test that was not done. */
export function IndicatorChip({ isPass }: { isPass: boolean | null }): ReactElement {
  const { t } = useTranslation();
  if (isPass === null) return <Chip label={t('terms.notDone')} tone="neutral" icon="minus" />;
  const result = isPass ? 'pass' : 'fail';
  return <Chip label={t(`terms.${result}`)} {...LOAD_STATUS_APPEARANCES[result]} />;
}
