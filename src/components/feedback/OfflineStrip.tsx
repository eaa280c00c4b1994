import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { joinDetails } from '@/domain/formatter';
import { useFormatter } from '@/state/formatter';
import { useSyncSummary } from '@/state/syncStatus';
import { useCurrentTime } from '@/state/time';
import { sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isOnSyncScreen = useRoute().name === 'Sync';
  const formatter = useFormatter();
  const now = useCurrentTime();
  const { isOffline, isReadOnly, pendingCount, lastContactTime } = useSyncSummary();
  if (!isOffline) return null;
  const time = formatter.formatRecentTime(lastContactTime ?? now, now);
  return (
    <Touchable
      disabled={isOnSyncScreen}
      onPress={() => navigation.navigate('Sync')}
      style={[styles.strip, { backgroundColor: colors.strip }]}
    >
      <Icon name="cloud-off-outline" size={20} color="onStrip" />
      <Text variant="smallStrong" color="onStrip" style={styles.text}>
        {joinDetails(
          t('common.connection.offlineSince', { time }),
          pendingCount > 0 && t('common.connection.recordsToSend', { count: pendingCount }),
          isReadOnly && t('common.connection.readOnly'),
        )}
      </Text>
      {!isOnSyncScreen && <Icon name="chevron-right" size={20} color="onStrip" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
