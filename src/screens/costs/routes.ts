import type { RouteDefinition } from '@/config/routes';

export const costsRoutes: RouteDefinition[] = [];
