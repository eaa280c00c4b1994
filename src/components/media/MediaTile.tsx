import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { toAppError } from '@/lib/api/errors';
import { isImage, type MediaItem, useMediaSource } from '@/state/media';
import { fixedColors } from '@/theme/colors';
import { radius, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

import { formatSeconds, MEDIA_ICONS } from './mediaAppearance';
import { MediaViewer } from './MediaViewer';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';

const TILE_SIZE = 96;

function ImagePreview({ item }: { item: MediaItem }): ReactElement {
  const { t } = useTranslation();
  const { data: source, error } = useMediaSource(item);
  const isSignature = item.kind === 'signature';
  if (source) {
    return (
      <Image
        source={{ uri: source.uri }}
        resizeMode={isSignature ? 'contain' : 'cover'}
        resizeMethod="resize"
        style={[styles.image, isSignature && styles.signatureImage]}
      />
    );
  }
  return (
    <>
      <Icon name={MEDIA_ICONS[item.kind]} size={28} />
      {error && (
        <Text variant="caption" color="muted" align="center" numberOfLines={2}>
          {t(toAppError(error).status === 404 ? 'media.notUploaded' : 'media.unavailable')}
        </Text>
      )}
    </>
  );
}

interface MediaTileProps {
  item: MediaItem;
  name: string;
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the viewer. */
export function MediaTile({ item, name, style }: MediaTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const queueTone = item.queued?.isRefused ? 'red' : 'amber';
  return (
    <>
      <Touchable
        aria-label={t('media.open', { name })}
        onPress={() => setIsOpen(true)}
        style={[
          styles.tile,
          item.kind === 'signature' && styles.signatureTile,
          { borderColor: colors.divider, backgroundColor: colors.panel },
          style,
        ]}
      >
        {isImage(item) ? (
          <ImagePreview item={item} />
        ) : (
          <>
            <Icon
              name={item.kind === 'video' ? 'play-box-outline' : 'waveform'}
              size={28}
              tone="indigo"
            />
            <Text variant="caption" numberOfLines={1}>
              {`${t(`media.kind.${item.kind}`)} ${formatSeconds(item.durationSec ?? 0)}`}
            </Text>
          </>
        )}
        {item.queued && (
          <View style={[styles.queueLabel, { backgroundColor: tones[queueTone].fill }]}>
            <Text variant="caption" tone={queueTone} align="center" numberOfLines={1}>
              {t(item.queued.isRefused ? 'media.refused' : 'media.pending')}
            </Text>
          </View>
        )}
      </Touchable>
      {isOpen && <MediaViewer item={item} title={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  signatureTile: { width: 2 * TILE_SIZE + spacing.sm },
  image: { width: '100%', height: '100%' },
  signatureImage: { backgroundColor: fixedColors.white },
  queueLabel: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingVertical: 2 },
});
