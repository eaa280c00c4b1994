import type { ReactElement } from 'react';

import type { Attachment } from '@/lib/sync/entries';

import { CaptureButtons, type CaptureKind } from './CaptureButtons';
import { MediaGallery } from './MediaGallery';
import { Stack } from '../layout/Stack';

interface AttachmentFieldProps {
  value: readonly Attachment[];
  onChange(value: Attachment[]): void;
  /** The default is photo, video and audio. */
  kinds?: readonly CaptureKind[];
}

/** The files of a record that has not been saved yet. */
export function AttachmentField({ value, onChange, kinds }: AttachmentFieldProps): ReactElement {
  return (
    <Stack gap="sm">
      <MediaGallery
        media={value}
        onRemove={(mediaId) => onChange(value.filter(({ id }) => id !== mediaId))}
      />
      <CaptureButtons kinds={kinds} onCapture={(attachment) => onChange([...value, attachment])} />
    </Stack>
  );
}
