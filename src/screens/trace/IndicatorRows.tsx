import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { DetailRow } from '@/components/layout/Card';
import { IndicatorChip } from '@/components/loads/LoadChips';
import type { TracedLoad } from '@/generated/api';

import { listIndicators } from './loadFacts';

export function IndicatorRows({ load }: { load: TracedLoad }): ReactElement[] {
  const { t } = useTranslation();
  return listIndicators(load).map(({ label, isPass, isPending }) => (
    <DetailRow key={label} label={label}>
      {isPending ? (
        <Chip tone="amber" icon="timer-sand" label={t('trace.load.pending')} />
      ) : (
        <IndicatorChip isPass={isPass} />
      )}
    </DetailRow>
  ));
}
