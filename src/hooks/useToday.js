import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getDayRange, toDay } from '../utils/dates';

function getToday() {
  return toDay(Date.now());
}

function subscribeToDayChange(listener) {
  let timer;

  function scheduleMidnightCheck() {
    clearTimeout(timer);
    timer = setTimeout(checkDay, getDayRange(getToday()).endAt - Date.now());
  }

  function checkDay() {
    listener();
    scheduleMidnightCheck();
  }

  scheduleMidnightCheck();
  // Timers do not run while the app is suspended.
  const subscription = AppState.addEventListener('change', checkDay);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/** Returns the device's calendar day, and re-renders when it rolls over. */
export function useToday() {
  return useSyncExternalStore(subscribeToDayChange, getToday);
}
