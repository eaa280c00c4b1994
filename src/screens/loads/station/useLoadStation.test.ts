import { act, waitFor } from '@testing-library/react-native';

import { useLoadStation } from './useLoadStation';
import { FakeDevice } from '../../../../test/fakeServer/FakeDevice';
import { FakeServer } from '../../../../test/fakeServer/FakeServer';
import { renderSessionHook, WAIT_OPTIONS } from '../../../../test/fakeServer/renderSessionHook';

const PROGRAM = {
  id: 'pre-vacuum',
  name: '134 °C pre-vacuum',
  kind: 'sterilize',
  method: 'pre_vacuum',
  limits: { minTempC: 134, minHoldMin: 4, minPressureKPa: 210 },
  active: true,
};
const STERILIZER = {
  id: 'sterilizer',
  name: 'Sterilizer 1',
  kind: 'sterilizer',
  active: true,
  maintenanceDueDate: '2999-01-01',
  outOfServiceNote: null,
  lastVacuumTestAt: null,
  biologicalPassesNeeded: 0,
};

/** Submits a load of the first of two packs. `startLoad` answers POST /loads. */
async function submitLoad(startLoad) {
  const server = new FakeServer();
  server.tables.putRecord('programs', PROGRAM);
  server.tables.putRecord('equipment', STERILIZER);
  const [firstBarcode, secondBarcode] = server.addPacks('packed', 2);
  const device = await new FakeDevice(server).start();
  const post = jest
    .spyOn(device.engine.api, 'post')
    .mockImplementation(async (path) => (path === '/loads' ? startLoad() : {}));
  const station = renderSessionHook(device, () => useLoadStation('sterilize', jest.fn()));
  await act(async () => {
    station.current.list.scanCode(firstBarcode);
    station.current.startForm.selectProgram(PROGRAM.id);
    station.current.startForm.selectMachine(STERILIZER.id);
    station.current.startForm.form.setValue('vacuumResult', 'pass');
  });
  await waitFor(() => expect(station.current.list.packs).toHaveLength(1), WAIT_OPTIONS);
  await act(async () => station.current.submitForm());
  await waitFor(() => expect(post).toHaveBeenCalledWith('/loads', expect.anything()), WAIT_OPTIONS);
  return { station, secondBarcode };
}

test('a recorded vacuum pass leaves the form when the start fails', async () => {
  const { station } = await submitLoad(() => Promise.reject(new Error('Machine busy')));

  await waitFor(() => expect(station.current.mutation.error).not.toBeNull(), WAIT_OPTIONS);

  expect(station.current.startForm.values.vacuumResult).toBe('');
});

test('a pack that is scanned during a start stays in the list', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  const { station, secondBarcode } = await submitLoad(() => response);
  await act(async () => station.current.list.scanCode(secondBarcode));

  resolveResponse({ load: { endedAt: null } });
  await waitFor(() => expect(station.current.startedLoad).not.toBeNull(), WAIT_OPTIONS);

  await waitFor(() => expect(station.current.list.barcodes).toEqual([secondBarcode]), WAIT_OPTIONS);
});
