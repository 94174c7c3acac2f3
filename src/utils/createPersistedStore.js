import { createTaskQueue } from './createTaskQueue';
import { createValueStore } from './createValueStore';

/**
 * Creates a store for `useSyncExternalStore` whose state changes at once and is saved in the background.
 * `saveState(state)` receives only the latest state, one call at a time. A rejection goes to `onSaveError`.
 */
export function createPersistedStore({ initialState, saveState, onSaveError }) {
  const { getState, setState, subscribe } = createValueStore(initialState);
  const enqueueTask = createTaskQueue();
  let savedState = initialState;
  let pendingCommitCount = 0;

  /** Applies `getNextState(state)` now or, during a commit, to the state that the commit leaves. */
  function updateState(getNextState) {
    if (pendingCommitCount > 0) enqueueTask(() => applyUpdate(getNextState));
    else applyUpdate(getNextState);
  }

  /**
   * For a change that must be stored before it shows. `writeNextState(state)` does its own write and resolves with the
   * state that it stored, or with `state` to change nothing. No save or update runs in the meantime.
   * Resolves with whether the state changed.
   */
  function commitState(writeNextState) {
    pendingCommitCount += 1;
    return enqueueTask(async () => {
      try {
        const state = getState();
        const nextState = await writeNextState(state);
        if (nextState === state) return false;
        savedState = nextState;
        setState(nextState);
        return true;
      } finally {
        pendingCommitCount -= 1;
      }
    });
  }

  function applyUpdate(getNextState) {
    setState(getNextState(getState()));
    // The timer keeps the save out of the task that renders the update.
    setTimeout(() => enqueueTask(saveLatestState).catch(onSaveError), 0);
  }

  async function saveLatestState() {
    const latestState = getState();
    if (latestState === savedState) return;
    await saveState(latestState);
    savedState = latestState;
  }

  return { getState, subscribe, updateState, commitState };
}
