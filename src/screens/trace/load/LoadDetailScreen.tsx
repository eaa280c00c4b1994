import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/controls/Button';
import { Chip } from '@/components/controls/Chip';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { CardHeader } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import type { ScreenProps } from '@/config/routes';
import { joinDetails } from '@/domain/formatter';
import { formatLoadName } from '@/domain/loadText';
import type { LoadDetail } from '@/generated/api';
import { hasPermission, usePermission, useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useLoadDetail } from '@/state/traces';

import { LoadRecord, LoadResults } from './LoadSections';
import { useLoadRecordPrint } from '../reports/useExports';
import { PackSummaryRow } from '../rows';

export function LoadDetailScreen({ route }: ScreenProps<'LoadDetail'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const query = useLoadDetail(route.params.loadId);
  const print = useLoadRecordPrint(route.params.loadId);
  const load = query.data;
  const mainAction = useMainAction(load);
  if (!load) {
    return (
      <Screen title={t('trace.load.title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  return (
    <Screen
      title={formatLoadName(load)}
      subtitle={joinDetails(
        t(`trace.load.kind.${load.kind}`),
        formatter.formatDate(load.startedAt),
      )}
      actions={
        <HeaderAction
          icon="printer-outline"
          label={t('trace.load.print')}
          isBusy={print.isPending}
          onPress={print.mutate}
        />
      }
    >
      <ListLayout
        header={
          <CardHeader
            title={t('trace.load.packs')}
            badge={<Chip tone="indigo" label={t('common.packCount', { count: load.packCount })} />}
          />
        }
        items={load.packs}
        getKey={(pack) => pack.barcode}
        renderItem={(pack) => <PackSummaryRow pack={pack} />}
        leadingForm={
          <>
            <CachedNotice query={query} />
            <LoadResults load={load} />
          </>
        }
        form={
          <>
            <LoadRecord load={load} />
            <LoadActions load={load} />
          </>
        }
        footer={mainAction && <Button isLarge {...mainAction} />}
      />
    </Screen>
  );
}

/** An operator finishes a running load. A quality manager recalls a load in any state. */
function useMainAction(load: LoadDetail | undefined): ButtonProps | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  if (!load) return null;
  const loadId = load.id;
  if (load.result === 'running' && hasPermission(user, [load.kind])) {
    const onPress = () => navigation.navigate('FinishLoad', { loadId });
    return { variant: 'primary', label: t('trace.load.finish'), onPress };
  }
  if (!load.recalledAt && hasPermission(user, ['manage_quality'])) {
    const onPress = () => navigation.navigate('Recall', { loadId });
    return { icon: 'alert-outline', label: t('trace.load.recall'), onPress };
  }
  return null;
}

function LoadActions({ load }: { load: LoadDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: loadId, equipmentId } = load;
  const canTest = usePermission('sterilize') && load.kind === 'sterilize';
  return (
    <Stack gap="sm">
      {canTest && equipmentId && (
        <Button
          icon="test-tube"
          label={t('trace.load.enterBiological')}
          onPress={() => navigation.navigate('MachineTest', { equipmentId, loadId })}
        />
      )}
      <Button
        icon="flag-outline"
        label={t('trace.pack.reportIssue')}
        onPress={() => navigation.navigate('ReportIssue', { loadId })}
      />
    </Stack>
  );
}
