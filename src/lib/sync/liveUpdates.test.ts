import NetInfo from '@react-native-community/netinfo';
import { io } from 'socket.io-client';

import { network } from '@/device/native/network';

import { IDLE_SYNC_INTERVAL_MS, POLL_INTERVAL_MS, subscribeToLiveUpdates } from './liveUpdates';
import {
  buildDispatch,
  SERVER_URL,
  startDeviceWithPacks,
} from '../../../test/fakeServer/FakeDevice';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

/** Starts a device whose socket is under the test's control. */
async function startLiveDevice({ isSocketConnected }) {
  const { server, device, barcode } = await startDeviceWithPacks('sterile');
  const listeners = [];
  const socket = {
    connected: isSocketConnected,
    connect: jest.fn(),
    on: (name, listener) => listeners.push([name, listener]) && socket,
    onAny: (listener) => socket.on('pack', listener),
    receive: (name, ...values) =>
      listeners.forEach(([listenerName, listener]) => listenerName === name && listener(...values)),
  };
  io.mockReturnValue(socket);
  device.engine.setEnabled(true);
  subscribeToLiveUpdates({
    serverUrl: SERVER_URL,
    network,
    getToken: () => device.manager.session.token,
    onHint: () => device.engine.requestSync(),
  });
  await jest.advanceTimersByTimeAsync(0);
  return { server, device, barcode, socket };
}

function reportNetworkState(state) {
  NetInfo.addEventListener.mock.lastCall[0](state);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a socket message brings the change', async () => {
  const { server, device, barcode, socket } = await startLiveDevice({ isSocketConnected: true });
  server.updatePack(barcode, { status: 'recalled' });

  socket.receive('pack');
  await jest.advanceTimersByTimeAsync(0);

  expect(device.getPack(barcode).status).toBe('recalled');
});

test.each([
  [false, 'recalled'],
  [true, 'sterile'],
])('with socket.connected %s, a minute later the pack is %s', async (isSocketConnected, status) => {
  const { server, device, barcode } = await startLiveDevice({ isSocketConnected });
  server.updatePack(barcode, { status: 'recalled' });

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(device.getPack(barcode).status).toBe(status);
});

test('a device that gets no message still renews its last contact', async () => {
  const { device } = await startLiveDevice({ isSocketConnected: true });
  const { lastContactTime } = device.engine.clock;

  await jest.advanceTimersByTimeAsync(IDLE_SYNC_INTERVAL_MS);

  expect(device.engine.clock.lastContactTime).toBe(lastContactTime + IDLE_SYNC_INTERVAL_MS);
});

test('a socket that the server closed connects again', async () => {
  const { socket } = await startLiveDevice({ isSocketConnected: true });

  socket.receive('disconnect', 'io server disconnect');

  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a change of network sends the queue without waiting for the backoff', async () => {
  const { server, device, barcode } = await startLiveDevice({ isSocketConnected: false });
  device.connection.setOnline(false);
  await device.recorder.recordEvents([buildDispatch(barcode)]);
  await jest.advanceTimersByTimeAsync(0);

  device.connection.setOnline(true);
  reportNetworkState({ type: 'wifi', isConnected: true });
  await jest.advanceTimersByTimeAsync(0);

  expect(server.appliedEvents).toHaveLength(1);
});

test('sync goes on while NetInfo reports no internet and the server answers', async () => {
  const { server, device, barcode } = await startLiveDevice({ isSocketConnected: false });

  reportNetworkState({ type: 'none', isConnected: false, isInternetReachable: false });
  await device.recorder.recordEvents([buildDispatch(barcode)]);
  await jest.advanceTimersByTimeAsync(0);

  expect([server.appliedEvents.length, device.engine.status.getState().errorCode]).toEqual([
    1,
    null,
  ]);
});
