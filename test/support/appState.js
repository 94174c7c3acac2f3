import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { flushUpdates } from './interactions';

/** Reports a return to the foreground to every listener that is still subscribed to the AppState mock. */
export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const subscribedCalls = calls.filter((_call, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => subscribedCalls.forEach(([, listener]) => listener('active')));
  await flushUpdates();
}
