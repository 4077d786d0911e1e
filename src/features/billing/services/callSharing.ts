/** Runs `call`, or returns the pending result of the earlier call with the same `key`. */
type ShareCall = (key: string, call: () => Promise<void>) => Promise<void>;

/** A double tap arrives before a button renders as busy, so the client merges the two calls. */
export function createCallSharing(): ShareCall {
  const pendingCallsByKey = new Map<string, Promise<void>>();
  return function shareCall(key, call) {
    const pendingCall =
      pendingCallsByKey.get(key) ?? call().finally(() => pendingCallsByKey.delete(key));
    pendingCallsByKey.set(key, pendingCall);
    return pendingCall;
  };
}
