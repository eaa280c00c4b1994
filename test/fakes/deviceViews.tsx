import { useEffect, useEffectEvent, useState } from 'react';
import { Pressable, Text, TextInput, View } from 'react-native';

import type {
  ActionMenuProps,
  AudioService,
  CameraService,
  CaptureViewProps,
  DatePickerProps,
  LocalFile,
  NativeControls,
  Recording,
} from '@/device/types';

export function createFakeFile(name: string, mimeType: string): LocalFile {
  return { uri: `file:///cache/${name}`, name, mimeType, sizeBytes: 1024 };
}

/** A recording that stays pending until `stopRecording` is called. */
function createFakeRecorder(file: LocalFile) {
  let finishRecording = () => {};
  return {
    startRecording: () =>
      new Promise<Recording>((resolve) => {
        finishRecording = () => resolve({ ...file, durationSec: 5 });
      }),
    stopRecording: () => finishRecording(),
  };
}

function CaptureView({ mode, onReady }: CaptureViewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    const recorder = createFakeRecorder(createFakeFile('video.mp4', 'video/mp4'));
    reportReady({
      takePhoto: async () => createFakeFile('photo.jpg', 'image/jpeg'),
      recordVideo: recorder.startRecording,
      stopRecording: recorder.stopRecording,
    });
  }, [mode]);
  return <View testID="capture-view" />;
}

/** Scan with `fireEvent(screen.getByTestId('barcode-view'), 'code', barcode)`. */
export const fakeCamera: CameraService = {
  BarcodeView: (props) => <View testID="barcode-view" {...props} />,
  CaptureView,
  VideoPlayer: (props) => <View testID="video-player" {...props} />,
};

export const fakeAudio: AudioService = {
  useRecorder() {
    const [recorder] = useState(() => createFakeRecorder(createFakeFile('audio.m4a', 'audio/mp4')));
    return { recordAudio: recorder.startRecording, stopRecording: recorder.stopRecording };
  },
  usePlayback() {
    const [isPlaying, setIsPlaying] = useState(false);
    return { isPlaying, positionSec: 0, togglePlayback: () => setIsPlaying(!isPlaying) };
  },
};

/** Pick with `fireEvent.changeText(screen.getByTestId('date-picker-input'), value)`. */
function DatePicker({ value, onConfirm }: DatePickerProps) {
  return <TextInput testID="date-picker-input" value={value} onChangeText={onConfirm} />;
}

function ActionMenu({ actions, accessibilityLabel, onSelect, children }: ActionMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const selectAction = (actionId: string) => {
    setIsOpen(false);
    onSelect(actionId);
  };
  return (
    <View>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map(({ id, title }) => (
          <Pressable key={id} role="menuitem" onPress={() => selectAction(id)}>
            <Text>{title}</Text>
          </Pressable>
        ))}
    </View>
  );
}

export const fakeControls: NativeControls = { DatePicker, ActionMenu };
