import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDevice } from '@/device/DeviceContext';
import type { RemoteFile } from '@/device/types';
import { AppError } from '@/lib/api/errors';
import type { Attachment, EntryOfKind } from '@/lib/sync/entries';
import { useSession } from '@/security/useSession';

import { useApi } from './mutations';

/** A file that was just captured (`file`), waits in the queue (`queued`), or is on the server. */
export interface MediaItem extends Pick<Attachment, 'id' | 'kind'> {
  durationSec?: number | null;
  file?: Attachment['file'];
  queued?: { fileName: string; isRefused: boolean };
}

/** Images are held as data URIs, so unused ones leave memory soon. */
const SOURCE_CACHE_TIME_MS = 60_000;

export function isImage({ kind }: MediaItem): boolean {
  return kind === 'photo' || kind === 'signature';
}

export function useQueuedMedia(): (MediaItem & { ownerId: string })[] {
  const entries = useStore(useSession().engine.queue.store, (state) => state.entries);
  return entries
    .filter((entry): entry is EntryOfKind<'media'> => entry.kind === 'media')
    .map(({ media: { fileName, ...media }, outcome }) => ({
      ...media,
      queued: { fileName, isRefused: outcome.state === 'refused' },
    }));
}

/** Resolves `item` to what an image view or a player can read. */
export function useMediaSource(item: MediaItem): UseQueryResult<RemoteFile> {
  const api = useApi();
  const { files } = useDevice();

  async function loadSource(): Promise<RemoteFile> {
    if (item.file) return { uri: item.file.uri, headers: {} };
    if (item.queued) {
      const file = await files.getStoredFile(item.queued.fileName);
      if (!file) throw new AppError('not_found', `Stored file ${item.queued.fileName} is missing`);
      return { uri: file.uri, headers: {} };
    }
    const path = `/media/${item.id}`;
    // A player and a download give no cause for a failure, so one byte is requested first.
    await api.http.get(path, { headers: { Range: 'bytes=0-0' }, responseType: 'arraybuffer' });
    const remoteFile = api.getRemoteFile(path);
    if (!isImage(item)) return remoteFile;
    return { uri: await files.downloadDataUri(remoteFile), headers: {} };
  }

  return useQuery({
    queryKey: ['media', item.id, item.file?.uri ?? item.queued?.fileName],
    queryFn: loadSource,
    // A stored file never changes, so not even an invalidation downloads it again.
    staleTime: (query) => (query.state.data ? 'static' : 0),
    // A player's source holds the session token, which may be renewed.
    gcTime: isImage(item) ? SOURCE_CACHE_TIME_MS : 0,
  });
}
