import type { RouteDefinition } from '@/config/routes';

import { HomeScreen } from './HomeScreen';

export const homeRoutes: RouteDefinition[] = [{ name: 'Home', component: HomeScreen }];
