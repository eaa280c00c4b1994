import type { AudioPlayer } from 'expo-audio';
import { createAudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { SCAN_SOUNDS } from '../scanSounds';
import type { ScanOutcome } from '../types';
import { setAudioMode } from './audioMode';

const VIBRATIONS: Record<ScanOutcome, NotificationFeedbackType> = {
  accepted: NotificationFeedbackType.Success,
  duplicate: NotificationFeedbackType.Warning,
  refused: NotificationFeedbackType.Error,
};

const players: Partial<Record<ScanOutcome, AudioPlayer>> = {};

async function playSound(outcome: ScanOutcome): Promise<void> {
  let player = players[outcome];
  if (player) {
    await player.seekTo(0);
  } else {
    // An active session spares each later scan the delay of activating it.
    player = createAudioPlayer(SCAN_SOUNDS[outcome], { keepAudioSessionActive: true });
    players[outcome] = player;
  }
  player.play();
}

/** Sets the audio mode before the first scan, because changing it later would end a recording. */
export function prepareScanFeedback(): void {
  setAudioMode('playback').catch(console.warn);
}

export function playScanFeedback(outcome: ScanOutcome): void {
  playSound(outcome).catch(console.warn);
  notificationAsync(VIBRATIONS[outcome]).catch(console.warn);
}
