/** The fake server's one center: a fixed user for each role, and a minimal catalog. */

import type {
  CenterRead,
  DepartmentRead,
  MaterialRead,
  PackRead,
  Role,
  StaffMember,
  TemplateRead,
  TemplateRevisionRead,
} from '@/generated/api';
import { ROLE_PERMISSIONS } from '@/generated/rules';

export const PASSWORD = 'fake-server-password';
export const ROLES = Object.keys(ROLE_PERMISSIONS) as Role[];

function buildFixedId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

export function getEmail(role: Role): string {
  return `${role}@fake.example.com`;
}

export function getUser(role: Role): StaffMember {
  return {
    id: buildFixedId(100 + ROLES.indexOf(role)),
    displayName: `User ${role}`,
    role,
    permissions: [...ROLE_PERMISSIONS[role]].sort(),
    active: true,
    version: 1,
  };
}

export const CENTER: CenterRead = {
  id: buildFixedId(1),
  name: 'General Hospital',
  type: 'hospital',
  timeZone: 'Asia/Shanghai',
  currency: 'CNY',
  language: 'en',
  version: 1,
};

export const DEPARTMENT: DepartmentRead = {
  id: buildFixedId(2),
  name: 'Emergency',
  code: 'ER',
  isExternalClient: false,
  active: true,
  version: 1,
};

export const MATERIAL: MaterialRead = {
  id: buildFixedId(3),
  name: 'Cotton',
  shelfLifeDays: 14,
  active: true,
  version: 1,
};

export const TEMPLATE: TemplateRead = {
  id: buildFixedId(4),
  name: 'Suture set',
  code: 'SUT',
  packingMaterialId: MATERIAL.id,
  isImplant: false,
  allowedProgramIds: [],
  photoMediaId: null,
  revisionId: buildFixedId(5),
  active: true,
  version: 1,
};

export const TEMPLATE_REVISION: TemplateRevisionRead = {
  id: TEMPLATE.revisionId,
  templateId: TEMPLATE.id,
  name: TEMPLATE.name,
  isImplant: false,
  items: [{ name: 'Forceps', specification: null, qty: 2 }],
  instrumentCount: 2,
};

export type PackValues = Pick<PackRead, 'id' | 'barcode' | 'status'> & Partial<PackRead>;

export function buildPack(values: PackValues): PackRead {
  return {
    templateId: TEMPLATE.id,
    templateRevisionId: TEMPLATE_REVISION.id,
    name: TEMPLATE.name,
    isImplant: false,
    ownerDeptId: DEPARTMENT.id,
    deptId: null,
    statusChangedAt: new Date().toISOString(),
    previousBarcode: null,
    materialName: null,
    packerId: null,
    checkerId: null,
    isIncomplete: false,
    packedAt: null,
    expiresAt: null,
    currentLoadId: null,
    sterilizeLoadId: null,
    useReportedAt: null,
    returnedAt: null,
    version: 1,
    ...values,
  };
}
