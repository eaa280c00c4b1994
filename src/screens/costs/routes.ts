import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { CopyCostsScreen } from './entries/CopyCostsScreen';
import { CostEntriesScreen } from './entries/CostEntriesScreen';
import { RatesScreen } from './rates/RatesScreen';
import { CostsScreen } from './report/CostsScreen';
import { DispatchesScreen } from './statement/DispatchesScreen';
import { StatementScreen } from './statement/StatementScreen';

const permissions = SECTION_PERMISSIONS.Costs;

export const costsRoutes: RouteDefinition[] = [
  { name: 'Costs', component: CostsScreen, permissions },
  { name: 'Statement', component: StatementScreen, permissions },
  { name: 'StatementDispatches', component: DispatchesScreen, permissions },
  { name: 'CostEntries', component: CostEntriesScreen, permissions },
  { name: 'CopyCosts', component: CopyCostsScreen, permissions },
  { name: 'Rates', component: RatesScreen, permissions },
];
