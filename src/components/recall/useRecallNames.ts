import { useTranslation } from 'react-i18next';

import type { IssueLoad } from '@/generated/api';
import { useLoadName } from '@/state/loads';
import { useCollection, useStaffName } from '@/state/workingSet';

export interface RecallNames {
  getLoadName(load: Pick<IssueLoad, 'equipmentId' | 'cycleNo' | 'program'>): string;
  /** Null is the center itself. */
  getLocationName(departmentId: string | null): string;
  getStaffName(userId: string): string;
}

/** Names the records that issues and recalls refer to by id, from the working set. */
export function useRecallNames(): RecallNames {
  const { t } = useTranslation();
  const departments = useCollection('departments');
  return {
    getLoadName: useLoadName(),
    getLocationName: (departmentId) =>
      departmentId === null
        ? t('recall.inCenter')
        : (departments.get(departmentId)?.name ?? t('recall.followUp.unknownDepartment')),
    getStaffName: useStaffName(),
  };
}
