import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, flushUpdates, getButton, pressButton } from '../../test/support/interactions';
import { renderComponent } from '../../test/support/renderComponent';
import { useOpenOverlay } from '../context/OverlayContext';
import ActionButton from './ActionButton';
import BottomSheet from './BottomSheet';
import DiscardChangesSheet from './DiscardChangesSheet';

function OpenButton({ label, Sheet, sheetProps, onResult = () => {} }) {
  const openOverlay = useOpenOverlay();
  return <ActionButton label={label} onPress={() => openOverlay(Sheet, sheetProps).then(onResult)} />;
}

function NoteSheet({ canDismiss, onClose }) {
  return (
    <BottomSheet title="Note" canDismiss={canDismiss}>
      <ActionButton label="Save" onPress={() => onClose('saved')} />
      <OpenButton label="Open second" Sheet={DiscardChangesSheet} />
    </BottomSheet>
  );
}

function renderOpenButton(sheetProps) {
  const onResult = jest.fn();
  renderComponent(<OpenButton label="Open" Sheet={NoteSheet} sheetProps={sheetProps} onResult={onResult} />);
  return onResult;
}

async function openSheet(sheetProps) {
  const onResult = renderOpenButton(sheetProps);
  await pressButton('Open');
  return onResult;
}

async function dragSheet(endEvent) {
  const events = [{ state: State.ACTIVE }, { state: State.END, translationY: 0, velocityY: 0, ...endEvent }];
  await act(async () => fireGestureHandler(getByGestureTestId('sheet-drag'), events));
}

async function emitDeviceEvent(name, payload) {
  await act(async () => DeviceEventEmitter.emit(name, payload));
}

function listSheetTitles(options) {
  return screen.queryAllByRole('heading', options).map((heading) => heading.props.children);
}

test('resolves with the value given to onClose', async () => {
  const onResult = await openSheet();

  await pressButton('Save');

  expect(onResult.mock.calls).toEqual([['saved']]);
});

test('resolves with undefined after a tap on the backdrop', async () => {
  const onResult = await openSheet();

  await pressButton('Close');

  expect(onResult.mock.calls).toEqual([[undefined]]);
});

test('stays open when canDismiss resolves with false', async () => {
  await openSheet({ canDismiss: async () => false });

  await pressButton('Close');

  expect(listSheetTitles()).toEqual(['Note']);
});

test.each([
  ['closes after a long drag', { translationY: 81 }, []],
  ['closes after a fast drag', { translationY: 20, velocityY: 801 }, []],
  ['stays open after a short, slow drag', { translationY: 80, velocityY: 800 }, ['Note']],
  ['stays open when the system cancels a long drag', { translationY: 200, state: State.CANCELLED }, ['Note']],
])('%s', async (_title, endEvent, expectedTitles) => {
  await openSheet();

  await dragSheet(endEvent);

  expect(listSheetTitles()).toEqual(expectedTitles);
});

test("closes on the screen reader's escape gesture while the backdrop is focused", async () => {
  await openSheet();

  fireEvent(getButton('Close'), 'accessibilityEscape');
  await flushUpdates();

  expect(listSheetTitles()).toEqual([]);
});

test('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('opens once after a double tap', async () => {
  renderOpenButton();
  const button = getButton('Open');

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(listSheetTitles({ includeHiddenElements: true })).toEqual(['Note']);
});

test('unmounts after its exit animation', async () => {
  await openSheet();

  await pressButton('Save');
  await advanceTime(160);

  expect(listSheetTitles({ includeHiddenElements: true })).toEqual([]);
});

test('ends 12 points above a keyboard that was already open', async () => {
  renderOpenButton();
  const keyboardEvent = { endCoordinates: { screenY: 544, height: 300 } };
  await emitDeviceEvent('keyboardWillShow', keyboardEvent);
  await emitDeviceEvent('keyboardDidShow', keyboardEvent);

  await pressButton('Open');
  const area = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(area, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height: 844 } } });
  await flushUpdates();

  // The sheet's own padding is the bottom inset of 34.
  expect(area).toHaveStyle({ paddingBottom: 278 });
});

if (Platform.OS === 'android') {
  test("Android's Back closes only the topmost sheet", async () => {
    await openSheet();
    await pressButton('Open second');

    await emitDeviceEvent('hardwareBackPress');

    expect(listSheetTitles()).toEqual(['Note']);
  });
}
