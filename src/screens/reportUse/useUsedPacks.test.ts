import { act } from '@testing-library/react-native';

import { useUsedPacks } from './useUsedPacks';
import { buildCollection, startDeviceWithPacks } from '../../../test/fakeServer/FakeDevice';
import { renderSessionHook } from '../../../test/fakeServer/renderSessionHook';

async function scanAndCollectPack() {
  const { device, barcode } = await startDeviceWithPacks('dispatched');
  const packs = renderSessionHook(device, () => useUsedPacks(jest.fn()));
  await act(async () => packs.current.scanCode(barcode));
  const [nextBarcode] = await device.engine.barcodes.allocateBarcodes(1);
  await act(() => device.recorder.recordEvents([buildCollection(nextBarcode, barcode)]));
  return { packs, barcode };
}

test('a pack that is collected after its scan stays in the report', async () => {
  const { packs, barcode } = await scanAndCollectPack();

  expect(packs.current.barcodes).toEqual([barcode]);
});

test('a pack that is collected after its scan does not block the save', async () => {
  const { packs } = await scanAndCollectPack();

  expect(packs.current.validatePacks()).toBe(true);
});

test('a pack that is collected after its scan leaves the draft with the save', async () => {
  const { packs } = await scanAndCollectPack();

  await act(async () => packs.current.removeSavedPacks());

  expect(packs.current.barcodes).toEqual([]);
});
