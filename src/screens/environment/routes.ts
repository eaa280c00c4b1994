import type { RouteDefinition } from '@/config/routes';

export const environmentRoutes: RouteDefinition[] = [];
