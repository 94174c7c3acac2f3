import { openTab, pressButton } from './interactions';
import { renderApp, renderBoothHub } from './renderApp';

/** Renders one booth open on the Settlement segment of Stats. See `renderBoothHub` for the result. */
export async function renderSettlement(description) {
  const app = await renderBoothHub(description, { tab: 'Stats' });
  await pressButton('Settlement');
  return app;
}

/** Renders the Settlement segment of an archived, and therefore read-only, booth. */
export async function renderReadOnlySettlement(description) {
  await renderApp({ booths: [{ ...description, name: 'Paper Garden', archived: true }] });
  await pressButton('Archived');
  await pressButton('Paper Garden');
  await openTab('Stats');
  await pressButton('Settlement');
}
