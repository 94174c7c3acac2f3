import { useEffect, useState, useSyncExternalStore } from 'react';

import { createValueStore } from '../utils/createValueStore';

/** Returns a store that follows `value`. An overlay's props are fixed at opening, so it takes the store instead. */
export function useValueStore(value) {
  const [store] = useState(() => createValueStore(value));
  useEffect(() => store.setState(value), [store, value]);
  return store;
}

export function useStoreState(store) {
  return useSyncExternalStore(store.subscribe, store.getState);
}
