import { CameraDebouncer, KeystrokeBuffer } from './scanInput';

test('a code that follows an uncleared one is not joined to it', () => {
  const buffer = new KeystrokeBuffer();
  buffer.updateText('111');
  buffer.takeCodes();

  buffer.updateText('111222');

  expect(buffer.takeCodes()).toEqual(['222']);
});

test('the same code can be entered again after the input is cleared', () => {
  const buffer = new KeystrokeBuffer();
  buffer.updateText('111');
  buffer.takeCodes();

  buffer.updateText('111');

  expect(buffer.takeCodes()).toEqual(['111']);
});

test('the second key of CR LF gives no empty code', () => {
  const buffer = new KeystrokeBuffer();
  buffer.updateText('111');
  buffer.takeCodes();

  expect(buffer.takeCodes()).toEqual([]);
});

test('terminators that arrive as text split the codes', () => {
  expect(new KeystrokeBuffer().updateText('111\t222\r\n33')).toEqual(['111', '222']);
});

test('a label that stays in view of the camera is scanned once', () => {
  const debouncer = new CameraDebouncer();
  const frameTimes = Array.from({ length: 300 }, (_, index) => index * 33);

  expect(frameTimes.filter((time) => debouncer.isNewScan('111', time))).toEqual([0]);
});
