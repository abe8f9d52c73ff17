import { createThrottledTask } from './throttledTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a request every second for a minute runs the task once an interval, and once after', async () => {
  const task = jest.fn(async () => {});
  const { request } = createThrottledTask(task, 20_000);

  for (let second = 0; second < 60; second += 1) {
    request();
    await jest.advanceTimersByTimeAsync(1_000);
  }
  await jest.runAllTimersAsync();

  expect(task).toHaveBeenCalledTimes(4);
});

test('a slow task never overlaps itself', async () => {
  const task = jest.fn(() => new Promise(() => {}));
  const { request } = createThrottledTask(task, 10);

  request();
  request();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(task).toHaveBeenCalledTimes(1);
});
