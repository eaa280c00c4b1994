import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Field } from '@/components/controls/Field';
import { AttachmentField } from '@/components/media/AttachmentField';
import { MediaImage } from '@/components/media/MediaImage';

import type { TemplateControl } from './templateSchema';

export function LayoutPhotoField({ control }: { control: TemplateControl }): ReactElement {
  const { t } = useTranslation();
  const storedPhoto = useController({ control, name: 'photoMediaId' }).field;
  const newPhotos = useController({ control, name: 'newPhotos' }).field;
  return (
    <Field label={t('admin.field.photoMediaId')} hint={t('admin.templates.photoHint')}>
      {storedPhoto.value ? (
        <>
          <MediaImage mediaId={storedPhoto.value} />
          <Button
            label={t('admin.templates.removePhoto')}
            icon="trash-can-outline"
            onPress={() => storedPhoto.onChange(null)}
          />
        </>
      ) : (
        <AttachmentField
          kinds={['photo']}
          value={newPhotos.value}
          onChange={(attachments) => newPhotos.onChange(attachments.slice(-1))}
        />
      )}
    </Field>
  );
}
