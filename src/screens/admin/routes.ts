import type { RouteDefinition } from '@/config/routes';

export const adminRoutes: RouteDefinition[] = [];
