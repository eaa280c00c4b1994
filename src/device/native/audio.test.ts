import { act, renderHook } from '@testing-library/react-native';
import type { RecordingStatus } from 'expo-audio';
import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
} from 'expo-audio';

import { audio } from './audio';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/fakes/expoFileSystem'));
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
  useAudioRecorder: jest.fn(),
}));

const RECORDING_URI = 'file:///cache/recording.m4a';
const SOURCE = { uri: 'https://cssd.example/media/1', headers: { Authorization: 'Bearer t' } };
const flushPromises = () => act(async () => {});

function renderRecorder() {
  let statusListener: (status: Partial<RecordingStatus>) => void;
  const emitFinished = (status: Partial<RecordingStatus> = { url: RECORDING_URI }) =>
    statusListener({ isFinished: true, ...status });
  const nativeRecorder = {
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: async () => emitFinished(),
    addListener(_eventName: string, listener: typeof statusListener) {
      statusListener = listener;
      return { remove: jest.fn() };
    },
  };
  jest.mocked(useAudioRecorder).mockReturnValue(nativeRecorder as never);
  const { result, unmount } = renderHook(audio.useRecorder);
  return { recorder: result.current, nativeRecorder, emitFinished, unmount };
}

function renderPlayback(status: { playing: boolean; currentTime: number }) {
  const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
  jest.mocked(useAudioPlayer).mockReturnValue(player as never);
  jest.mocked(useAudioPlayerStatus).mockReturnValue({ ...status, duration: 10 } as never);
  return { player, playback: renderHook(() => audio.usePlayback(SOURCE)).result.current };
}

beforeEach(() => jest.useFakeTimers());

describe('useRecorder', () => {
  test('resolves with the file and its duration when stopped', async () => {
    const { recorder } = renderRecorder();
    const recording = recorder.recordAudio(300);
    await flushPromises();

    jest.advanceTimersByTime(7000);
    recorder.stopRecording();

    expect(await recording).toMatchObject({ uri: RECORDING_URI, durationSec: 7 });
  });

  test('passes the limit to the native recorder', async () => {
    const { recorder, nativeRecorder } = renderRecorder();
    const recording = recorder.recordAudio(300);
    await flushPromises();
    recorder.stopRecording();
    await recording;

    expect(nativeRecorder.record).toHaveBeenCalledWith({ forDuration: 300 });
  });

  test('never reports a duration above the limit', async () => {
    const { recorder, emitFinished } = renderRecorder();
    const recording = recorder.recordAudio(300);
    await flushPromises();

    jest.advanceTimersByTime(302_000);
    emitFinished();

    expect((await recording).durationSec).toBe(300);
  });

  test('applies a stop that was requested during preparation', async () => {
    const { recorder } = renderRecorder();
    const recording = recorder.recordAudio(300);

    recorder.stopRecording();

    expect((await recording).uri).toBe(RECORDING_URI);
  });

  test('rejects with the native error', async () => {
    const { recorder, emitFinished } = renderRecorder();
    const recording = recorder.recordAudio(300);
    await flushPromises();

    emitFinished({ hasError: true, error: 'Media server died' });

    await expect(recording).rejects.toThrow('Media server died');
  });

  test('leaves the recording mode when unmounted', async () => {
    const { recorder, unmount } = renderRecorder();
    const recording = recorder.recordAudio(300);
    await flushPromises();

    unmount();

    await expect(recording).rejects.toThrow('unmounted');
    expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0].allowsRecording).toBe(false);
  });
});

describe('usePlayback', () => {
  test('passes the authorization header to the player', () => {
    renderPlayback({ playing: false, currentTime: 0 });

    expect(useAudioPlayer).toHaveBeenLastCalledWith(SOURCE);
  });

  test('pauses a playing recording', () => {
    const { player, playback } = renderPlayback({ playing: true, currentTime: 4 });

    playback.togglePlayback();

    expect(player.pause).toHaveBeenCalled();
  });

  test('resumes a paused recording at its position', async () => {
    const { player, playback } = renderPlayback({ playing: false, currentTime: 4 });

    await act(async () => playback.togglePlayback());

    expect(player.play).toHaveBeenCalled();
    expect(player.seekTo).not.toHaveBeenCalled();
  });

  test('restarts a finished recording', async () => {
    const { player, playback } = renderPlayback({ playing: false, currentTime: 9.98 });

    await act(async () => playback.togglePlayback());

    expect(player.seekTo).toHaveBeenCalledWith(0);
  });
});
