import { format } from 'node:util';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Every test starts on Sunday at 14:41 in Seoul.
const START_TIME = new Date('2027-01-17T14:41:00+09:00');

let consoleMessages;

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  consoleMessages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

// A test that expects a message replaces the implementation: `console.error.mockImplementation(() => {})`.
afterEach(() => {
  if (consoleMessages.length > 0) throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
});
