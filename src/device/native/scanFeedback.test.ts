import { createAudioPlayer } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';

import { playScanFeedback } from './scanFeedback';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  notificationAsync: jest.fn(async () => {}),
}));

test('a repeated outcome rewinds the same player', () => {
  const player = { play: jest.fn(), seekTo: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValueOnce(player as never);

  playScanFeedback('accepted');
  playScanFeedback('accepted');

  expect(player.seekTo.mock.calls).toEqual([[0]]);
});

test('a refusal vibrates even when the sound fails', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
    throw new Error('No audio output');
  });

  playScanFeedback('refused');

  expect(notificationAsync).toHaveBeenLastCalledWith('error');
});
