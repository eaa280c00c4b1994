import { z } from 'zod';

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

const profileSchema = z.object({
  deviceId: z.string(),
  serverUrl: z.string().nullable(),
  user: z
    .object({
      userId: z.string(),
      permissions: z.array(z.string()),
      center: z.object({ id: z.string(), timeZone: z.string(), currency: z.string() }),
    })
    .nullable(),
});

function isDeviceProfile(value: unknown): value is DeviceProfile {
  return profileSchema.safeParse(value).success;
}

export async function readStoredSession(device: DeviceServices): Promise<StoredSession> {
  const profile = deserializeValue(await device.storage.getItem(PROFILE_KEY));
  // iOS keeps secure storage through a reinstall, so a token counts only with its profile.
  if (!isDeviceProfile(profile)) {
    return { deviceId: device.createUuid(), serverUrl: null, user: null, token: null };
  }
  return { ...profile, token: await device.secureStorage.getItem(TOKEN_KEY) };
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
