import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Unsubscribe } from '../types';

export function keepScreenAwake(): Unsubscribe {
  // With a shared tag, a closing screen would release the lock of the one that replaces it.
  const tag = randomUUID();
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
