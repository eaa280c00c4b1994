import type { RouteDefinition } from '@/config/routes';

import { AccountScreen } from './AccountScreen';

export const accountRoutes: RouteDefinition[] = [{ name: 'Account', component: AccountScreen }];
