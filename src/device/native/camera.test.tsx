import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { useVideoPlayer } from 'expo-video';

import type { CaptureHandle } from '../types';
import { camera } from './camera';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));
jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/photo.jpg' });
    recordAsync = jest.fn(async () => ({ uri: 'file:///cache/video.mov' }));
    render = () => null;
  },
}));

const { BarcodeView, CaptureView, VideoPlayer } = camera;
const VIDEO_LIMITS = { maxDurationSec: 120, maxSizeBytes: 50_000_000 };
const getCameraView = () => screen.UNSAFE_getByType(CameraView);

function renderReadyCamera(mode: 'photo' | 'video'): CaptureHandle {
  const onReady = jest.fn();
  render(<CaptureView mode={mode} isMuted={false} onReady={onReady} onError={jest.fn()} />);
  fireEvent(getCameraView(), 'cameraReady');
  return onReady.mock.lastCall[0];
}

test('BarcodeView reports the decoded text', () => {
  const onCode = jest.fn();
  render(<BarcodeView onCode={onCode} />);

  fireEvent(getCameraView(), 'barcodeScanned', { type: 'code128', data: '000010000017' });

  expect(onCode).toHaveBeenCalledWith('000010000017');
});

test('takePhoto returns a JPEG file', async () => {
  const photo = await renderReadyCamera('photo').takePhoto();

  expect(photo).toMatchObject({ uri: 'file:///cache/photo.jpg', mimeType: 'image/jpeg' });
});

test('recordVideo passes the limits and a codec', async () => {
  await renderReadyCamera('video').recordVideo(VIDEO_LIMITS);

  expect(getCameraView().instance.recordAsync).toHaveBeenCalledWith({
    maxDuration: 120,
    maxFileSize: 50_000_000,
    codec: 'avc1',
  });
});

test('a video of the maximum duration fits the size limit', () => {
  const audioBitsPerSecond = 256_000;
  renderReadyCamera('video');

  const bitsPerSecond = getCameraView().props.videoBitrate + audioBitsPerSecond;

  expect((bitsPerSecond / 8) * VIDEO_LIMITS.maxDurationSec).toBeLessThan(VIDEO_LIMITS.maxSizeBytes);
});

test('a change of mode mounts a new camera view', () => {
  renderReadyCamera('photo');
  const photoView = getCameraView().instance;

  screen.rerender(<CaptureView mode="video" isMuted onReady={jest.fn()} onError={jest.fn()} />);

  expect(getCameraView().instance === photoView).toBe(false);
});

test('CaptureView reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<CaptureView mode="photo" isMuted onReady={jest.fn()} onError={onError} />);

  fireEvent(getCameraView(), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});

test('VideoPlayer passes the authorization header to the player', () => {
  const source = { uri: 'https://cssd.example/media/1', headers: { Authorization: 'Bearer t' } };

  render(<VideoPlayer source={source} />);

  expect(useVideoPlayer).toHaveBeenCalledWith(source);
});
