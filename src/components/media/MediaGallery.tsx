import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type MediaItem, useQueuedMedia } from '@/state/media';
import { radius, sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { MediaTile } from './MediaTile';
import { Icon } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/Stack';

interface MediaGalleryProps {
  media: readonly MediaItem[];
  /** Adds the files of this owner that wait in this device's queue. */
  ownerId?: string;
  onRemove?(mediaId: string): void;
}

export function MediaGallery({ media, ownerId, onRemove }: MediaGalleryProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const queuedItems = useQueuedMedia().filter(
    (item) => item.ownerId === ownerId && !media.some(({ id }) => id === item.id),
  );
  const items = [...media, ...queuedItems];
  if (items.length === 0) return null;

  function getName(item: MediaItem): string {
    const kind = t(`media.kind.${item.kind}`);
    const sameKindItems = items.filter((other) => other.kind === item.kind);
    return sameKindItems.length > 1 ? `${kind} ${sameKindItems.indexOf(item) + 1}` : kind;
  }

  return (
    <Row gap="sm" isWrapping>
      {items.map((item) => (
        <View key={item.id} style={onRemove && styles.removable}>
          <MediaTile item={item} name={getName(item)} />
          {onRemove && (
            <Touchable
              aria-label={t('common.remove', { name: getName(item) })}
              onPress={() => onRemove(item.id)}
              style={styles.removeButton}
            >
              <View style={[styles.removeBadge, { backgroundColor: colors.strip }]}>
                <Icon name="close" size={16} color="onStrip" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  removable: { paddingTop: 10, paddingRight: 10 },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
  },
  removeBadge: { padding: 6, borderRadius: radius.pill },
});
