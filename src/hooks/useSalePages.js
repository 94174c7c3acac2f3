import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDatabase } from '../context/DatabaseContext';
import { getSalePage } from '../db/saleRecords';
import { reuseEqualValues } from '../utils/reuseEqualValues';

const PAGE_SIZE = 40;
const INITIAL_STATE = { data: undefined, error: null, nextPageError: null, requestedCount: PAGE_SIZE };

/**
 * Pages through a booth's sales. Returns the `{ data, error, reload }` of a query for `getSalePage`, whose `data.sales`
 * grows with each `loadNextPage()`, and `nextPageError`. The caller must remount when `boothId` or `day` changes.
 *
 * Each focus and commit reads all requested sales again, so the list keeps its length and its scroll position.
 */
export function useSalePages(boothId, day) {
  const database = useDatabase();
  const isFocused = useIsFocused();
  const [{ data, error, nextPageError, requestedCount }, setState] = useState(INITIAL_STATE);
  const pendingCursor = data?.hasMore && data.sales.length < requestedCount ? data.sales.at(-1) : null;

  function reloadSales() {
    database.runQuery(getSalePage, { boothId, day, limit: requestedCount }).then(
      (page) => setState((state) => reuseEqualValues(state, { ...state, data: page, error: null })),
      (readError) => setState((state) => ({ ...state, error: readError })),
    );
  }

  function loadNextPage() {
    if (!data.hasMore) return;
    setState((state) => ({ ...state, requestedCount: data.sales.length + PAGE_SIZE, nextPageError: null }));
  }

  const handleChange = useEffectEvent(reloadSales);
  useEffect(() => {
    if (!isFocused) return undefined;
    handleChange();
    return database.addChangeListener(() => handleChange());
  }, [database, isFocused]);

  useEffect(() => {
    if (pendingCursor === null) return;
    database.runQuery(getSalePage, { boothId, day, cursor: pendingCursor, limit: PAGE_SIZE }).then(
      (page) => setState((state) => appendPage(state, pendingCursor, page)),
      (readError) =>
        setState((state) => ({ ...state, requestedCount: state.data.sales.length, nextPageError: readError })),
    );
  }, [database, boothId, day, pendingCursor]);

  return { data, error, reload: reloadSales, loadNextPage, nextPageError };
}

function appendPage(state, cursor, page) {
  const { sales } = state.data;
  // A reload has moved the end of the list since `cursor` was taken.
  if (sales.at(-1).id !== cursor.id) return state;
  return { ...state, data: { sales: [...sales, ...page.sales], hasMore: page.hasMore } };
}
