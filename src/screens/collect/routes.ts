import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { CollectScreen } from './CollectScreen';

export const collectRoutes: RouteDefinition[] = [
  { name: 'Collect', component: CollectScreen, permissions: SECTION_PERMISSIONS.Collect },
];
