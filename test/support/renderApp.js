import { render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import App from '../../App';
import { createFakePlanService } from '../../dev/fakePlanService';
import { flushUpdates, openTab, pressButton } from './interactions';
import { openTestDatabase, seedBooth, seedPaidPlan } from './testDatabase';
import { createTestServices } from './testServices';

setUpTests();
// Reanimated observes a scroll offset through a native view tag, which the preset's ScrollView mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;

const PHONE_VIEWPORT = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_VIEWPORT = { width: 820, height: 1180, scale: 2, fontScale: 1 };

/**
 * Renders the whole app on real SQLite, after seeding `booths` (see `insertSampleBooth`).
 * `services` overrides single services. Resolves with `{ services, database, booths }`, where `database` is a second
 * queue on the same data: use it for assertions, since its writes do not notify the app.
 */
export async function renderApp({ booths = [], isPaid = false, services: overrides, viewport = PHONE_VIEWPORT } = {}) {
  const services = createTestServices({ plan: createFakePlanService({ isPaid }), ...overrides });
  const database = await openTestDatabase(services.databaseFile);
  if (isPaid) await seedPaidPlan(database);
  const seededBooths = await Promise.all(booths.map((description) => seedBooth(database, description)));

  await launchApp(services, viewport);
  return { services, database, booths: seededBooths };
}

/** Renders the app with one active booth open on `tab`. The result also has the fields of the seeded booth. */
export async function renderBoothHub(description = {}, { tab = 'POS', ...options } = {}) {
  const booth = { name: 'Moonlight Cats', ...description };
  const app = await renderApp({ booths: [booth], ...options });
  await pressButton(booth.name);
  if (tab !== 'POS') await openTab(tab);
  return { ...app, ...app.booths[0] };
}

export async function launchApp(services, viewport = PHONE_VIEWPORT) {
  Dimensions.set({ window: viewport, screen: viewport });
  render(<App services={services} />);
  await flushUpdates();
}

/** Unmounts the app and launches it again on the same stored data. */
export async function restartApp(services) {
  screen.unmount();
  await flushUpdates();
  await launchApp(services);
}
