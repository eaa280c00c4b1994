import type { DeviceServices } from '@/device/types';
import type { SessionRead } from '@/generated/api';
import { deserializeValue, serializeValue } from '@/lib/sync/scopedStorage';

const PROFILE_KEY = 'deviceProfile';
const TOKEN_KEY = 'sessionToken';

export type SessionUser = Omit<SessionRead, 'token'>;

export interface DeviceProfile {
  deviceId: string;
  serverUrl: string | null;
  user: SessionUser | null;
}

export interface StoredSession extends DeviceProfile {
  token: string | null;
}

export async function readStoredSession(device: DeviceServices): Promise<StoredSession> {
  const profile = deserializeValue(await device.storage.getItem(PROFILE_KEY));
  // iOS keeps secure storage through a reinstall, so a token counts only with its profile.
  if (!profile) return { deviceId: device.createUuid(), serverUrl: null, user: null, token: null };
  return { ...(profile as DeviceProfile), token: await device.secureStorage.getItem(TOKEN_KEY) };
}

export async function writeStoredSession(
  device: DeviceServices,
  { token, ...profile }: StoredSession,
): Promise<void> {
  await (token
    ? device.secureStorage.setItem(TOKEN_KEY, token)
    : device.secureStorage.removeItem(TOKEN_KEY));
  await device.storage.setItem(PROFILE_KEY, serializeValue(profile));
}
