import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { PackScreen } from './PackScreen';

export const packRoutes: RouteDefinition[] = [
  { name: 'Pack', component: PackScreen, permissions: SECTION_PERMISSIONS.Pack },
];
