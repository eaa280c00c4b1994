import { createContext, use } from 'react';

import { useDevice } from '@/device/DeviceContext';
import type { Permission } from '@/generated/api';

import { getSessionManager, type Session, type SessionManager } from './sessionManager';
import type { SessionUser } from './sessionStorage';

export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return getSessionManager(useDevice());
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

/** An empty list of `permissions` admits every user. */
export function hasPermission(user: SessionUser, permissions: readonly Permission[]): boolean {
  return (
    permissions.length === 0 ||
    permissions.some((permission) => user.permissions.includes(permission))
  );
}

export function usePermission(...permissions: Permission[]): boolean {
  return hasPermission(useSession().user, permissions);
}
