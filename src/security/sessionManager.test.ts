import { serializeValue } from '@/lib/sync/scopedStorage';

import { FakeDevice } from '../../test/fakeServer/FakeDevice';

test('a sign-out during a refresh of the session stays in force', async () => {
  const device = await new FakeDevice().start();
  const { secureStorage } = device.services;
  const { setItem } = secureStorage;
  jest.spyOn(secureStorage, 'setItem').mockImplementationOnce(async (key, token) => {
    await setItem(key, token);
    await device.manager.signOut();
  });

  await device.manager.refreshSession();

  expect(device.manager.session).toBeNull();
  await device.launchApp();
  expect(device.manager.session).toBeNull();
});

test('a damaged profile leads to Sign-in', async () => {
  const device = await new FakeDevice().start();
  device.services.storage.values.set('deviceProfile', serializeValue({ deviceId: 7, user: {} }));

  await device.launchApp();

  expect(device.manager.store.getState()).toMatchObject({ isRestored: true, session: null });
});

test('the token is kept out of the ordinary storage', async () => {
  const device = await new FakeDevice().start();

  expect([...device.services.storage.values.values()].join()).not.toContain(
    device.manager.session.token,
  );
});

test('a request with the old token during a password change does not sign out', async () => {
  const { manager } = await new FakeDevice().start();
  const { user, token } = manager.session;

  await manager.replaceSession(async (api) => {
    const response = { status: 401, data: { code: 'session_invalid' } };
    const adapter = (config) => Promise.reject({ isAxiosError: true, config, response });
    await expect(api.http.get('/sync', { adapter })).rejects.toMatchObject({ status: 401 });
    return { ...user, token: `${token}-next` };
  });

  expect(manager.session.token).toBe(`${token}-next`);
});
