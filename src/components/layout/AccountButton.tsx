import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '@/security/useSession';
import { sizes } from '@/theme/tokens';

import { Initials } from './Initials';
import { Touchable } from '../controls/Touchable';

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
