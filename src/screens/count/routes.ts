import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { CountScreen } from './CountScreen';

export const countRoutes: RouteDefinition[] = [
  { name: 'Count', component: CountScreen, permissions: SECTION_PERMISSIONS.Count },
];
