import type { RemoteFile } from '@/device/types';
import { useEffect, useEffectEvent, useState } from 'react';

import { fetchBlob } from './blobs';

/** Downloads `source` to an object URL, because a media element cannot send headers. */
export function usePlayableUri(source: RemoteFile): string | undefined {
  const [playableUri, setPlayableUri] = useState<string>();
  const downloadSource = useEffectEvent(async () => URL.createObjectURL(await fetchBlob(source)));

  useEffect(() => {
    const download = downloadSource();
    download.then(setPlayableUri, console.warn);
    return () => void download.then(URL.revokeObjectURL, () => undefined);
  }, [source.uri]);

  return playableUri;
}
