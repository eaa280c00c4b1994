import { useNavigation } from '@react-navigation/native';
import { millisecondsInDay } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Banner } from '@/components/feedback/Banner';
import { Card, DetailRow } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { describeAlarm } from '@/domain/alarms';
import { formatMeasurement } from '@/domain/environment';
import type { AlarmRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';
import { useStaffName } from '@/state/workingSet';

import { STATUS_APPEARANCES } from './appearances';
import { ChartCard } from './ChartCard';
import { listLimitTexts } from './limitTexts';
import { AlarmChip } from './StatusChip';

const CHART_DURATION_MS = millisecondsInDay;

interface AlarmDetailProps {
  alarm: AlarmRead;
  onAcknowledge(alarm: AlarmRead): void;
}

export function AlarmDetail({ alarm, onAcknowledge }: AlarmDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const getStaffName = useStaffName();
  const canAcknowledge = usePermission('acknowledge_alarms');
  const canReadRoom = usePermission('read_environment');
  const { metric, value, limits, roomId, ackAt } = alarm;
  const hasChart = canReadRoom && now - Date.parse(alarm.observedAt) < CHART_DURATION_MS;
  return (
    <>
      <Card>
        <Row>
          <Stack isFlexible>
            {metric !== null && value !== null ? (
              <Text variant="figure" tone={STATUS_APPEARANCES[alarm.level].tone}>
                {formatMeasurement(value, metric, formatter)}
              </Text>
            ) : (
              <Text variant="title">{alarm.roomName}</Text>
            )}
          </Stack>
          <AlarmChip alarm={alarm} />
        </Row>
        <Text>{describeAlarm(alarm, formatter, now)}</Text>
        <Stack gap="sm">
          <DetailRow label={t('environment.alarm.raised')}>
            {formatter.formatDateTime(alarm.raisedAt)}
          </DetailRow>
          {alarm.warnedAt && (
            <DetailRow label={t('environment.alarm.warned')}>
              {formatter.formatDateTime(alarm.warnedAt)}
            </DetailRow>
          )}
          {metric &&
            !hasChart &&
            listLimitTexts(limits, metric, formatter).map(({ level, text }) => (
              <DetailRow key={level} label={t(`environment.status.${level}`)}>
                {text}
              </DetailRow>
            ))}
        </Stack>
        {ackAt && (
          <Banner
            tone="green"
            title={t('environment.alarm.acknowledgedBy', {
              name: getStaffName(alarm.ackBy),
              time: formatter.formatRecentTime(ackAt, now),
            })}
            message={alarm.ackNote ?? undefined}
          />
        )}
        {!ackAt && !canAcknowledge && (
          <Banner tone="blue" message={t('environment.alarm.needsResponder')} />
        )}
        {canReadRoom && (
          <Row gap="sm" isWrapping>
            {!ackAt && canAcknowledge && (
              <Button
                variant="primary"
                isLarge
                label={t('environment.alarm.acknowledge')}
                onPress={() => onAcknowledge(alarm)}
                style={styles.action}
              />
            )}
            <Button
              isLarge
              label={t('environment.alarm.viewRoom')}
              onPress={() => navigation.navigate('Room', { roomId })}
              style={styles.action}
            />
          </Row>
        )}
      </Card>
      {metric && hasChart && <ChartCard roomId={roomId} metric={metric} limits={limits} />}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
