import type { ReactElement } from 'react';

import { useCollection } from '@/state/workingSet';

import { MediaImage } from '../media/MediaImage';

/** The layout photo of a template, if it has one. */
export function SetPhoto({ templateId }: { templateId: string | undefined }): ReactElement | null {
  const mediaId = useCollection('templates').get(templateId ?? '')?.photoMediaId;
  return mediaId ? <MediaImage mediaId={mediaId} /> : null;
}
