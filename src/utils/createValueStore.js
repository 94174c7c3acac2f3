/** Creates a store of one value for `useSyncExternalStore`. */
export function createValueStore(initialState) {
  const listeners = new Set();
  let state = initialState;

  function addListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  function setState(nextState) {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  return { getState: () => state, setState, subscribe: addListener };
}
