import type { RouteDefinition } from '@/config/routes';

import { SyncScreen } from './SyncScreen';

export const syncRoutes: RouteDefinition[] = [{ name: 'Sync', component: SyncScreen }];
