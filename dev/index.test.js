import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { flushUpdates, getButton } from '../test/support/interactions';
import './index';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('../src/services/deviceServices', () => ({
  createDeviceServices: jest.requireActual('../test/support/testServices').createTestServices,
}));

async function renderDevEntry() {
  const [DevEntry] = registerRootComponent.mock.lastCall;
  render(<DevEntry />);
  await flushUpdates();
}

test('starts on a phone, which has no browser globals', async () => {
  await renderDevEntry();

  expect(getButton('Create')).toBeOnTheScreen();
});

test('opens the dev panel on a long press', async () => {
  await renderDevEntry();

  await act(async () => fireGestureHandler(getByGestureTestId('open-dev-panel')));

  expect(screen.getByRole('heading', { name: 'Dev panel' })).toBeOnTheScreen();
});
