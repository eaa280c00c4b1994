import type { RouteDefinition } from '@/config/routes';

export const equipmentRoutes: RouteDefinition[] = [];
