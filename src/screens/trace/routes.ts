import type { RouteDefinition } from '@/config/routes';

export const traceRoutes: RouteDefinition[] = [];
