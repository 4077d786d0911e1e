import { createCallQueue } from './callQueue';

function createDelayedCall(delayMs: number) {
  return jest.fn(() => new Promise<void>((resolve) => setTimeout(resolve, delayMs)));
}

beforeEach(() => {
  jest.useFakeTimers();
});

test('a call times out at 15 s and not before', async () => {
  const onError = jest.fn();
  createCallQueue()(createDelayedCall(20_000)).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('a call starts only when the one before it has ended', async () => {
  const enqueueCall = createCallQueue();
  const secondCall = createDelayedCall(0);
  void enqueueCall(createDelayedCall(3000));
  void enqueueCall(secondCall);

  await jest.advanceTimersByTimeAsync(2999);
  expect(secondCall).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(secondCall).toHaveBeenCalledTimes(1);
});

test('a call may start once the one before it has timed out', async () => {
  const enqueueCall = createCallQueue();
  enqueueCall(createDelayedCall(60_000)).catch(jest.fn());
  await jest.advanceTimersByTimeAsync(15_000);

  await expect(enqueueCall(async () => 'reply')).resolves.toBe('reply');
});

test('a call that timed out in the queue never starts', async () => {
  const enqueueCall = createCallQueue();
  const queuedCall = createDelayedCall(0);
  void enqueueCall((timeout) => {
    timeout.suspend();
    return createDelayedCall(60_000)();
  });
  enqueueCall(queuedCall).catch(jest.fn());

  await jest.advanceTimersByTimeAsync(61_000);

  expect(queuedCall).not.toHaveBeenCalled();
});
