import { useState } from 'react';

import { listPickupScans } from '../db/pickupScans';
import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 30;
const DEFAULT_CRITERIA = { statusFilter: 'all', searchText: '', limit: PAGE_SIZE };

/**
 * Pages through a booth's pickups. `query` holds the result of `listPickupScans`.
 * A filter and a search replace each other, so a search covers every status, and each starts from the first page.
 */
export function usePickupList(boothId) {
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const query = useDatabaseQuery(listPickupScans, { boothId, ...criteria });

  function loadNextPage() {
    if (query.data.pickups.length === criteria.limit) setCriteria({ ...criteria, limit: criteria.limit + PAGE_SIZE });
  }

  return {
    query,
    statusFilter: criteria.statusFilter,
    searchText: criteria.searchText,
    setStatusFilter: (statusFilter) => setCriteria({ ...DEFAULT_CRITERIA, statusFilter }),
    setSearchText: (searchText) => setCriteria({ ...DEFAULT_CRITERIA, searchText }),
    loadNextPage,
  };
}
