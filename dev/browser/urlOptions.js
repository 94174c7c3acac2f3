/**
 * Reads `?scenario=demo&language=ko&plan=paid&planError=network&planLatency=1000`.
 * Without a scenario, `databaseError=database_damaged` (or `database_too_new`, `storage_full`) fails the first open.
 * `plan` is 'free', 'paid', or 'pending' for a store that leaves purchases unconfirmed.
 * The query string is then removed, so that a reload keeps the data instead of loading the scenario again.
 */
export function consumeUrlOptions() {
  const query = new URLSearchParams(window.location.search);
  window.history.replaceState(null, '', window.location.pathname);

  const optionOverrides = {};
  if (query.has('language')) optionOverrides.languageCode = query.get('language');
  if (query.has('plan')) {
    optionOverrides.isPaid = query.get('plan') === 'paid';
    optionOverrides.isPurchasePending = query.get('plan') === 'pending';
  }
  if (query.has('planError')) optionOverrides.forcedError = query.get('planError') || null;
  if (query.has('planLatency')) optionOverrides.latencyMs = Number(query.get('planLatency'));
  return { optionOverrides, initialScenario: query.get('scenario'), databaseErrorCode: query.get('databaseError') };
}
