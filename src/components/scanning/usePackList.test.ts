import { act } from '@testing-library/react-native';

import { usePackList } from './usePackList';
import { startDeviceWithPacks } from '../../../test/fakeServer/FakeDevice';
import { renderSessionHook } from '../../../test/fakeServer/renderSessionHook';

async function renderListWithPack() {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  const list = renderSessionHook(device, () => usePackList({ station: 'dispatch' }));
  await act(async () => list.current.scanCode(barcode));
  return { server, device, barcode, list };
}

test('a second scan of a listed pack is a duplicate', async () => {
  const { device, barcode, list } = await renderListWithPack();

  await act(async () => list.current.scanCode(barcode));

  expect(device.services.playScanFeedback).toHaveBeenLastCalledWith('duplicate');
});

test('a second scan of a listed pack is refused after its recall', async () => {
  const { server, device, barcode, list } = await renderListWithPack();
  server.updatePack(barcode, { status: 'recalled' });
  await act(() => device.engine.syncNow());

  await act(async () => list.current.scanCode(barcode));

  expect(device.services.playScanFeedback).toHaveBeenLastCalledWith('refused');
});
