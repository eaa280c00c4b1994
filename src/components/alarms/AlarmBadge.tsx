import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCollection } from '@/state/workingSet';
import { fixedColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';

import { Text } from '../controls/Text';

const MAX_SHOWN_COUNT = 99;

/** The red count of open alarms. */
export function AlarmBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useCollection('alarms').size;
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('environment.alarm.openCount', { count })} style={styles.badge}>
      <Text variant="caption" color="onStrip" maxFontSizeMultiplier={1.2}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: fixedColors.badge,
  },
});
