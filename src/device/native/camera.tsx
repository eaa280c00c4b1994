import type { BarcodeSettings } from 'expo-camera';
import { CameraView } from 'expo-camera';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useRef } from 'react';

import type {
  BarcodeViewProps,
  CameraService,
  CaptureHandle,
  CaptureViewProps,
  PlayerProps,
} from '../types';
import { describeFile, describeRecording } from './localFiles';

/** Labels are Code 128. The other types are read so that a foreign code gets an answer. */
const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'ean13', 'datamatrix', 'qr'],
};
/** 120 s at this rate is 37.5 MB, which leaves room for sound within the 50 MB limit. */
const VIDEO_BITS_PER_SECOND = 2_500_000;
const JPEG_QUALITY = 0.7;

function createCaptureHandle(cameraView: CameraView): CaptureHandle {
  return {
    async takePhoto() {
      const { uri } = await cameraView.takePictureAsync({ quality: JPEG_QUALITY });
      return describeFile(uri);
    },
    async recordVideo({ maxDurationSec, maxSizeBytes }) {
      const startedAtMs = performance.now();
      const video = await cameraView.recordAsync({
        maxDuration: maxDurationSec,
        maxFileSize: maxSizeBytes,
        // iOS ignores `videoBitrate` without a codec. H.264 also plays on every Android device.
        codec: 'avc1',
      });
      if (!video) throw new Error('recordAsync returned no file');
      return describeRecording(video.uri, startedAtMs, maxDurationSec);
    },
    stopRecording: () => cameraView.stopRecording(),
  };
}

function CaptureView({ mode, isMuted, onReady, onError, style }: CaptureViewProps) {
  const cameraRef = useRef<CameraView>(null);
  return (
    <CameraView
      // iOS reports `onCameraReady` once for each view, so each mode gets its own.
      key={mode}
      ref={cameraRef}
      mode={mode === 'video' ? 'video' : 'picture'}
      mute={isMuted || mode === 'photo'}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      onCameraReady={() => {
        if (cameraRef.current) onReady(createCaptureHandle(cameraRef.current));
      }}
      onMountError={({ message }) => onError(new Error(message))}
      style={style}
    />
  );
}

function BarcodeView({ onCode, style }: BarcodeViewProps) {
  return (
    <CameraView
      // Android scans only in picture mode.
      mode="picture"
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      style={style}
    />
  );
}

function VideoPlayer({ source, style }: PlayerProps) {
  const player = useVideoPlayer(source);
  return <VideoView player={player} nativeControls contentFit="contain" style={style} />;
}

export const camera: CameraService = { BarcodeView, CaptureView, VideoPlayer };
