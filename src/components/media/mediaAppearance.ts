import type { MediaItem } from '@/state/media';
import type { IconName } from '@/theme/icons';

export const MEDIA_ICONS: Record<MediaItem['kind'], IconName> = {
  photo: 'camera-outline',
  video: 'video-outline',
  audio: 'microphone-outline',
  signature: 'signature-freehand',
};

/** Formats a duration as `m:ss`. */
export function formatSeconds(durationSec: number): string {
  const seconds = Math.floor(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
