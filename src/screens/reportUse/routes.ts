import type { RouteDefinition } from '@/config/routes';

import { ReportUseScreen } from './ReportUseScreen';

export const reportUseRoutes: RouteDefinition[] = [
  { name: 'ReportUse', component: ReportUseScreen, permissions: ['report_use'] },
];
