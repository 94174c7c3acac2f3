import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import PickupList from '../../src/components/pickups/PickupList';
import { advanceTime, fillField, flushUpdates, getButton, openTab, pressButton } from '../support/interactions';
import { renderApp, renderBoothHub } from '../support/renderApp';
import { listRows } from '../support/testDatabase';

const PICKUPS = [
  { rawCode: 'ORDER-1', scannedAt: Date.parse('2027-01-16T16:05:00+09:00'), status: 'handed' },
  { rawCode: 'ORDER-2', scannedAt: Date.parse('2027-01-17T14:12:00+09:00'), note: 'Blue bag' },
  { rawCode: 'ORDER-3', scannedAt: Date.parse('2027-01-17T14:40:00+09:00') },
];

function renderPickups(pickups = PICKUPS) {
  return renderBoothHub({ pickups }, { tab: 'Pickups' });
}

function listRowLabels() {
  return screen
    .queryAllByRole('button', { name: /, (Pending|Handed over), / })
    .map((row) => row.props.accessibilityLabel);
}

test('invites the first photo when there are no pickups', async () => {
  await renderPickups([]);

  expect(screen.getByText('No pickups yet')).toBeOnTheScreen();
  expect(getButton('Photograph QR')).toBeEnabled();
});

test('lists each code with its status, time and note, newest first', async () => {
  await renderPickups();

  expect(listRowLabels()).toEqual([
    'ORDER-3, Pending, 2:40 PM',
    'ORDER-2, Pending, 2:12 PM · Blue bag',
    'ORDER-1, Handed over, 4:05 PM, Jan 16',
  ]);
});

test('shows the hand-over time of a handed pickup', async () => {
  await renderPickups([{ ...PICKUPS[0], handedAt: Date.parse('2027-01-17T13:58:00+09:00') }]);

  expect(listRowLabels()).toEqual(['ORDER-1, Handed over, 1:58 PM']);
});

test('shortens a long code at its start', async () => {
  await renderPickups([{ rawCode: 'https://forms.example.com/pickup/A7K2-0419' }]);

  expect(screen.getByText('…/pickup/A7K2-0419')).toBeOnTheScreen();
});

describe('handing over', () => {
  test('a tap on a pending row records the time', async () => {
    const { database } = await renderPickups([PICKUPS[1]]);

    await pressButton('ORDER-2');

    expect(await listRows(database, 'pickup_scans')).toMatchObject([
      { status: 'handed', handedAt: Date.parse('2027-01-17T14:41:00+09:00'), note: 'Blue bag' },
    ]);
  });

  test('Undo makes the pickup pending again', async () => {
    const { database, pickups } = await renderPickups();
    await pressButton('ORDER-2');

    await pressButton('Undo');

    expect(await listRows(database, 'pickup_scans')).toEqual(pickups);
  });

  test('Undo cannot change the status behind open details', async () => {
    await renderPickups();
    await pressButton('ORDER-2');

    await pressButton('Details of ORDER-2');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('updates the counts of the filters', async () => {
    await renderPickups();

    await pressButton('ORDER-2');

    const filterLabels = screen.getAllByRole('radio').map((chip) => chip.props.accessibilityLabel);
    expect(filterLabels).toEqual(['All 3', 'Pending 1', 'Handed over 2']);
  });

  test('a double tap in the Pending filter hands over one pickup', async () => {
    await renderPickups();
    await pressButton('Pending 2');

    await pressButton('ORDER-3');
    await advanceTime(150);
    await pressButton('ORDER-2');

    expect(listRowLabels()).toEqual(['ORDER-2, Pending, 2:12 PM · Blue bag']);
  });

  test('separate taps empty the Pending filter', async () => {
    await renderPickups();
    await pressButton('Pending 2');

    await pressButton('ORDER-3');
    await advanceTime(400);
    await pressButton('ORDER-2');

    expect(screen.getByText('Nothing pending')).toBeOnTheScreen();
  });
});

describe('searching', () => {
  async function searchPickups(text) {
    await pressButton('Search codes and notes');
    await fillField('Search codes and notes', text);
  }

  test('covers every status, whichever filter was chosen', async () => {
    await renderPickups();
    await pressButton('Handed over 1');

    await searchPickups('blue');

    expect(listRowLabels()).toEqual(['ORDER-2, Pending, 2:12 PM · Blue bag']);
  });

  test('says when nothing matches', async () => {
    await renderPickups();

    await searchPickups('%');

    expect(screen.getByText('No matching pickups')).toBeOnTheScreen();
  });

  test('closing the search lists every pickup again', async () => {
    await renderPickups();
    await searchPickups('blue');

    await pressButton('Close search');

    expect(listRowLabels()).toHaveLength(3);
  });
});

describe('with 1,000 pickups', () => {
  const pickups = Array.from({ length: 1_000 }, (_element, index) => ({ rawCode: `ORDER-${index}` }));
  const getList = () => screen.UNSAFE_getByType(PickupList).findByType(FlatList);

  test('opening loads one page', async () => {
    await renderPickups(pickups);

    expect(getButton('All 1,000')).toBeOnTheScreen();
    expect(getList().props.data).toHaveLength(30);
  });

  test('the end of the list loads the next page', async () => {
    await renderPickups(pickups);

    fireEvent(getList(), 'endReached');
    await flushUpdates();

    expect(getList().props.data).toHaveLength(60);
  });
});

describe('in a read-only booth', () => {
  beforeEach(async () => {
    await renderApp({ booths: [{ name: 'Older booth', createdAt: 1, pickups: PICKUPS }, { name: 'Newer booth' }] });
    await pressButton('Older booth');
    await openTab('Pickups');
  });

  test('there is no Photograph QR button', () => {
    expect(listRowLabels()).toHaveLength(3);
    expect(screen.queryByText('Photograph QR')).toBeNull();
  });

  test('a tap on a pending row opens details that cannot be changed', async () => {
    await pressButton('ORDER-2');

    expect(screen.getByText('Blue bag')).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual(['Close', 'Done']);
  });
});
