import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/controls/Icon';
import { Text } from '@/components/controls/Text';
import { Touchable } from '@/components/controls/Touchable';
import { useCardStyle } from '@/components/layout/Card';
import { Row, Stack } from '@/components/layout/Stack';
import { LoadPhaseChip } from '@/components/loads/LoadPhaseChip';
import type { LoadRead } from '@/generated/api';
import { useLoadName } from '@/state/loads';
import { spacing } from '@/theme/tokens';
import { useIsWide } from '@/theme/useTheme';

/** The station's loads that have no result yet: a strip of cards on a tablet, rows on a phone. */
export function OpenLoads({ loads }: { loads: readonly LoadRead[] }): ReactElement {
  const label = useTranslation().t('loads.station.openLoads');
  const cardStyle = useCardStyle();
  if (!useIsWide()) {
    return (
      <Stack gap="md" aria-label={label}>
        {loads.map((load) => (
          <OpenLoad key={load.id} load={load} />
        ))}
      </Stack>
    );
  }
  return (
    <ScrollView
      horizontal
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.cards}
    >
      {loads.map((load) => (
        <OpenLoad key={load.id} load={load} style={[cardStyle, styles.card]} />
      ))}
    </ScrollView>
  );
}

function OpenLoad({ load, style }: { load: LoadRead; style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getLoadName = useLoadName();
  return (
    <Touchable
      onPress={() => navigation.navigate('FinishLoad', { loadId: load.id })}
      style={[styles.load, style]}
    >
      <Stack gap="xs" style={styles.texts}>
        <Text variant="smallStrong" numberOfLines={1}>
          {getLoadName(load)}
        </Text>
        <Row gap="sm" isWrapping>
          <LoadPhaseChip load={load} />
          <Text variant="small">{t('common.packCount', { count: load.packCount })}</Text>
        </Row>
      </Stack>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  cards: { flexGrow: 1, gap: spacing.md },
  card: {
    flexGrow: 1,
    maxWidth: 420,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  load: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flexGrow: 1, flexShrink: 1 },
});
