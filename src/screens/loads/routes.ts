import type { RouteDefinition } from '@/config/routes';

export const loadsRoutes: RouteDefinition[] = [];
