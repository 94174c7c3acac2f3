import { useRef, useState } from 'react';

/** Returns `[runAction, isRunning]`. A call made while `action` is running is ignored, so a double tap acts once. */
export function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
