import type { RouteDefinition } from '@/config/routes';

export const qualityRoutes: RouteDefinition[] = [];
