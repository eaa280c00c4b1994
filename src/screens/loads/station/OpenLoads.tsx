import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useCardStyle } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { LoadPhaseChip } from '@/components/loads/LoadPhaseChip';
import type { LoadRead } from '@/generated/api';
import { useLoadName } from '@/state/loads';
import { spacing } from '@/theme/tokens';

/** The station's loads that have no result yet. Each opens the screen that finishes it. */
export function OpenLoads({ loads }: { loads: readonly LoadRead[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cardStyle = useCardStyle();
  const getLoadName = useLoadName();
  if (loads.length === 0) return null;
  return (
    <ScrollView
      horizontal
      aria-label={t('loads.station.openLoads')}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {loads.map((load) => (
        <Touchable
          key={load.id}
          onPress={() => navigation.navigate('FinishLoad', { loadId: load.id })}
          style={[cardStyle, styles.card]}
        >
          <Stack gap="xs" style={styles.texts}>
            <Text variant="smallStrong" numberOfLines={1} style={styles.name}>
              {getLoadName(load)}
            </Text>
            <Row gap="sm">
              <LoadPhaseChip load={load} />
              <Text variant="small">{t('common.packCount', { count: load.packCount })}</Text>
            </Row>
          </Stack>
          <Icon name="chevron-right" />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cards: { flexGrow: 1, gap: spacing.md },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  texts: { flexGrow: 1 },
  name: { maxWidth: 260 },
});
