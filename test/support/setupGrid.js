import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, getButton } from './interactions';

// The empty cart bar is the only other control named by a text and an amount.
const TILE_NAME = /^(?!Tap an item)([^,]+), ₩[\d,]+/;

/** Lists the names on the visible tiles of Setup or POS, in grid order. */
export function listTileNames() {
  return screen.queryAllByLabelText(TILE_NAME).map((tile) => tile.props.accessibilityLabel.match(TILE_NAME)[1]);
}

/** Reports a finished drag between two indexes of the current page, as Sortable.Grid does. */
export async function dropTile(fromIndex, toIndex) {
  const { data, onDragEnd } = screen.UNSAFE_getByProps({ showDropIndicator: true }).props;
  const reorderedData = data.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, data[fromIndex]);
  await act(() => onDragEnd({ data: reorderedData, fromIndex, toIndex }));
  await flushUpdates();
}

export async function performTileAction(name, actionName) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushUpdates();
}
