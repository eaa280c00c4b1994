import { createStore } from 'zustand/vanilla';

import { buildStorageScope } from '@/config/storage';
import type { DeviceServices } from '@/device/types';
import type { SessionRead } from '@/generated/api';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import { SyncEngine } from '@/lib/sync/engine';

import { readStoredSession, type SessionUser, writeStoredSession } from './sessionStorage';

export interface Session {
  serverUrl: string;
  token: string;
  user: SessionUser;
  engine: SyncEngine;
}

export interface SessionState {
  isRestored: boolean;
  /** The address of the last sign-in. */
  serverUrl: string | null;
  session: Session | null;
  /** Whether the server, not the user, ended the last session. */
  hasExpired: boolean;
}

/** Who is signed in on this device. Ending a session never touches the queue. */
export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    serverUrl: null,
    session: null,
    hasExpired: false,
  }));
  private deviceId = '';
  private restoration: Promise<void> | undefined;
  private replacement: Promise<void> | undefined;
  /** One engine a center, shared by the users who take turns on this device. */
  private readonly engines = new Map<string, SyncEngine>();

  constructor(private readonly device: DeviceServices) {}

  get session(): Session | null {
    return this.store.getState().session;
  }

  restoreSession(): Promise<void> {
    this.restoration ??= this.readSession().catch((error: unknown) => {
      this.restoration = undefined;
      throw error;
    });
    return this.restoration;
  }

  /** Starts the session that `authenticate` obtains from the server at `serverUrl`. */
  async signIn(
    serverUrl: string,
    authenticate: (api: ApiClient, deviceId: string) => Promise<SessionRead>,
  ): Promise<void> {
    await this.restoreSession();
    const response = await authenticate(createApiClient({ serverUrl }), this.deviceId);
    await this.adoptSession(serverUrl, response);
  }

  /** Replaces the user and token with a newer response of the server. */
  async adoptSession(serverUrl: string, { token, ...user }: SessionRead): Promise<void> {
    const engine = await this.openEngine(serverUrl, user.center.id);
    await writeStoredSession(this.device, { deviceId: this.deviceId, serverUrl, user, token });
    const session = { serverUrl, token, user, engine };
    this.store.setState({ serverUrl, session, hasExpired: false });
  }

  async refreshSession(): Promise<void> {
    const session = this.session;
    if (!session) return;
    const response = await session.engine.api.get('/me');
    if (this.session === session) await this.storeRenewal(session, response);
  }

  /** Sends a change of the user's own account, and continues with the session that it returns. */
  async replaceSession(request: (api: ApiClient) => Promise<SessionRead>): Promise<void> {
    if (!this.session) return;
    const replacement = request(this.session.engine.api).then(async (response) => {
      const session = this.session;
      if (session?.user.userId === response.userId) await this.storeRenewal(session, response);
    });
    this.replacement = replacement.catch(() => undefined);
    await replacement;
  }

  async signOut({ hasExpired = false } = {}): Promise<void> {
    this.store.setState({ session: null, hasExpired });
    const { serverUrl } = this.store.getState();
    const signedOut = { deviceId: this.deviceId, serverUrl, user: null, token: null };
    await writeStoredSession(this.device, signedOut);
  }

  private async storeRenewal(session: Session, { token, ...user }: SessionRead): Promise<void> {
    // The state changes before the write, so a sign-out during the write cannot be undone by it.
    this.store.setState({ session: { ...session, token, user } });
    const { serverUrl } = session;
    await writeStoredSession(this.device, { deviceId: this.deviceId, serverUrl, user, token });
  }

  private async readSession(): Promise<void> {
    const { deviceId, serverUrl, user, token } = await readStoredSession(this.device);
    this.deviceId = deviceId;
    const session =
      serverUrl && user && token
        ? { serverUrl, user, token, engine: await this.openEngine(serverUrl, user.center.id) }
        : null;
    this.store.setState({ isRestored: true, serverUrl, session });
  }

  private async openEngine(serverUrl: string, centerId: string): Promise<SyncEngine> {
    const scope = buildStorageScope(serverUrl, centerId);
    const existingEngine = this.engines.get(scope);
    if (existingEngine) return existingEngine;
    const api = createApiClient({
      serverUrl,
      getToken: () => (this.session?.engine.scope === scope ? this.session.token : null),
      onUnauthorized: async (token) => {
        // A password change revokes the token before its response delivers the next one.
        await this.replacement;
        if (this.session?.token === token) void this.signOut({ hasExpired: true });
      },
    });
    const engine = new SyncEngine(api, this.device, scope);
    await engine.loadStoredData();
    this.engines.set(scope, engine);
    return engine;
  }
}

const managers = new WeakMap<DeviceServices, SessionManager>();

/** The screens and the background task share one manager, so only one engine sends the queue. */
export function getSessionManager(device: DeviceServices): SessionManager {
  const manager = managers.get(device) ?? new SessionManager(device);
  managers.set(device, manager);
  return manager;
}
