import type { RouteDefinition } from '@/config/routes';

export const accountRoutes: RouteDefinition[] = [];
