import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconTile } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useCardStyle } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { SECTION_PERMISSIONS } from '@/config/sections';
import { hasPermission, useSession } from '@/security/useSession';
import { useFormatter } from '@/state/formatter';
import { SECTION_APPEARANCES } from '@/theme/icons';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { STATION_NAMES, type StationCounts, type StationName } from './stationCounts';

const ZONE_TONES = ['orange', 'blue', 'green'] as const;
/** Below this window width, six tiles do not fit in one row. */
const ZONED_LAYOUT_MIN_WIDTH = 1180;

function StationTile({ station, count }: { station: StationName; count: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <Touchable onPress={() => navigation.navigate(station)} style={[useCardStyle(), styles.tile]}>
      <Row gap="sm" isWrapping>
        <IconTile {...SECTION_APPEARANCES[station]} />
        <Text variant="bodyStrong">{t(`terms.section.${station}`)}</Text>
      </Row>
      <View>
        <Text variant="figure">{formatter.formatNumber(count)}</Text>
        <Text variant="small">{t(`home.waiting.${station}`)}</Text>
      </View>
    </Touchable>
  );
}

export function StationTiles({ counts }: { counts: StationCounts }): ReactElement | null {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { user } = useSession();
  const isZoned = useWindowDimensions().width >= ZONED_LAYOUT_MIN_WIDTH;
  const stations = STATION_NAMES.filter((station) =>
    hasPermission(user, SECTION_PERMISSIONS[station]),
  );
  const renderTile = (station: StationName) => (
    <StationTile key={station} station={station} count={counts[station]} />
  );
  if (stations.length === 0) return null;
  if (!isZoned) {
    return (
      <Row align="stretch" isWrapping>
        {stations.map((station) => (
          <Row key={station} align="stretch" style={styles.gridCell}>
            {renderTile(station)}
          </Row>
        ))}
      </Row>
    );
  }
  return (
    <Row align="stretch">
      {ZONE_TONES.map((tone) => {
        const zoneStations = stations.filter(
          (station) => SECTION_APPEARANCES[station].tone === tone,
        );
        if (zoneStations.length === 0) return null;
        const flexBasis = (zoneStations.length - 1) * spacing.md;
        return (
          <Stack key={tone} gap="sm" style={{ flexGrow: zoneStations.length, flexBasis }}>
            <View style={[styles.zone, { borderColor: tones[tone].border }]}>
              <Text variant="overline" numberOfLines={1}>
                {t(`home.zone.${tone}`)}
              </Text>
            </View>
            <Row align="stretch" style={styles.zoneTiles}>
              {zoneStations.map(renderTile)}
            </Row>
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.lg, paddingRight: spacing.sm },
  gridCell: { flexGrow: 1, flexBasis: '30%', minWidth: 150 },
  zone: { paddingBottom: 6, borderBottomWidth: 3 },
  zoneTiles: { flexGrow: 1 },
});
