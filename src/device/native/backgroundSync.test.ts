import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundSync, scheduleBackgroundSync } from './backgroundSync';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function defineSyncTask(run: () => Promise<void>) {
  defineBackgroundSync(run);
  const [taskName, executor] = jest.mocked(defineTask).mock.lastCall!;
  return { taskName, executeTask: () => executor({} as never) };
}

test('the task succeeds when the sync resolves', async () => {
  const { executeTask } = defineSyncTask(async () => {});

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
});

test('the task fails when the sync rejects', async () => {
  const { executeTask } = defineSyncTask(() => Promise.reject(new Error('Timeout')));

  expect(await executeTask()).toBe(BackgroundTaskResult.Failed);
});

test('the defined task is the one that is scheduled', async () => {
  const { taskName } = defineSyncTask(async () => {});

  await scheduleBackgroundSync();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});
