import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryPlaceholder } from '@/components/feedback/QueryState';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import type { AlarmRead } from '@/generated/api';
import { useClosedAlarm } from '@/state/alarms';
import { useCollection } from '@/state/workingSet';

import { AcknowledgeDialog } from './AcknowledgeDialog';
import { AlarmDetail } from './AlarmDetail';

export function AlarmScreen({ route }: ScreenProps<'Alarm'>): ReactElement {
  const { alarmId } = route.params;
  const { t } = useTranslation();
  const query = useClosedAlarm(alarmId);
  const alarm = useCollection('alarms').get(alarmId) ?? query.data;
  const [alarmInDialog, setAlarmInDialog] = useState<AlarmRead | null>(null);
  return (
    <Screen title={t('environment.alarm.detailTitle')} subtitle={alarm?.roomName}>
      <PageLayout isForm>
        {alarm ? (
          <AlarmDetail alarm={alarm} onAcknowledge={setAlarmInDialog} />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </PageLayout>
      {alarmInDialog && (
        <AcknowledgeDialog alarm={alarmInDialog} onClose={() => setAlarmInDialog(null)} />
      )}
    </Screen>
  );
}
