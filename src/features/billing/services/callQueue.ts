import { BillingError } from '@/infrastructure/billing/billing';

const CALL_TIMEOUT_MS = 15_000;

/** Lets a call exclude the time that the user spends in checkout from its timeout. */
export type CallTimeout = { suspend: () => void; restart: () => void };

type CallQueue = <Result>(call: (timeout: CallTimeout) => Promise<Result>) => Promise<Result>;

/**
 * Runs billing calls one at a time. A call's timeout includes its wait in the queue. After a
 * timeout the call's result is ignored and the next call may start.
 */
export function createCallQueue(): CallQueue {
  let earlierCalls: Promise<unknown> = Promise.resolve();

  return function enqueueCall<Result>(call: (timeout: CallTimeout) => Promise<Result>) {
    const callsAhead = earlierCalls;
    const result = new Promise<Result>((resolve, reject) => {
      let timeoutId: ReturnType<typeof setTimeout> | undefined;
      let hasTimedOut = false;

      function suspend(): void {
        clearTimeout(timeoutId);
      }

      function restart(): void {
        suspend();
        timeoutId = setTimeout(() => {
          hasTimedOut = true;
          reject(new BillingError('timeout'));
        }, CALL_TIMEOUT_MS);
      }

      restart();
      void callsAhead.then(() => {
        if (!hasTimedOut) void call({ suspend, restart }).then(resolve, reject).finally(suspend);
      });
    });
    earlierCalls = Promise.allSettled([callsAhead, result]);
    return result;
  };
}
