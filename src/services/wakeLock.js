import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const WAKE_LOCK_TAG = 'point-of-sale';

function logFailure(error) {
  console.warn('Changing the wake lock failed', error);
}

export const wakeLock = {
  acquire: () => activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(logFailure),
  release: () => deactivateKeepAwake(WAKE_LOCK_TAG).catch(logFailure),
};
