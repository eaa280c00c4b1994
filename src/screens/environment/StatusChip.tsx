import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import type { RoomStatus } from '@/domain/environment';
import type { AlarmRead } from '@/generated/api';

import { STATUS_APPEARANCES } from './appearances';

export function StatusChip({ status }: { status: RoomStatus }): ReactElement {
  const { t } = useTranslation();
  return <Chip label={t(`environment.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}

export function AlarmChip({ alarm }: { alarm: AlarmRead }): ReactElement {
  return <StatusChip status={alarm.kind === 'sensor_silent' ? 'silent' : alarm.level} />;
}
