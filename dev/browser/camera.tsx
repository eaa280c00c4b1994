import type {
  BarcodeViewProps,
  CameraService,
  CaptureHandle,
  CaptureViewProps,
  LocalFile,
  PlayerProps,
} from '@/device/types';
import { fixedColors } from '@/theme/colors';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { CSSProperties } from 'react';
import { View } from 'react-native';

import { toLocalFile } from './blobs';
import { recordStream, stopStream } from './mediaStreams';
import { usePlayableUri } from './usePlayableUri';

declare global {
  interface WindowEventMap {
    /** Stands in for a barcode in front of the camera. `detail` is the decoded text. */
    'traymark:camera-code': CustomEvent<string>;
  }
}

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  backgroundColor: fixedColors.black,
};

async function captureFrame(video: HTMLVideoElement): Promise<LocalFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  return toLocalFile(await canvas.convertToBlob({ type: 'image/jpeg' }), 'photo.jpg');
}

function createCaptureHandle(video: HTMLVideoElement): CaptureHandle {
  let controller = new AbortController();
  return {
    takePhoto: () => captureFrame(video),
    recordVideo({ maxDurationSec }) {
      controller = new AbortController();
      const stream = video.srcObject as MediaStream;
      return recordStream(stream, 'video', maxDurationSec, controller.signal);
    },
    stopRecording: () => controller.abort(),
  };
}

function CaptureView({ mode, isMuted, onReady, onError, style }: CaptureViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const hasAudio = mode === 'video' && !isMuted;

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({ video: true, audio: hasAudio });
    request.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      (error: Error) => reportError(error),
    );
    return () => void request.then(stopStream, () => undefined);
  }, [mode, hasAudio]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        onLoadedData={(event) => onReady(createCaptureHandle(event.currentTarget))}
        style={{ ...VIDEO_STYLE, objectFit: 'cover' }}
      />
    </View>
  );
}

function BarcodeView({ onCode, style }: BarcodeViewProps) {
  useEffect(() => {
    const deliverCode = (event: CustomEvent<string>) => onCode(event.detail);
    window.addEventListener('traymark:camera-code', deliverCode);
    return () => window.removeEventListener('traymark:camera-code', deliverCode);
  }, [onCode]);

  return (
    <CaptureView mode="photo" isMuted onReady={() => {}} onError={console.warn} style={style} />
  );
}

function VideoPlayer({ source, style }: PlayerProps) {
  return (
    <View style={style}>
      <video src={usePlayableUri(source)} controls style={VIDEO_STYLE} />
    </View>
  );
}

export const camera: CameraService = { BarcodeView, CaptureView, VideoPlayer };
