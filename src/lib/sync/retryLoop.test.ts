import { computeBackoffMs, MAX_DELAY_MS, RetryLoop } from './retryLoop';

function startLoop(task) {
  const loop = new RetryLoop(task);
  loop.setEnabled(true);
  loop.requestRun();
  return loop;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  [0, [500, 1000, 2000, 30_000]],
  [1, [1000, 2000, 4000, 60_000]],
])('with the random value %i the delay doubles up to its limit', (randomValue, expectedDelays) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);

  expect([1, 2, 3, 5000].map(computeBackoffMs)).toEqual(expectedDelays);
});

test('a failing task is repeated without an attempt limit', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Status 503'));
  startLoop(task);

  await jest.advanceTimersByTimeAsync(200 * MAX_DELAY_MS);

  expect(task.mock.calls.length).toBeGreaterThan(200);
});

test('an incomplete run is repeated until one is complete', async () => {
  const task = jest.fn().mockResolvedValueOnce('incomplete').mockResolvedValue('complete');
  startLoop(task);

  await jest.advanceTimersByTimeAsync(10 * MAX_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(2);
});

test('a disabled loop does not retry', async () => {
  const task = jest.fn().mockRejectedValue(new Error('Status 401'));
  startLoop(task).setEnabled(false);

  await jest.advanceTimersByTimeAsync(10 * MAX_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(1);
});

test('requests during a run share one later run', async () => {
  const task = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 100, 'complete')));
  const loop = startLoop(task);
  await jest.advanceTimersByTimeAsync(50);

  for (let count = 0; count < 30; count += 1) loop.requestRun();
  await jest.advanceTimersByTimeAsync(MAX_DELAY_MS);

  expect(task).toHaveBeenCalledTimes(2);
});
