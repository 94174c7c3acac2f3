import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, TextInput } from 'react-native';

import FormScrollView from './FormScrollView';

function buildElement(rect) {
  return { getBoundingClientRect: () => rect };
}

// The viewport spans 100 to 400 in the window and is scrolled by 50. Returns the `scrollTo` mock.
function showKeyboard({ inputBottom, containsInput = true }) {
  const ref = createRef();
  render(<FormScrollView ref={ref} />);
  Object.assign(ref.current, {
    getNativeScrollRef: () => buildElement({ top: 100, bottom: 400 }),
    getInnerViewRef: () => ({ ...buildElement({ top: 50 }), contains: () => containsInput }),
    scrollTo: jest.fn(),
  });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(buildElement({ bottom: inputBottom }));

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return ref.current.scrollTo;
}

test('scrolls a covered input and its error line above the keyboard', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 182 });
});

test('does not scroll when the focused input is visible', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

test('does not scroll for an input in another view', () => {
  expect(showKeyboard({ inputBottom: 500, containsInput: false })).not.toHaveBeenCalled();
});
