import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDatabase } from '../context/DatabaseContext';
import { getSalePage } from '../db/saleRecords';
import { reuseEqualValues } from '../utils/reuseEqualValues';

const PAGE_SIZE = 40;
const INITIAL_STATE = { data: undefined, error: null, nextPageError: null };

/**
 * Pages through a booth's sales. Returns the `{ data, error, reload }` of a query for `getSalePage`, whose `data.sales`
 * grows with each `loadNextPage()`, and `nextPageError`. The caller must remount when `boothId` or `day` changes.
 *
 * Each focus and commit reads as many sales as are loaded, so the list keeps its length and its scroll position.
 */
export function useSalePages(boothId, day) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const [state, setState] = useState(INITIAL_STATE);

  async function reload() {
    const limit = Math.max(PAGE_SIZE, state.data?.sales.length ?? 0);
    try {
      const data = await database.read(getSalePage, { boothId, day, limit });
      setState((current) => reuseEqualValues(current, { ...INITIAL_STATE, data }));
    } catch (error) {
      setState((current) => ({ ...current, error }));
    }
  }

  async function loadNextPage() {
    if (!state.data.hasMore) return;
    const cursor = state.data.sales.at(-1);
    try {
      const page = await database.read(getSalePage, { boothId, day, cursor, limit: PAGE_SIZE });
      setState((current) => appendPage(current, cursor, page));
    } catch (nextPageError) {
      setState((current) => ({ ...current, nextPageError }));
    }
  }

  const handleChange = useEffectEvent(reload);
  useEffect(() => {
    if (!isFocused) return undefined;
    handleChange();
    return database.subscribe(() => handleChange());
  }, [database, isFocused]);

  return { ...state, reload, loadNextPage };
}

function appendPage(state, cursor, page) {
  const { sales } = state.data;
  // A reload or a repeated request has moved the end of the list since `cursor` was taken.
  if (sales.at(-1)?.id !== cursor.id) return state;
  return { ...state, data: { sales: [...sales, ...page.sales], hasMore: page.hasMore }, nextPageError: null };
}
