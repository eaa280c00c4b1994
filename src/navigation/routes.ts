import type { RouteDefinition } from '@/config/routes';
import { accountRoutes } from '@/screens/account/routes';
import { adminRoutes } from '@/screens/admin/routes';
import { collectRoutes } from '@/screens/collect/routes';
import { costsRoutes } from '@/screens/costs/routes';
import { countRoutes } from '@/screens/count/routes';
import { dispatchRoutes } from '@/screens/dispatch/routes';
import { environmentRoutes } from '@/screens/environment/routes';
import { equipmentRoutes } from '@/screens/equipment/routes';
import { homeRoutes } from '@/screens/home/routes';
import { importsRoutes } from '@/screens/imports/routes';
import { loadsRoutes } from '@/screens/loads/routes';
import { packRoutes } from '@/screens/pack/routes';
import { qualityRoutes } from '@/screens/quality/routes';
import { reportUseRoutes } from '@/screens/reportUse/routes';
import { syncRoutes } from '@/screens/sync/routes';
import { traceRoutes } from '@/screens/trace/routes';

export const ROUTES: RouteDefinition[] = [
  ...homeRoutes,
  ...collectRoutes,
  ...countRoutes,
  ...packRoutes,
  ...dispatchRoutes,
  ...accountRoutes,
  ...adminRoutes,
  ...costsRoutes,
  ...environmentRoutes,
  ...equipmentRoutes,
  ...importsRoutes,
  ...loadsRoutes,
  ...qualityRoutes,
  ...reportUseRoutes,
  ...syncRoutes,
  ...traceRoutes,
];
