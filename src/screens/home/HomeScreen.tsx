import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { usePermission, useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { useCurrentTime, useExpiryCheckTime } from '@/state/time';
import { usePacks } from '@/state/workingSet';
import { useIsWide } from '@/theme/useTheme';

import { MachinesCard } from './MachinesCard';
import { Notices } from './Notices';
import { SetupChecklist } from './SetupChecklist';
import { countWaitingPacks } from './stationCounts';
import { StationTiles } from './StationTiles';
import { ToolTiles } from './ToolTiles';
import { WardPacksCard } from './WardPacksCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const isWide = useIsWide();
  const date = useFormatter().formatWeekday(useCurrentTime());
  const packs = usePacks();
  const expiryCheckTime = useExpiryCheckTime();
  const counts = useMemo(() => countWaitingPacks(packs, expiryCheckTime), [packs, expiryCheckTime]);
  const worksWithMachines = usePermission(
    'read_equipment',
    'wash',
    'pack',
    'sterilize',
    'dispatch',
  );
  const overview = worksWithMachines ? <MachinesCard /> : <WardPacksCard />;
  return (
    <Screen title={user.center.name} subtitle={isWide ? t('home.subtitle', { date }) : date}>
      <PageLayout>
        <Stack gap="none">
          <Notices counts={counts} />
          <Stack>
            <SetupChecklist />
            <StationTiles counts={counts} />
          </Stack>
        </Stack>
        {isWide ? (
          <Row gap="lg" align="flex-start">
            <Stack style={styles.overview}>{overview}</Stack>
            <Stack isFlexible>
              <ToolTiles />
            </Stack>
          </Row>
        ) : (
          <>
            <ToolTiles />
            {overview}
          </>
        )}
      </PageLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({ overview: { flex: 1.1 } });
