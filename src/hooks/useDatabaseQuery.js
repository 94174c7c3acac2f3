import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';

import { useDatabase } from '../context/DatabaseContext';
import { reuseEqualValues } from '../utils/reuseEqualValues';

const INITIAL_STATE = { data: undefined, error: null };

/**
 * Reads `operation(connection, params)` and returns `{ data, error, reload }`.
 * `operation` must have a stable identity and `params` must be JSON.
 *
 * A commit reloads a focused screen or an overlay at once, and any other screen on its next focus.
 * `data` is undefined until the first result and keeps its previous value during a reload, also when `params` change.
 * Unchanged parts of it keep their identity, so memoized rows do not re-render.
 */
export function useDatabaseQuery(operation, params = {}) {
  const database = useDatabase();
  const navigation = useContext(NavigationContext);
  const [state, setState] = useState(INITIAL_STATE);
  const [reloadCount, setReloadCount] = useState(0);
  const serializedParams = JSON.stringify(params);

  useEffect(() => {
    let latestRequest = null;
    let isStale = false;

    async function loadData() {
      isStale = false;
      const request = database.runQuery(operation, JSON.parse(serializedParams));
      latestRequest = request;
      try {
        const data = await request;
        if (request === latestRequest) setState((previous) => reuseEqualValues(previous, { data, error: null }));
      } catch (error) {
        if (request === latestRequest) setState((previous) => ({ data: previous.data, error }));
      }
    }

    const removeCommitListener = database.addChangeListener(() => {
      if (!navigation || navigation.isFocused()) loadData();
      else isStale = true;
    });
    const removeFocusListener = navigation?.addListener('focus', () => {
      if (isStale) loadData();
    });
    loadData();

    return () => {
      latestRequest = null;
      removeCommitListener();
      removeFocusListener?.();
    };
  }, [database, navigation, operation, serializedParams, reloadCount]);

  const reload = useCallback(() => setReloadCount((count) => count + 1), []);
  return { ...state, reload };
}
