import type { RouteDefinition } from '@/config/routes';

export const reportUseRoutes: RouteDefinition[] = [];
