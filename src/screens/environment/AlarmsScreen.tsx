import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { ChoiceField } from '@/components/controls/ChoiceField';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { SplitLayout } from '@/components/layout/SplitLayout';
import { useDevice } from '@/device/DeviceContext';
import { formatMeasurement } from '@/domain/environment';
import { joinDetails } from '@/domain/formatter';
import type { AlarmRead } from '@/generated/api';
import { useAlarmHistory, useOpenAlarms } from '@/state/alarms';
import { useFormatter } from '@/state/formatter';
import { useNotificationPermission } from '@/state/notifications';
import { useCurrentTime } from '@/state/time';
import { useIsWide } from '@/theme/useTheme';

import { AcknowledgeDialog } from './AcknowledgeDialog';
import { AlarmDetail } from './AlarmDetail';
import { AlarmChip } from './StatusChip';

export function AlarmsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const openAlarms = useOpenAlarms();
  const history = useAlarmHistory();
  const [tab, setTab] = useState<'open' | 'history'>('open');
  const [selectedId, setSelectedId] = useState<string>();
  // Held here, so that a new alarm at the top of the list cannot close a half-written note.
  const [alarmInDialog, setAlarmInDialog] = useState<AlarmRead | null>(null);
  const alarms = tab === 'open' ? openAlarms : (history.data ?? []);
  const selected = alarms.find(({ id }) => id === selectedId) ?? alarms[0];

  function openAlarm(alarmId: string): void {
    setSelectedId(alarmId);
    if (!isWide) navigation.navigate('Alarm', { alarmId });
  }

  function describeRow({ metric, value, raisedAt }: AlarmRead): string {
    const measurement =
      metric !== null &&
      value !== null &&
      `${t(`environment.metric.${metric}`)} ${formatMeasurement(value, metric, formatter)}`;
    return joinDetails(measurement, formatter.formatRecentTime(raisedAt, now));
  }

  function renderEmptyState(): ReactElement {
    if (tab === 'open') {
      const message = t('environment.alarm.noneOpenMessage');
      return (
        <EmptyState
          icon="bell-check-outline"
          tone="green"
          title={t('environment.alarm.noneOpen')}
          message={message}
        />
      );
    }
    if (!history.data) return <QueryPlaceholder query={history} />;
    return <EmptyState icon="history" title={t('environment.alarm.noHistory')} />;
  }

  return (
    <Screen
      title={t('environment.alarm.title')}
      subtitle={
        openAlarms.length
          ? t('environment.alarm.openCount', { count: openAlarms.length })
          : undefined
      }
    >
      <SplitLayout
        detailKey={selected?.id}
        detail={selected && <AlarmDetail alarm={selected} onAcknowledge={setAlarmInDialog} />}
      >
        <ListLayout
          top={
            <>
              <ChoiceField<typeof tab>
                isLabelHidden
                label={t('environment.alarm.show')}
                options={[
                  { value: 'open', label: t('environment.alarm.open') },
                  { value: 'history', label: t('environment.alarm.history') },
                ]}
                value={tab}
                onChange={setTab}
              />
              {tab === 'open' ? <PermissionNotice /> : <CachedNotice query={history} />}
            </>
          }
          items={alarms}
          getKey={({ id }) => id}
          renderItem={(alarm) => (
            <ListRow
              title={alarm.roomName}
              subtitle={describeRow(alarm)}
              trailing={<AlarmChip alarm={alarm} />}
              isSelected={isWide && alarm === selected}
              onPress={() => openAlarm(alarm.id)}
            />
          )}
          empty={renderEmptyState()}
          onEndReached={tab === 'history' ? history.loadMore : undefined}
        />
      </SplitLayout>
      {alarmInDialog && (
        <AcknowledgeDialog alarm={alarmInDialog} onClose={() => setAlarmInDialog(null)} />
      )}
    </Screen>
  );
}

function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const { data: isGranted, refetch } = useNotificationPermission();

  function openSettings(): void {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      void refetch();
    });
    void permissions.openSettings();
  }

  if (isGranted !== false) return null;
  return (
    <Banner
      tone="amber"
      icon="bell-off-outline"
      message={t('environment.alarm.notificationsOff')}
      action={{ label: t('environment.alarm.openSettings'), onPress: openSettings }}
    />
  );
}
