import type { ReactElement } from 'react';

import { CachedNotice } from '@/components/feedback/QueryState';
import type { EquipmentRead } from '@/generated/api';
import { useInspections } from '@/state/equipment';

import { EquipmentNotices } from './EquipmentNotices';
import { InspectionsCard } from './InspectionsCard';
import { RecentLoadsCard, TestsCard } from './loadCards';
import { MaintenanceCard } from './MaintenanceCard';
import { SummaryCard } from './SummaryCard';

export function EquipmentDetail({ equipment }: { equipment: EquipmentRead }): ReactElement {
  const inspections = useInspections(equipment.id);
  const isSterilizer = equipment.kind === 'sterilizer';
  return (
    <>
      <SummaryCard equipment={equipment} />
      <EquipmentNotices equipment={equipment} />
      <CachedNotice query={inspections} />
      <MaintenanceCard equipment={equipment} />
      <InspectionsCard equipment={equipment} query={inspections} />
      {isSterilizer && <TestsCard equipment={equipment} />}
      {(isSterilizer || equipment.kind === 'washer') && <RecentLoadsCard equipment={equipment} />}
    </>
  );
}
