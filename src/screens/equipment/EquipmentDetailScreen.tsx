import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { PageLayout } from '@/components/layout/PageLayout';
import { Screen } from '@/components/layout/Screen';
import type { ScreenProps } from '@/config/routes';
import { useCollection } from '@/state/workingSet';

import { EquipmentDetail } from './EquipmentDetail';

export function EquipmentDetailScreen({ route }: ScreenProps<'EquipmentDetail'>): ReactElement {
  const { t } = useTranslation();
  const equipment = useCollection('equipment').get(route.params.equipmentId);
  return (
    <Screen title={t('terms.section.Equipment')} subtitle={equipment?.name}>
      <PageLayout isForm>
        {equipment ? (
          <EquipmentDetail equipment={equipment} />
        ) : (
          <EmptyState icon="wrench-outline" title={t('equipment.missing')} />
        )}
      </PageLayout>
    </Screen>
  );
}
