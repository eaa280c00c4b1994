import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Colors, Tone } from '@/theme/colors';
import type { Appearance, IconName } from '@/theme/icons';
import { radius } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
  tone?: Tone;
}

export function Icon({ name, size = 22, color = 'muted', tone }: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  const iconColor = tone ? tones[tone].text : colors[color];
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={iconColor} />;
}

/** An icon on a tinted square. */
export function IconTile({ icon, tone, size = 44 }: Appearance & { size?: number }): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.control + 2,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} tone={tone} size={size / 2} />
    </View>
  );
}
