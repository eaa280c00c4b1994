import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from 'react-native-paper';

import { useSession } from '@/security/useSession';
import { fonts, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { Touchable } from '../controls/Touchable';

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

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  return (
    <Touchable
      aria-label={t('terms.section.Account')}
      onPress={() => navigation.navigate('Account')}
      style={styles.button}
    >
      <Initials name={user.displayName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
