import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';

export type DisplayService = {
  /** Keeps the screen on and lets it rotate. Returns the function that undoes both. */
  enterSessionMode(): () => void;
};

const KEEP_AWAKE_TAG = 'live-session';

export const deviceDisplay: DisplayService = {
  enterSessionMode() {
    // These calls reject when Android has no current Activity, which must not affect the session.
    void Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG), unlockAsync()]);
    return () => {
      void Promise.allSettled([
        deactivateKeepAwake(KEEP_AWAKE_TAG),
        lockAsync(OrientationLock.PORTRAIT_UP),
      ]);
    };
  },
};
