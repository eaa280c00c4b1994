import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AlarmBadge } from '@/components/alarms/AlarmBadge';
import { IconTile } from '@/components/controls/Icon';
import { MainAction } from '@/components/controls/MainAction';
import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { Card } from '@/components/layout/Card';
import { HeaderAction } from '@/components/layout/HeaderAction';
import { ListRow } from '@/components/layout/ListRow';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { SplitLayout } from '@/components/layout/SplitLayout';
import { ROOM_ZONES } from '@/domain/environment';
import { ROOM_PRESETS } from '@/generated/rules';
import { usePermission } from '@/security/useSession';
import { useRooms } from '@/state/environment';
import { useServerMutation } from '@/state/mutations';
import { useCollection } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { RoomDetail } from './RoomDetail';
import { RoomTile } from './RoomTile';

export function EnvironmentScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const canManage = usePermission('manage_environment');
  const query = useRooms();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = query.data?.find(({ id }) => id === selectedId) ?? query.data?.[0];

  function openRoom(roomId: string): void {
    setSelectedId(roomId);
    if (!isWide) navigation.navigate('Room', { roomId });
  }

  return (
    <Screen
      title={t('terms.section.Environment')}
      subtitle={t('environment.subtitle')}
      actions={
        canManage && (
          <HeaderAction
            icon="plus"
            label={t('environment.room.add')}
            onPress={() => navigation.navigate('RoomForm')}
          />
        )
      }
    >
      <SplitLayout detailKey={selected?.id} detail={selected && <RoomDetail room={selected} />}>
        <PageLayout isForm={!selected}>
          <CachedNotice query={query} />
          {query.data?.length === 0 ? <FirstRoomsCard canManage={canManage} /> : <LinksCard />}
          {!query.data && (
            <Card isFlush>
              <QueryPlaceholder query={query} />
            </Card>
          )}
          {query.data?.map((room) => (
            <RoomTile
              key={room.id}
              room={room}
              isSelected={isWide && room === selected}
              onPress={() => openRoom(room.id)}
            />
          ))}
        </PageLayout>
      </SplitLayout>
    </Screen>
  );
}

function LinksCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useCollection('alarms').size;
  return (
    <Card isFlush>
      {/* The card's border stands in for the first row's divider. */}
      <View style={{ marginTop: -1 }}>
        <ListRow
          leading={<IconTile icon="bell-outline" tone={count ? 'red' : 'indigo'} size={40} />}
          title={t('environment.alarm.title')}
          subtitle={
            count ? t('environment.alarm.openCount', { count }) : t('environment.alarm.noneOpen')
          }
          trailing={<AlarmBadge />}
          hasChevron
          onPress={() => navigation.navigate('Alarms')}
        />
        <ListRow
          leading={<IconTile icon="access-point" tone="indigo" size={40} />}
          title={t('environment.gateway.title')}
          subtitle={t('environment.gateway.subtitle')}
          hasChevron
          onPress={() => navigation.navigate('Gateways')}
        />
      </View>
    </Card>
  );
}

function FirstRoomsCard({ canManage }: { canManage: boolean }): ReactElement {
  const { t } = useTranslation();
  const addRooms = useServerMutation(async (_: void, api) => {
    for (const zone of ROOM_ZONES) {
      const name = t(`environment.usualRoom.${zone}`);
      await api.post('/rooms', { body: { name, zone, thresholds: [...ROOM_PRESETS[zone]] } });
    }
  });
  return (
    <Card>
      <EmptyState
        icon="thermometer"
        title={t('environment.emptyTitle')}
        message={t(canManage ? 'environment.emptyMessage' : 'environment.emptyReaderMessage')}
      />
      {canManage && (
        <MainAction
          label={t('environment.addUsualRooms')}
          mutation={addRooms}
          onPress={addRooms.mutate}
        />
      )}
    </Card>
  );
}
