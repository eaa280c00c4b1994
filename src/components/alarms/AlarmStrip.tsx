import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAlarm } from '@/domain/alarms';
import { useOpenAlarms } from '@/state/alarms';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime } from '@/state/time';

import { Banner } from '../feedback/Banner';

/** The count of open alarms and the gravest of them. */
export function AlarmStrip(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const now = useCurrentTime();
  const alarms = useOpenAlarms();
  if (!alarms[0]) return null;
  return (
    <Banner
      isTile
      tone="red"
      title={t('environment.alarm.openCount', { count: alarms.length })}
      message={describeAlarm(alarms[0], formatter, now)}
      action={{ label: t('home.review'), onPress: () => navigation.navigate('Alarms') }}
    />
  );
}
