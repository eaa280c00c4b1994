import type { DeviceServices } from '@/device/types';

import { getSessionManager } from './sessionManager';

/** Sends the queue and has the server mark expired packs, while no screen is showing. */
export async function runBackgroundSync(device: DeviceServices): Promise<void> {
  const manager = getSessionManager(device);
  await manager.restoreSession();
  const engine = manager.session?.engine;
  if (!engine) return;
  await engine.syncWithExpiry();
  await engine.uploadNow();
}
