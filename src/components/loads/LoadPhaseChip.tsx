import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLoadPhase, getRemainingMinutes } from '@/domain/loads';
import type { LoadRead } from '@/generated/api';
import { useCurrentTime } from '@/state/time';

import { Chip } from '../controls/Chip';

/** What a load with no result yet is waiting for. */
export function LoadPhaseChip({ load }: { load: LoadRead }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  switch (getLoadPhase(load, now)) {
    case 'running': {
      const label = t('loads.phase.running', { minutes: getRemainingMinutes(load, now) });
      return <Chip tone="blue" icon="timer-outline" label={label} />;
    }
    case 'awaiting_release':
      return <Chip tone="indigo" icon="flag-checkered" label={t(`loads.${load.kind}.ready`)} />;
    case 'awaiting_biological':
      return <Chip tone="amber" icon="timer-sand" label={t('loads.phase.awaitingBiological')} />;
  }
}
