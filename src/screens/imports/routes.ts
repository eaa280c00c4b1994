import type { RouteDefinition } from '@/config/routes';

export const importsRoutes: RouteDefinition[] = [];
