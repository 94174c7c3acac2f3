import { createPersistedStore } from './createPersistedStore';

const WRITE_DURATION_MS = 100;

const incrementCount = (count) => count + 1;

function createSlowWrite(result) {
  return () => new Promise((resolve) => setTimeout(() => resolve(result), WRITE_DURATION_MS));
}

function createCounterStore(saveState = jest.fn()) {
  const onSaveError = jest.fn();
  return { store: createPersistedStore({ initialState: 0, saveState, onSaveError }), saveState, onSaveError };
}

test('an update shows before it is saved', () => {
  const { store, saveState } = createCounterStore();

  store.updateState(incrementCount);

  expect(store.getState()).toBe(1);
  expect(saveState).not.toHaveBeenCalled();
});

test('updates during a slow save share the next save', async () => {
  const { store, saveState } = createCounterStore(jest.fn(createSlowWrite()));

  for (let updateCount = 0; updateCount < 4; updateCount += 1) {
    store.updateState(incrementCount);
    await jest.advanceTimersByTimeAsync(10);
  }
  await jest.runAllTimersAsync();

  expect(saveState.mock.calls).toEqual([[1], [4]]);
});

test('a pending save does not overwrite a commit', async () => {
  const { store, saveState } = createCounterStore();
  store.updateState(incrementCount);

  store.commitState(createSlowWrite(100));
  await jest.runAllTimersAsync();

  expect(saveState).not.toHaveBeenCalled();
});

test('an update during a commit applies to its result', async () => {
  const { store } = createCounterStore();
  store.commitState(createSlowWrite(100));

  store.updateState(incrementCount);
  await jest.runAllTimersAsync();

  expect(store.getState()).toBe(101);
});

test('a pending save still runs after a commit that changed nothing', async () => {
  const { store, saveState } = createCounterStore();
  store.updateState(incrementCount);

  store.commitState(async (count) => count);
  await jest.runAllTimersAsync();

  expect(saveState.mock.calls).toEqual([[1]]);
});

test('a failed save is reported and keeps the state', async () => {
  const error = new Error('disk is full');
  const { store, onSaveError } = createCounterStore(jest.fn().mockRejectedValue(error));

  store.updateState(incrementCount);
  await jest.runAllTimersAsync();

  expect(onSaveError).toHaveBeenCalledWith(error);
  expect(store.getState()).toBe(1);
});
