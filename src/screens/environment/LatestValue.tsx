import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Row } from '@/components/layout/Stack';
import { findLimits, formatMeasurement, getAlarmLevel, isStaleReading } from '@/domain/environment';
import type { Metric, RoomRead } from '@/generated/api';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import type { TextVariant } from '@/theme/tokens';

import { METRIC_ICONS, STATUS_APPEARANCES } from './appearances';

interface LatestValueProps {
  room: RoomRead;
  metric: Metric;
  variant: TextVariant;
}

/** A room's newest value of one metric, and its age below. */
export function LatestValue({ room, metric, variant }: LatestValueProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const reading = room.latestReadings.find((item) => item.metric === metric);
  const level = reading && getAlarmLevel(reading.value, findLimits(room, metric));
  const appearance = level ? STATUS_APPEARANCES[level] : undefined;

  function describeAge(): string {
    if (!reading) return t('environment.noReading');
    const ageMs = now - Date.parse(reading.at);
    if (ageMs < millisecondsInMinute) return t('environment.justNow');
    return t('environment.age', { duration: formatter.formatDuration(ageMs) });
  }

  return (
    <>
      <Row gap="xs" isWrapping>
        <Icon name={appearance?.icon ?? METRIC_ICONS[metric]} size={18} tone={appearance?.tone} />
        <Text
          variant={variant}
          tone={appearance?.tone}
          color={!reading || isStaleReading(reading, now) ? 'muted' : 'heading'}
        >
          {reading ? formatMeasurement(reading.value, metric, formatter) : '–'}
        </Text>
      </Row>
      <Text variant="small">{describeAge()}</Text>
    </>
  );
}
