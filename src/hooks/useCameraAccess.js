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
    resolveAccess(camera.getPermission()).then((initialAccess) => {
      setAccess(initialAccess);
      // After a dismissed dialog, Android reports 'blocked' until the next request. A real block shows no dialog.
      if (initialAccess === 'undetermined' || initialAccess === 'blocked') requestAccess();
    });
  }, [camera, requestAccess]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') resolveAccess(camera.getPermission()).then(setAccess);
    });
    return () => subscription.remove();
  }, [camera]);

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
