import type { RouteDefinition } from '@/config/routes';

import { EquipmentDetailScreen } from './EquipmentDetailScreen';
import { EquipmentFormScreen } from './EquipmentFormScreen';
import { EquipmentScreen } from './EquipmentScreen';
import { InspectionFormScreen } from './InspectionFormScreen';

export const equipmentRoutes: RouteDefinition[] = [
  { name: 'Equipment', component: EquipmentScreen, permissions: ['read_equipment'] },
  { name: 'EquipmentDetail', component: EquipmentDetailScreen, permissions: ['read_equipment'] },
  { name: 'EquipmentForm', component: EquipmentFormScreen, permissions: ['manage_equipment'] },
  { name: 'InspectionForm', component: InspectionFormScreen, permissions: ['manage_equipment'] },
];
