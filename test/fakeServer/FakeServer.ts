import { randomUUID } from 'node:crypto';

import { buildBarcode } from '@/domain/barcodes';
import type {
  EventBatch,
  EventBatchResult,
  EventResult,
  IssueReport,
  PackRead,
  PackStatus,
  Role,
  SessionRead,
  SignInInput,
} from '@/generated/api';
import { EVENT_PERMISSIONS } from '@/generated/rules';

import {
  buildPack,
  CENTER,
  DEPARTMENT,
  getEmail,
  getUser,
  MATERIAL,
  PASSWORD,
  ROLES,
  TEMPLATE,
  TEMPLATE_REVISION,
} from './fixtures';
import { applyEvent, type DeviceEvent, Refusal } from './statusRules';
import { Tables } from './tables';

export interface FakeRequest {
  method: string;
  /** The path, with its query string. */
  url: string;
  token?: string;
  body?: unknown;
  timeoutMs?: number;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

export function buildErrorResponse(status: number, code: string, detail = code): FakeResponse {
  return { status, body: { code, detail, field: null } };
}

/** One center in memory. It enforces sign-in, the status rules and duplicate clientIds. */
export class FakeServer {
  tables = new Tables();
  appliedEvents: DeviceEvent[] = [];
  readonly issueReports = new Map<string, IssueReport>();
  readonly mediaIds = new Set<string>();
  syncPageSize = 1000;
  private refusalResults = new Map<string, EventResult>();
  private readonly rolesByToken = new Map<string, Role>();
  private lastDeviceNumber = 0;

  constructor() {
    this.tables.putRecord('centers', CENTER);
    ROLES.forEach((role) => this.tables.putRecord('staff', getUser(role)));
    this.tables.putRecord('departments', DEPARTMENT);
    this.tables.putRecord('materials', MATERIAL);
    this.tables.putRecord('templateRevisions', TEMPLATE_REVISION);
    this.tables.putRecord('templates', TEMPLATE);
  }

  handleRequest({ method, url, token, body }: FakeRequest): FakeResponse {
    const { pathname, searchParams } = new URL(url, 'http://fake.invalid');
    const route = `${method.toUpperCase()} ${pathname}`;
    if (route === 'POST /auth/login') return this.signIn(body as SignInInput);
    const role = this.rolesByToken.get(token ?? '');
    if (!role) return buildErrorResponse(401, 'session_invalid');
    switch (route) {
      case 'GET /me':
        return { status: 200, body: this.createSession(role) };
      case 'GET /sync': {
        const page = this.tables.readPage(searchParams.get('since') ?? '', this.syncPageSize);
        return { status: 200, body: page };
      }
      case 'POST /events':
        return this.applyBatch(body as EventBatch);
      case 'POST /issues':
        this.issueReports.set((body as IssueReport).id, body as IssueReport);
        return { status: 201, body: {} };
      case 'POST /media':
        this.mediaIds.add(String((body as FormData).get('id')));
        return { status: 201, body: {} };
      case 'POST /device-numbers':
        return { status: 201, body: { deviceNumber: ++this.lastDeviceNumber } };
      case 'POST /packs/expire':
        return { status: 200, body: { expiredCount: this.expirePacks() } };
      default:
        return buildErrorResponse(404, 'not_found');
    }
  }

  createSession(role: Role): SessionRead {
    const { id: userId, displayName, permissions } = getUser(role);
    const token = randomUUID();
    this.rolesByToken.set(token, role);
    const email = getEmail(role);
    return { token, userId, email, displayName, role, permissions, language: null, center: CENTER };
  }

  /** Stores `count` packs directly in `status`, and returns their barcodes. */
  addPacks(status: PackStatus, count: number): string[] {
    return Array.from({ length: count }, () => {
      const barcode = buildBarcode(99_999, this.tables.changeNumber);
      this.tables.putRecord('packs', buildPack({ id: randomUUID(), barcode, status }));
      return barcode;
    });
  }

  /** Changes a pack as a load or a recall would. */
  updatePack(barcode: string, values: Partial<PackRead>): void {
    const pack = this.tables.listRecords('packs').find((record) => record.barcode === barcode)!;
    this.tables.putRecord('packs', { ...pack, ...values });
  }

  endAllSessions(): void {
    this.rolesByToken.clear();
  }

  /** Returns a function that restores the current packs and events under a new epoch. */
  createBackup(): () => void {
    const backup = {
      tables: this.tables.copyTables(),
      appliedEvents: [...this.appliedEvents],
      refusalResults: new Map(this.refusalResults),
    };
    return () => void Object.assign(this, backup);
  }

  private signIn({ email, password }: SignInInput): FakeResponse {
    const role = ROLES.find((candidate) => getEmail(candidate) === email.toLowerCase());
    if (!role || password !== PASSWORD) {
      return buildErrorResponse(401, 'sign_in_failed', 'Sign-in failed');
    }
    return { status: 200, body: this.createSession(role) };
  }

  private expirePacks(): number {
    const overduePacks = this.tables
      .listWorkingSet('packs')
      .filter((pack) => pack.status === 'sterile' || pack.status === 'dispatched')
      .filter((pack) => pack.expiresAt !== null && Date.parse(pack.expiresAt) <= Date.now());
    overduePacks.forEach((pack) => this.updatePack(pack.barcode, { status: 'expired' }));
    return overduePacks.length;
  }

  private applyBatch({ events }: EventBatch): FakeResponse {
    const results = events.map((event) => this.applyOnce(event));
    const conflict = results.find((result) => result.outcome === 'conflict');
    const body: EventBatchResult = {
      results,
      changeNumber: this.tables.changeNumber,
      epoch: this.tables.epoch,
      code: conflict?.code ?? null,
      detail: conflict?.detail ?? null,
    };
    return { status: conflict ? 409 : 200, body };
  }

  private applyOnce(event: DeviceEvent): EventResult {
    const { clientId } = event;
    const firstRefusal = this.refusalResults.get(clientId);
    if (firstRefusal) return firstRefusal;
    if (this.appliedEvents.some((appliedEvent) => appliedEvent.clientId === clientId)) {
      return { clientId, outcome: 'duplicate' };
    }
    try {
      checkAuthor(event);
      applyEvent(this.tables, event);
    } catch (error) {
      if (error instanceof Refusal) return this.recordRefusal(event, error);
      throw error;
    }
    this.appliedEvents.push(event);
    return { clientId, outcome: 'applied' };
  }

  private recordRefusal(event: DeviceEvent, refusal: Refusal): EventResult {
    const { clientId, type, barcode, userId, at } = event;
    const { outcome, code, message: detail, pack } = refusal;
    const packStatus = pack?.status ?? null;
    this.tables.putRecord('refusedEvents', {
      id: randomUUID(),
      clientId,
      type,
      barcode,
      code,
      packId: pack?.id ?? null,
      packName: pack?.name ?? null,
      packStatus,
      deptId: ('deptId' in event && event.deptId) || null,
      userId,
      at,
      issueId: null,
    });
    const result = { clientId, outcome, code, detail, packStatus };
    this.refusalResults.set(clientId, result);
    return result;
  }
}

function checkAuthor(event: DeviceEvent): void {
  const author = ROLES.map(getUser).find((user) => user.id === event.userId);
  if (!author) throw new Refusal('invalid', 'author_not_verified', `Unknown user ${event.userId}`);
  const permissions = EVENT_PERMISSIONS[event.type];
  if (!permissions.some((permission) => author.permissions.includes(permission))) {
    throw new Refusal('invalid', 'permission_denied', `Role ${author.role} lacks ${permissions}`);
  }
}
