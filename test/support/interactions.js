import { setImmediate } from 'node:timers/promises';

import { act, fireEvent, screen } from '@testing-library/react-native';

const PRESSABLE_ROLES = /^(button|radio|checkbox|switch|link)$/;
// A screen settles within this many rounds of a query followed by a render.
const FLUSH_ROUND_COUNT = 4;

/** Lets pending queries and the renders that they cause finish, without moving the clock. */
export async function flushUpdates() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(async () => {
      jest.advanceTimersByTime(0);
      await setImmediate();
    });
  }
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await flushUpdates();
}

/** Finds the visible control named `name`, or else the only one whose name starts with it. `name` may be a RegExp. */
export function getButton(name) {
  const exactMatches = screen.queryAllByRole(PRESSABLE_ROLES, { name });
  if (exactMatches.length === 1) return exactMatches[0];
  const pattern = typeof name === 'string' ? new RegExp(`^${name.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`) : name;
  return screen.getByRole(PRESSABLE_ROLES, { name: pattern });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function openTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}
