import { setAudioModeAsync } from 'expo-audio';

/** iOS resets every field that a call omits, so the whole mode is set in one place. */
export function setAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: purpose === 'recording',
    // A refused scan must be heard with the ringer off.
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
}
