import { recordModalTransition, runAfterModalTransition } from './modalTransitions';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runs a callback at once after the last transition has ended', () => {
  const callback = jest.fn();
  recordModalTransition();
  jest.advanceTimersByTime(100);

  runAfterModalTransition(callback);

  expect(callback).toHaveBeenCalledTimes(1);
});

test('starts waiting transitions one after another', () => {
  const startTimes: number[] = [];
  function startTransition() {
    startTimes.push(performance.now());
    recordModalTransition();
  }
  startTransition();

  runAfterModalTransition(startTransition);
  runAfterModalTransition(startTransition);
  jest.runAllTimers();

  expect(startTimes).toEqual([0, 100, 200]);
});

test('does not run a cancelled callback', () => {
  const callback = jest.fn();
  recordModalTransition();
  const cancelCallback = runAfterModalTransition(callback);

  cancelCallback();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
