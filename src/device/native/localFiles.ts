import { File } from 'expo-file-system';

import type { LocalFile, Recording } from '../types';

/** The platforms' own tables disagree, for example on `.m4a`. */
const MIME_TYPES: Record<string, string> = {
  '.jpg': 'image/jpeg',
  '.m4a': 'audio/mp4',
  '.mov': 'video/quicktime',
  '.mp4': 'video/mp4',
  '.png': 'image/png',
};

export function describeFile(uri: string): LocalFile {
  const file = new File(uri);
  return {
    uri: file.uri,
    name: file.name,
    mimeType: MIME_TYPES[file.extension] ?? file.type,
    sizeBytes: file.size,
  };
}

/** The recorders report no duration. The elapsed time includes start-up, so it is capped. */
export function describeRecording(
  uri: string,
  startedAtMs: number,
  maxDurationSec: number,
): Recording {
  const elapsedSec = Math.max(1, Math.round((performance.now() - startedAtMs) / 1000));
  return { ...describeFile(uri), durationSec: Math.min(elapsedSec, maxDurationSec) };
}
