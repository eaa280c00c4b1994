import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '@/device/DeviceContext';
import type { CaptureHandle } from '@/device/types';
import { LIMITS } from '@/generated/rules';

import { MediaOverlay, overlayStyles, RoundButton } from './MediaOverlay';
import { TimeProgress } from './TimeProgress';
import { type Capture, type CapturedFile, useCapture } from './useCapture';
import { Icon } from '../controls/Icon';
import { Banner } from '../feedback/Banner';

/** A recorder finishes its file after it reaches the size limit, so it stops a little earlier. */
const VIDEO_LIMITS = {
  maxDurationSec: LIMITS.maxVideoSeconds,
  maxSizeBytes: LIMITS.maxMediaBytes - 1024 * 1024,
};

interface CaptureProps {
  onCapture(file: CapturedFile): void;
  onClose(): void;
}

function CaptureFailure({ capture }: { capture: Capture }): ReactElement | null {
  const { t } = useTranslation();
  return capture.hasFailed ? <Banner tone="red" message={t('media.captureFailed')} /> : null;
}

interface RecordingControlsProps {
  capture: Capture;
  maxDurationSec: number;
  isDisabled?: boolean;
  onStart(): void;
  onStop(): void;
}

function RecordingControls(props: RecordingControlsProps): ReactElement {
  const { capture, maxDurationSec, isDisabled, onStart, onStop } = props;
  const { t } = useTranslation();
  const device = useDevice();
  // The OS ends a recording when the screen locks.
  useEffect(() => device.keepScreenAwake(), [device]);
  return (
    <>
      <TimeProgress
        positionSec={Math.min(capture.elapsedSec, maxDurationSec)}
        durationSec={maxDurationSec}
        tone="red"
      />
      <RoundButton
        isRecordButton
        isDisabled={isDisabled}
        icon={capture.isRunning ? 'stop' : 'record'}
        label={t(capture.isRunning ? 'media.stopRecording' : 'media.startRecording')}
        onPress={capture.isRunning ? onStop : onStart}
      />
    </>
  );
}

/** Closing it during a recording keeps what was recorded. */
export function CameraOverlay(
  props: CaptureProps & { mode: 'photo' | 'video'; isMuted: boolean },
): ReactElement {
  const { mode, isMuted, onCapture, onClose } = props;
  const { t } = useTranslation();
  const { CaptureView } = useDevice().camera;
  const [camera, setCamera] = useState<CaptureHandle | null>(null);
  const capture = useCapture(onCapture);
  const isVideo = mode === 'video';
  const stopRecording = () => camera?.stopRecording();
  return (
    <MediaOverlay
      title={t(`media.kind.${mode}`)}
      onClose={isVideo && capture.isRunning ? stopRecording : onClose}
    >
      <CaptureView
        mode={mode}
        isMuted={isMuted}
        onReady={setCamera}
        onError={capture.reportFailure}
        style={overlayStyles.stage}
      />
      <View style={overlayStyles.controls}>
        <CaptureFailure capture={capture} />
        {isVideo && isMuted && (
          <Banner tone="amber" icon="microphone-off" message={t('media.withoutSound')} />
        )}
        {isVideo ? (
          <RecordingControls
            capture={capture}
            maxDurationSec={VIDEO_LIMITS.maxDurationSec}
            isDisabled={!camera}
            onStart={() => camera && capture.startCapture(() => camera.recordVideo(VIDEO_LIMITS))}
            onStop={stopRecording}
          />
        ) : (
          <RoundButton
            icon="camera-outline"
            label={t('media.takePhoto')}
            isDisabled={!camera || capture.isRunning}
            onPress={() => camera && capture.startCapture(() => camera.takePhoto())}
          />
        )}
      </View>
    </MediaOverlay>
  );
}

/** Closing it during a recording keeps what was recorded. */
export function AudioOverlay({ onCapture, onClose }: CaptureProps): ReactElement {
  const { t } = useTranslation();
  const recorder = useDevice().audio.useRecorder();
  const capture = useCapture(onCapture);
  const stopRecording = () => recorder.stopRecording();
  return (
    <MediaOverlay
      title={t('media.kind.audio')}
      onClose={capture.isRunning ? stopRecording : onClose}
    >
      <View style={overlayStyles.centeredStage}>
        <Icon
          name={capture.isRunning ? 'microphone' : 'microphone-outline'}
          size={96}
          color={capture.isRunning ? 'onStrip' : 'railText'}
        />
      </View>
      <View style={overlayStyles.controls}>
        <CaptureFailure capture={capture} />
        <RecordingControls
          capture={capture}
          maxDurationSec={LIMITS.maxAudioSeconds}
          onStart={() => capture.startCapture(() => recorder.recordAudio(LIMITS.maxAudioSeconds))}
          onStop={stopRecording}
        />
      </View>
    </MediaOverlay>
  );
}
