import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { DeviceContext } from '@/device/DeviceContext';
import { LIMITS } from '@/generated/rules';
import '@/locales/i18n';

import { CaptureButtons } from './CaptureButtons';
import { createFakeServices } from '../../../test/fakes/services';

const RECORDING = {
  uri: 'file:///a.m4a',
  name: 'a.m4a',
  mimeType: 'audio/mp4',
  sizeBytes: 1,
  durationSec: 3,
};

function renderButtons({ deniedPermissions = [], recordAudio = async () => RECORDING } = {}) {
  const services = createFakeServices({ deniedPermissions });
  const recorder = { recordAudio: jest.fn(recordAudio), stopRecording: jest.fn() };
  const audio = { ...services.audio, useRecorder: () => recorder };
  const onCapture = jest.fn();
  render(
    <DeviceContext value={{ ...services, audio }}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <CaptureButtons onCapture={onCapture} />
      </SafeAreaInsetsContext>
    </DeviceContext>,
  );
  return { services, recorder, onCapture };
}

async function pressButtons(...labels) {
  for (const label of labels) await act(async () => fireEvent.press(screen.getByText(label)));
}

test('a denied microphone offers the system settings', async () => {
  const { services } = renderButtons({ deniedPermissions: ['microphone'] });

  await pressButtons('Audio', 'Open settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('a video is recorded without sound when only the microphone is denied', async () => {
  renderButtons({ deniedPermissions: ['microphone'] });

  await pressButtons('Video');

  expect(screen.getByText(/Recording without sound/)).toBeTruthy();
});

test('an audio recording is limited to 300 seconds', async () => {
  const { recorder } = renderButtons();

  await pressButtons('Audio', 'Start recording');

  expect(recorder.recordAudio).toHaveBeenCalledWith(300);
});

test('a file past the size limit is not attached', async () => {
  const sizeBytes = LIMITS.maxMediaBytes + 1;
  const { onCapture } = renderButtons({ recordAudio: async () => ({ ...RECORDING, sizeBytes }) });

  await pressButtons('Audio', 'Start recording');

  expect(screen.getByText(/larger than 50 MB/)).toBeTruthy();
  expect(onCapture).not.toHaveBeenCalled();
});

test('a failed recording can be started again', async () => {
  const recordAudio = jest
    .fn()
    .mockRejectedValueOnce(new Error('Busy'))
    .mockResolvedValue(RECORDING);
  const { onCapture } = renderButtons({ recordAudio });

  await pressButtons('Audio', 'Start recording', 'Start recording');

  expect(onCapture.mock.calls).toMatchObject([[{ kind: 'audio', durationSec: 3 }]]);
});
