import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/controls/Chip';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListLayout } from '@/components/layout/ListLayout';
import { ListRow } from '@/components/layout/ListRow';
import { Screen } from '@/components/layout/Screen';
import { joinDetails } from '@/domain/formatter';
import type { GatewayRead, RoomRead } from '@/generated/api';
import { usePermission } from '@/security/useSession';
import { useGateways, useRooms } from '@/state/environment';
import { useFormatter } from '@/state/formatter';
import { useSyncSummary } from '@/state/syncStatus';

import { GatewayDialog } from './GatewayDialog';
import { StatusChip } from './StatusChip';

export function GatewaysScreen(): ReactElement {
  const { t } = useTranslation();
  const canManage = usePermission('manage_environment');
  const { isOffline } = useSyncSummary();
  const query = useGateways();
  const rooms = useRooms().data?.filter(({ active }) => active) ?? [];
  const [dialog, setDialog] = useState<{ gateway?: GatewayRead } | null>(null);
  const addAction = canManage &&
    rooms.length > 0 && { label: t('environment.gateway.add'), onPress: () => setDialog({}) };
  return (
    <Screen
      title={t('environment.gateway.title')}
      subtitle={t('environment.gateway.subtitle')}
      actions={
        addAction && Boolean(query.data?.length) && <HeaderAction icon="plus" {...addAction} />
      }
    >
      <ListLayout
        top={isOffline && <CachedNotice query={query} />}
        items={query.data ?? []}
        getKey={({ id }) => id}
        renderItem={(gateway) => (
          <GatewayRow
            gateway={gateway}
            rooms={rooms.filter(({ gatewayId }) => gatewayId === gateway.id)}
            onPress={canManage && !gateway.revokedAt ? () => setDialog({ gateway }) : undefined}
          />
        )}
        empty={
          query.data ? (
            <EmptyState
              icon="access-point"
              title={t('environment.gateway.emptyTitle')}
              message={t(
                rooms.length ? 'environment.gateway.emptyMessage' : 'environment.gateway.needsRoom',
              )}
              action={addAction}
            />
          ) : (
            <QueryPlaceholder query={query} />
          )
        }
      />
      {dialog && (
        <GatewayDialog
          gateway={dialog.gateway}
          gateways={query.data ?? []}
          rooms={rooms}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

interface GatewayRowProps {
  gateway: GatewayRead;
  rooms: RoomRead[];
  onPress: (() => void) | undefined;
}

function GatewayRow({ gateway, rooms, onPress }: GatewayRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { name, keySuffix, revokedAt } = gateway;

  function renderChip(): ReactElement {
    if (revokedAt)
      return <Chip tone="neutral" icon="cancel" label={t('environment.gateway.revoked')} />;
    if (rooms.some(({ isSilent }) => isSilent)) return <StatusChip status="silent" />;
    return <Chip tone="green" icon="check" label={t('environment.gateway.active')} />;
  }

  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        ...rooms.map((room) => room.name),
        !revokedAt && rooms.length === 0 && t('environment.gateway.noRooms'),
        revokedAt && t('environment.gateway.revokedOn', { date: formatter.formatDate(revokedAt) }),
        t('environment.gateway.keyEnding', { suffix: keySuffix }),
      )}
      trailing={renderChip()}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
