import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { ImportScreen } from './ImportScreen';

export const importsRoutes: RouteDefinition[] = [
  { name: 'Import', component: ImportScreen, permissions: SECTION_PERMISSIONS.Admin },
];
