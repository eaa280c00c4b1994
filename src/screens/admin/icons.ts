import type { RouteName } from '@/config/routes';
import type { IconName } from '@/theme/icons';

export const ADMIN_ICONS = {
  Templates: 'clipboard-list-outline',
  Departments: 'hospital-building',
  Materials: 'layers-outline',
  Programs: 'tune-variant',
  Rates: 'tag-outline',
  Import: 'file-import-outline',
  Users: 'account-group-outline',
  CenterSettings: 'office-building-cog-outline',
  AuditLog: 'history',
} as const satisfies Partial<Record<RouteName, IconName>>;

export type AdminPage = keyof typeof ADMIN_ICONS;
