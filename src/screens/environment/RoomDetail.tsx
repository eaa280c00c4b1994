import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { Card } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { findLimits, getAlarmLevel, getRoomStatus, METRICS } from '@/domain/environment';
import { joinDetails } from '@/domain/formatter';
import type { Metric, RoomRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useCurrentTime } from '@/state/time';
import { radius, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { ChartCard } from './ChartCard';
import { LatestValue } from './LatestValue';
import { ReadingDialog } from './ReadingDialog';
import { StatusChip } from './StatusChip';

/** The metric that is outside its limits, if there is one. */
function pickInitialMetric(room: RoomRead): Metric {
  const breach = room.latestReadings.find(({ value, metric }) =>
    getAlarmLevel(value, findLimits(room, metric)),
  );
  return (breach ?? room.latestReadings[0])?.metric ?? 'temp_c';
}

export function RoomDetail({ room }: { room: RoomRead }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isWide = useIsWide();
  const now = useCurrentTime();
  const canManage = usePermission('manage_environment');
  const [selectedMetric, setSelectedMetric] = useState(pickInitialMetric(room));
  return (
    <>
      <Card>
        <Row isWrapping>
          <Stack gap="none" style={styles.titles}>
            <Text variant="title" role="heading">
              {room.name}
            </Text>
            <Text variant="small">
              {joinDetails(
                t(`environment.zone.${room.zone}`),
                t(room.gatewayId ? 'environment.withGateway' : 'environment.manualOnly'),
              )}
            </Text>
          </Stack>
          <StatusChip status={getRoomStatus(room, now)} />
        </Row>
        <Row role="tablist" gap={isWide ? 'sm' : 'xs'} align="stretch" isWrapping>
          {METRICS.map((metric) => (
            <Touchable
              key={metric}
              role="tab"
              aria-selected={metric === selectedMetric}
              onPress={() => setSelectedMetric(metric)}
              style={[
                styles.tab,
                { padding: isWide ? spacing.md : 6, borderColor: colors.divider },
                metric === selectedMetric && {
                  borderColor: colors.selection,
                  backgroundColor: colors.panel,
                },
              ]}
            >
              <Text variant="small" color={metric === selectedMetric ? 'link' : 'muted'}>
                {t(`environment.metric.${metric}`)}
              </Text>
              <LatestValue room={room} metric={metric} variant={isWide ? 'title' : 'bodyStrong'} />
            </Touchable>
          ))}
        </Row>
        {canManage && <RoomActions room={room} />}
      </Card>
      <ChartCard
        roomId={room.id}
        metric={selectedMetric}
        limits={findLimits(room, selectedMetric)}
      />
    </>
  );
}

function RoomActions({ room }: { room: RoomRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAddingReading, setIsAddingReading] = useState(false);
  return (
    <Row gap="sm" isWrapping>
      {room.active && (
        <Button
          icon="plus"
          label={t('environment.reading.add')}
          onPress={() => setIsAddingReading(true)}
          style={styles.action}
        />
      )}
      <Button
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => navigation.navigate('RoomForm', { room })}
        style={styles.action}
      />
      {isAddingReading && <ReadingDialog room={room} onClose={() => setIsAddingReading(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  tab: { flexGrow: 1, gap: 2, borderWidth: 2, borderRadius: radius.control },
  action: { flexGrow: 1 },
});
