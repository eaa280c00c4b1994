import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useDevice } from '@/device/DeviceContext';
import type { RemoteFile } from '@/device/types';
import { describeError, toAppError } from '@/lib/api/errors';
import { type MediaItem, useMediaSource } from '@/state/media';
import { fixedColors } from '@/theme/colors';

import { MediaOverlay, overlayStyles, RoundButton } from './MediaOverlay';
import { TimeProgress } from './TimeProgress';
import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Text } from '../controls/Text';

interface ContentProps {
  item: MediaItem;
  source: RemoteFile;
}

function AudioPlayer({ item, source }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, positionSec, togglePlayback } = useDevice().audio.usePlayback(source);
  return (
    <>
      <View style={overlayStyles.centeredStage}>
        <Icon name="waveform" size={96} color={isPlaying ? 'onStrip' : 'railText'} />
      </View>
      <View style={overlayStyles.controls}>
        <TimeProgress positionSec={positionSec} durationSec={item.durationSec ?? 0} tone="blue" />
        <RoundButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'media.pause' : 'media.play')}
          onPress={togglePlayback}
        />
      </View>
    </>
  );
}

function MediaContent({ item, source }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useDevice().camera;
  if (item.kind === 'audio') return <AudioPlayer item={item} source={source} />;
  if (item.kind === 'video') return <VideoPlayer source={source} style={overlayStyles.stage} />;
  return (
    <Image
      alt={t(`media.kind.${item.kind}`)}
      source={{ uri: source.uri }}
      resizeMode="contain"
      style={[overlayStyles.stage, item.kind === 'signature' && styles.signature]}
    />
  );
}

interface MediaViewerProps {
  item: MediaItem;
  title: string;
  onClose(): void;
}

export function MediaViewer({ item, title, onClose }: MediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const { data: source, error, refetch } = useMediaSource(item);
  return (
    <MediaOverlay title={title} onClose={onClose}>
      {source ? (
        <MediaContent key={source.uri} item={item} source={source} />
      ) : (
        <View style={overlayStyles.centeredStage}>
          {error ? (
            <>
              <Icon name="cloud-alert-outline" size={48} color="railText" />
              <Text color="onStrip" align="center">
                {toAppError(error).status === 404 ? t('media.notUploaded') : describeError(error)}
              </Text>
              <Button label={t('common.retry')} onPress={refetch} />
            </>
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} color={fixedColors.white} />
          )}
        </View>
      )}
    </MediaOverlay>
  );
}

const styles = StyleSheet.create({ signature: { backgroundColor: fixedColors.white } });
