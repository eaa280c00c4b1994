import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useCardStyle } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { getRoomStatus, METRICS } from '@/domain/environment';
import type { RoomRead } from '@/generated/api';
import { useCurrentTime } from '@/state/time';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { LatestValue } from './LatestValue';
import { StatusChip } from './StatusChip';

interface RoomTileProps {
  room: RoomRead;
  isSelected: boolean;
  onPress(): void;
}

export function RoomTile({ room, isSelected, onPress }: RoomTileProps): ReactElement {
  const { colors } = useTheme();
  const status = getRoomStatus(room, useCurrentTime());
  return (
    <Touchable
      onPress={onPress}
      style={[
        useCardStyle(),
        styles.tile,
        isSelected && { borderColor: colors.selection, backgroundColor: colors.panel },
      ]}
    >
      <Row gap="sm" isWrapping>
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {room.name}
        </Text>
        <StatusChip status={status} />
      </Row>
      {room.active && (
        <Row gap="sm" align="flex-start">
          {METRICS.map((metric) => (
            <Stack key={metric} gap="none" isFlexible>
              <LatestValue room={room} metric={metric} variant="heading" />
            </Stack>
          ))}
        </Row>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: spacing.lg, gap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});
