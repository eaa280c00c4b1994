import type { AudioRecorder as NativeRecorder, RecordingOptions } from 'expo-audio';
import {
  RecordingPresets,
  useAudioPlayer,
  useAudioPlayerStatus,
  useAudioRecorder,
} from 'expo-audio';
import { useEffect, useMemo } from 'react';

import type { AudioPlayback, AudioRecorder, AudioService, RemoteFile } from '../types';
import { setAudioMode } from './audioMode';
import { describeRecording } from './localFiles';

/** Mono AAC in an .m4a file: 300 s is 2.4 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};
/** A player can stop slightly before the duration that it reports. */
const END_TOLERANCE_SEC = 0.1;

function createRecorder(nativeRecorder: NativeRecorder): AudioRecorder & { abort(): void } {
  let isStopRequested = false;
  let rejectRecording: ((error: Error) => void) | undefined;

  /** Resolves to the file's URI. The same event follows `stop` and the end of `forDuration`. */
  function recordUntilFinished(maxDurationSec: number): Promise<string> {
    return new Promise((resolve, reject) => {
      rejectRecording = reject;
      const subscription = nativeRecorder.addListener('recordingStatusUpdate', (status) => {
        if (!status.isFinished) return;
        subscription.remove();
        if (status.url && !status.hasError) resolve(status.url);
        else reject(new Error(`Audio recording failed: ${status.error ?? 'no file was written'}`));
      });
      nativeRecorder.record({ forDuration: maxDurationSec });
      if (isStopRequested) stopRecording();
    });
  }

  function stopRecording(): void {
    isStopRequested = true;
    if (rejectRecording) nativeRecorder.stop().catch(rejectRecording);
  }

  return {
    async recordAudio(maxDurationSec) {
      isStopRequested = false;
      try {
        await setAudioMode('recording');
        // With no options, iOS would overwrite the previous recording's file.
        await nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
        const startedAtMs = performance.now();
        const uri = await recordUntilFinished(maxDurationSec);
        return describeRecording(uri, startedAtMs, maxDurationSec);
      } finally {
        rejectRecording = undefined;
        await setAudioMode('playback');
      }
    },
    stopRecording,
    abort: () => rejectRecording?.(new Error('The recorder was unmounted while recording')),
  };
}

function useRecorder(): AudioRecorder {
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const recorder = useMemo(() => createRecorder(nativeRecorder), [nativeRecorder]);
  // Unmounting releases the native recorder without an event.
  useEffect(() => recorder.abort, [recorder]);
  return recorder;
}

function usePlayback(source: RemoteFile): AudioPlayback {
  const player = useAudioPlayer(source);
  const { playing, currentTime, duration } = useAudioPlayerStatus(player);

  async function startPlayback(): Promise<void> {
    await setAudioMode('playback');
    if (duration > 0 && currentTime >= duration - END_TOLERANCE_SEC) await player.seekTo(0);
    player.play();
  }

  return {
    isPlaying: playing,
    positionSec: currentTime,
    togglePlayback() {
      if (playing) player.pause();
      else startPlayback().catch(console.warn);
    },
  };
}

export const audio: AudioService = { useRecorder, usePlayback };
