import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { fonts } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Initials({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.heading}
      labelStyle={{ fontFamily: fonts.bold, fontSize: size * 0.36 }}
      style={{ backgroundColor: colors.activeFill }}
    />
  );
}
