import type { RouteDefinition } from '@/config/routes';

export const syncRoutes: RouteDefinition[] = [];
