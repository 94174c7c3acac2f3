import { EventEmitter } from 'node:events';

import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Fragment } from 'react';

import { flushUpdates } from '../../test/support/interactions';
import { seedBooth } from '../../test/support/testDatabase';
import { createTestServices } from '../../test/support/testServices';
import { DatabaseProvider, useDatabase } from '../context/DatabaseContext';
import { ServicesProvider } from '../context/ServicesContext';
import { useDatabaseQuery } from './useDatabaseQuery';

const QUERY_PATTERN = /SELECT name FROM booths/;

function listBoothNames(connection, { prefix }) {
  return connection.getAll('SELECT name FROM booths WHERE name LIKE ? ORDER BY name', [`${prefix}%`]);
}

function createNavigation() {
  const emitter = new EventEmitter();
  let isFocused = true;
  return {
    isFocused: () => isFocused,
    addListener(name, listener) {
      emitter.on(name, listener);
      return () => emitter.off(name, listener);
    },
    setFocused(value) {
      isFocused = value;
      emitter.emit(value ? 'focus' : 'blur');
    },
  };
}

async function renderQuery({ navigation } = {}) {
  const services = createTestServices();
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <DatabaseProvider LoadingComponent={Fragment}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </DatabaseProvider>
    </ServicesProvider>
  );
  const { result, rerender } = renderHook(
    (params) => ({ database: useDatabase(), ...useDatabaseQuery(listBoothNames, params) }),
    { wrapper, initialProps: { prefix: '' } },
  );
  await flushUpdates();

  async function insertBooth(name) {
    await act(() => seedBooth(result.current.database, { name }));
    await flushUpdates();
  }

  async function changeParams(params) {
    rerender(params);
    await flushUpdates();
  }

  return { result, insertBooth, changeParams, databaseFile: services.databaseFile };
}

test.each([
  ['a focused screen', createNavigation()],
  ['an overlay', undefined],
])('reloads %s after a commit', async (_title, navigation) => {
  const { result, insertBooth } = await renderQuery({ navigation });

  await insertBooth('Cats');

  expect(result.current.data).toEqual([{ name: 'Cats' }]);
});

test('defers the reload of an unfocused screen until its next focus', async () => {
  const navigation = createNavigation();
  const { result, insertBooth } = await renderQuery({ navigation });
  navigation.setFocused(false);

  await insertBooth('Cats');
  expect(result.current.data).toEqual([]);

  navigation.setFocused(true);
  await flushUpdates();
  expect(result.current.data).toEqual([{ name: 'Cats' }]);
});

test('reloads when params change', async () => {
  const { result, insertBooth, changeParams } = await renderQuery();
  await insertBooth('Cats');
  await insertBooth('Dogs');

  await changeParams({ prefix: 'D' });

  expect(result.current.data).toEqual([{ name: 'Dogs' }]);
});

test('ignores the failure of a request that a newer one has replaced', async () => {
  const { result, changeParams, databaseFile } = await renderQuery();
  let rejectFirstRequest;
  databaseFile.interceptStatement(
    QUERY_PATTERN,
    () => new Promise((_resolve, reject) => (rejectFirstRequest = reject)),
  );
  await changeParams({ prefix: 'C' });
  databaseFile.interceptStatement(QUERY_PATTERN, () => new Promise(() => {}));
  await changeParams({ prefix: 'D' });

  rejectFirstRequest(new Error('disk I/O error'));
  await flushUpdates();

  expect(result.current.error).toBeNull();
});

test('keeps the identity of an unchanged row', async () => {
  const { result, insertBooth } = await renderQuery();
  await insertBooth('Cats');
  const [firstRow] = result.current.data;

  await insertBooth('Dogs');

  expect(result.current.data[0]).toBe(firstRow);
});

test('keeps the previous data beside the error of a failed reload', async () => {
  const { result, insertBooth, databaseFile } = await renderQuery();
  await insertBooth('Cats');
  databaseFile.failStatement(QUERY_PATTERN, 'disk I/O error');

  await insertBooth('Dogs');

  expect(result.current).toMatchObject({ data: [{ name: 'Cats' }], error: { message: 'disk I/O error' } });
});

test('clears the error after a successful reload', async () => {
  const { result, insertBooth, databaseFile } = await renderQuery();
  databaseFile.failStatement(QUERY_PATTERN);
  await insertBooth('Cats');

  act(() => result.current.reload());
  await flushUpdates();

  expect(result.current).toMatchObject({ data: [{ name: 'Cats' }], error: null });
});
