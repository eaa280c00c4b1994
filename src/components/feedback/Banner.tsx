import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { radius, sizes, spacing } from '@/theme/tokens';
import { useIsWide, useTheme } from '@/theme/useTheme';

import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

export interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress(): void };
  /** Shares a wrapping row with other banners, and shows its action as a chevron alone. */
  isTile?: boolean;
}

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  red: 'alert-circle',
  amber: 'alert-outline',
  green: 'check-circle',
};

export function Banner({ tone, title, message, icon, action, isTile }: BannerProps): ReactElement {
  const { fill, border } = useTheme().tones[tone];
  const isWide = useIsWide();
  const style = [
    styles.banner,
    isTile && styles.tile,
    { backgroundColor: fill, borderColor: border },
  ];
  const actionLabel = action && !isTile && (
    <Text
      variant={isWide ? 'bodyStrong' : 'smallStrong'}
      tone={tone}
      style={!isWide && styles.underlined}
    >
      {action.label}
    </Text>
  );
  const content = (
    <>
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} size={24} tone={tone} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={tone}>
            {message}
          </Text>
        ) : null}
        {!isWide && actionLabel}
      </View>
      {isWide && actionLabel}
      {action && <Icon name="chevron-right" tone={tone} />}
    </>
  );
  return action ? (
    <Touchable aria-live="polite" onPress={() => action.onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={tone === 'red' ? 'alert' : 'status'} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  tile: { flexGrow: 1, flexBasis: '45%', minWidth: 280, marginBottom: spacing.md },
  texts: { flex: 1 },
  underlined: { textDecorationLine: 'underline' },
});
