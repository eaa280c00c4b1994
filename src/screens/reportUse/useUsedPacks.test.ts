import { act, waitFor } from '@testing-library/react-native';

import { useUsedPacks } from './useUsedPacks';
import { buildCollection, startDeviceWithPacks } from '../../../test/fakeServer/FakeDevice';
import { renderSessionHook, WAIT_OPTIONS } from '../../../test/fakeServer/renderSessionHook';

async function scanAndCollectPack() {
  const { device, barcode } = await startDeviceWithPacks('dispatched');
  const packs = renderSessionHook(device, () => useUsedPacks(jest.fn()));
  await act(async () => packs.current.scanCode(barcode));
  await waitFor(() => expect(packs.current.barcodes).toHaveLength(1), WAIT_OPTIONS);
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

  await waitFor(() => expect(packs.current.barcodes).toEqual([]), WAIT_OPTIONS);
});
