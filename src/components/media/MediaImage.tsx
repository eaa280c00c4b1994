import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useQueuedMedia } from '@/state/media';

import { MediaTile } from './MediaTile';

interface MediaImageProps {
  mediaId: string;
  kind?: 'photo' | 'signature';
  /** Overrides the thumbnail's size. */
  style?: StyleProp<ViewStyle>;
}

/** One image, from this device's queue or from the server. It opens large on a tap. */
export function MediaImage({ mediaId, kind = 'photo', style }: MediaImageProps): ReactElement {
  const { t } = useTranslation();
  const item = useQueuedMedia().find(({ id }) => id === mediaId) ?? { id: mediaId, kind };
  return <MediaTile item={item} name={t(`media.kind.${item.kind}`)} style={style} />;
}
