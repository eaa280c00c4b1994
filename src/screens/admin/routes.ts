import type { RouteDefinition } from '@/config/routes';
import { SECTION_PERMISSIONS } from '@/config/sections';

import { AdminScreen } from './AdminScreen';
import { AuditLogScreen } from './audit/AuditLogScreen';
import { DepartmentsScreen } from './departments/DepartmentsScreen';
import { MaterialsScreen } from './materials/MaterialsScreen';
import { ProgramsScreen } from './programs/ProgramsScreen';
import { CenterSettingsScreen } from './settings/CenterSettingsScreen';
import { TemplateFormScreen } from './templates/TemplateFormScreen';
import { TemplatesScreen } from './templates/TemplatesScreen';
import { UsersScreen } from './users/UsersScreen';

const permissions = SECTION_PERMISSIONS.Admin;

export const adminRoutes: RouteDefinition[] = [
  { name: 'Admin', component: AdminScreen, permissions },
  { name: 'Users', component: UsersScreen, permissions },
  { name: 'Departments', component: DepartmentsScreen, permissions },
  { name: 'Materials', component: MaterialsScreen, permissions },
  { name: 'Programs', component: ProgramsScreen, permissions },
  { name: 'Templates', component: TemplatesScreen, permissions },
  { name: 'TemplateForm', component: TemplateFormScreen, permissions },
  { name: 'CenterSettings', component: CenterSettingsScreen, permissions },
  { name: 'AuditLog', component: AuditLogScreen, permissions },
];
