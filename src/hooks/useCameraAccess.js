import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';

/**
 * Returns `{ access, requestAccess }`. `access` is null until it is known, then 'granted', 'undetermined', 'denied',
 * 'blocked' (only the system settings can grant it) or 'unavailable'.
 * A permission that was never requested is requested at once. It is read again on each return to the foreground.
 */
export function useCameraAccess() {
  const { camera } = useServices();
  const [access, setAccess] = useState(null);
  const requestAccess = useCallback(() => resolveAccess(camera.requestPermission()).then(setAccess), [camera]);

  useEffect(() => {
    function refreshAccess() {
      resolveAccess(camera.getPermission()).then(setAccess);
    }

    refreshAccess();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshAccess();
    });
    return () => subscription.remove();
  }, [camera]);

  useEffect(() => {
    if (access === 'undetermined') requestAccess();
  }, [access, requestAccess]);

  return { access, requestAccess };
}

async function resolveAccess(pendingPermission) {
  try {
    const { status, canAskAgain } = await pendingPermission;
    return status === 'denied' && !canAskAgain ? 'blocked' : status;
  } catch (error) {
    console.warn('Reading the camera permission failed', error);
    return 'unavailable';
  }
}
