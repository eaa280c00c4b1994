import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { DispatchScreen } from './DispatchScreen';
import { StockScreen } from './StockScreen';

export const dispatchRoutes: RouteDefinition[] = [
  { name: 'Dispatch', component: DispatchScreen, permissions: SECTION_PERMISSIONS.Dispatch },
  { name: 'Stock', component: StockScreen, permissions: SECTION_PERMISSIONS.Dispatch },
];
