import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/security/useSession';

import { EmptyState } from '../feedback/EmptyState';

export function TemplatesEmptyState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = usePermission('administer');
  return (
    <EmptyState
      icon="clipboard-list-outline"
      title={t('pack.noTemplates')}
      message={t(isAdmin ? 'pack.noTemplatesHint' : 'pack.noTemplatesAskAdmin')}
      action={
        isAdmin && { label: t('pack.addTemplate'), onPress: () => navigation.navigate('Templates') }
      }
    />
  );
}
