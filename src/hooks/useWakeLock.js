import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useServices } from '../context/ServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock() {
  const { wakeLock } = useServices();

  useFocusEffect(
    useCallback(() => {
      wakeLock.acquire();
      return () => wakeLock.release();
    }, [wakeLock]),
  );
}
