import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { CachedNotice, QueryPlaceholder } from '@/components/feedback/QueryState';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { useRooms } from '@/state/environment';

import { RoomDetail } from './RoomDetail';

export function RoomScreen({ route }: ScreenProps<'Room'>): ReactElement {
  const { t } = useTranslation();
  const query = useRooms();
  const room = query.data?.find(({ id }) => id === route.params.roomId);
  return (
    <Screen title={t('terms.section.Environment')} subtitle={room?.name}>
      <PageLayout isForm>
        <CachedNotice query={query} />
        {!query.data && <QueryPlaceholder query={query} />}
        {query.data && !room && (
          <EmptyState icon="thermometer" title={t('environment.room.missing')} />
        )}
        {room && <RoomDetail room={room} />}
      </PageLayout>
    </Screen>
  );
}
