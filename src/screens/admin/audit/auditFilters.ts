import type { AuditAction } from '@/generated/api';
import { LIMITS } from '@/generated/rules';
import type { AuditQuery } from '@/state/auditLog';

export const ACTIONS_BY_KIND = {
  all: [],
  signIns: ['sign_in', 'sign_in_failed'],
  failedSignIns: ['sign_in_failed'],
  patientSearches: ['patient_search'],
  recalls: ['recall'],
  corrections: ['correction'],
  adminChanges: ['record_created', 'record_updated', 'import'],
  passwords: ['access_code_issued', 'password_changed'],
} satisfies Record<string, AuditAction[]>;

export type AuditKind = keyof typeof ACTIONS_BY_KIND;

/** The empty string is no filter. */
export interface AuditFilters {
  kind: AuditKind;
  userId: string;
  fromDate: string;
  toDate: string;
}

export const NO_FILTERS: AuditFilters = { kind: 'all', userId: '', fromDate: '', toDate: '' };

export function countFilters({ kind, userId, fromDate, toDate }: AuditFilters): number {
  return [kind !== 'all', userId, fromDate, toDate].filter(Boolean).length;
}

export function buildAuditQuery(filters: AuditFilters, search: string): AuditQuery {
  return {
    action: ACTIONS_BY_KIND[filters.kind],
    userId: filters.userId || undefined,
    fromDate: filters.fromDate || undefined,
    toDate: filters.toDate || undefined,
    search: search.trim().slice(0, LIMITS.maxNameLength) || undefined,
  };
}
