import type { RouteDefinition } from '@/config/routes';

import { EquipmentFormScreen } from './EquipmentFormScreen';

export const equipmentRoutes: RouteDefinition[] = [
  { name: 'EquipmentForm', component: EquipmentFormScreen, permissions: ['manage_equipment'] },
];
