import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

const OverlayListContext = createContext([]);
const OpenOverlayContext = createContext(null);

/** The entry of the overlay being rendered, with `isTopmost`. OverlayHost provides it and BottomSheet reads it. */
export const CurrentOverlayContext = createContext(null);

export function OverlayProvider({ children }) {
  const [overlays, setOverlays] = useState([]);
  const openComponentsRef = useRef(new Set());
  const nextKeyRef = useRef(0);

  const openOverlay = useCallback((Component, props = {}) => {
    const openComponents = openComponentsRef.current;
    // A double tap must not stack the same overlay twice.
    if (openComponents.has(Component)) return Promise.resolve(undefined);
    openComponents.add(Component);
    Keyboard.dismiss();

    return new Promise((resolve) => {
      const key = nextKeyRef.current++;
      let isOpen = true;

      function closeOverlay(result) {
        if (!isOpen) return;
        isOpen = false;
        openComponents.delete(Component);
        Keyboard.dismiss();
        setOverlays((current) => current.map((entry) => (entry.key === key ? { ...entry, isClosing: true } : entry)));
        resolve(result);
      }

      function removeOverlay() {
        setOverlays((current) => current.filter((entry) => entry.key !== key));
      }

      const element = <Component {...props} onClose={closeOverlay} />;
      setOverlays((current) => [...current, { key, element, isClosing: false, closeOverlay, removeOverlay }]);
    });
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      <OverlayListContext value={overlays}>{children}</OverlayListContext>
    </OpenOverlayContext>
  );
}

/**
 * Returns `openOverlay(Component, props)`. Component renders a BottomSheet and also receives `onClose(result)`.
 * The promise resolves with that result, or with undefined when the user dismisses the sheet.
 * `props` are fixed at opening: an overlay keeps its own state and runs its own queries.
 */
export function useOpenOverlay() {
  return useContext(OpenOverlayContext);
}

export function useOverlayList() {
  return useContext(OverlayListContext);
}
