import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { TOAST_TIMEOUT_MS } from '../constants/limits';

const CurrentToastContext = createContext(null);
const ToastActionsContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(() => ({ showToast: setToast, hideToast: () => setToast(null) }), []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(actions.hideToast, toast.timeoutMs ?? TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast, actions]);

  return (
    <ToastActionsContext value={actions}>
      <CurrentToastContext value={toast}>{children}</CurrentToastContext>
    </ToastActionsContext>
  );
}

/**
 * Returns `showToast({ title, message?, tone?, actionLabel?, onAction?, timeoutMs? })` and `hideToast()`.
 * `tone` is 'success' (the default), 'warning' or 'error'. A new toast replaces the current one.
 */
export function useToastActions() {
  return useContext(ToastActionsContext);
}

export function useCurrentToast() {
  return useContext(CurrentToastContext);
}
