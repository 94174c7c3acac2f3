import { Asset } from 'expo-asset';

import { openDatabase } from '../../src/db/database';
import { getDemoPhotoName } from './demoBooths';
import { insertSampleBooth } from './insertSampleBooth';
import { SCENARIOS } from './scenarios';

const DEMO_PHOTO_MODULES = [
  require('./photos/bunny-stand.jpg'),
  require('./photos/cat-sticker.jpg'),
  require('./photos/peach-sticker.jpg'),
  require('./photos/star-keyring.jpg'),
  require('./photos/garden-zine.jpg'),
  require('./photos/night-postcard.jpg'),
  require('./photos/frog-badge.jpg'),
  require('./photos/cloud-tote.jpg'),
];

/** Replaces every booth with those of `scenarioName`. App must be unmounted, because this opens its own connection. */
export async function loadScenario(services, scenarioName) {
  if (!Object.hasOwn(SCENARIOS, scenarioName)) {
    throw new RangeError(`scenarioName must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${scenarioName}`);
  }
  const language = services.languageCode === 'ko' ? 'ko' : 'en';
  const descriptions = SCENARIOS[scenarioName].describeBooths({ language, now: Date.now() });

  await writeDemoPhotos(services.photoStore);
  const database = await openDatabase(services);
  try {
    await database.runMutation(replaceBooths, { descriptions }, { isReadOnlyExempt: true });
  } finally {
    await database.closeConnection();
  }
}

async function replaceBooths(connection, { descriptions }) {
  await connection.executeScript('DELETE FROM booths; DELETE FROM plan_state;');
  for (const description of descriptions) await insertSampleBooth(connection, description);
}

function writeDemoPhotos(photoStore) {
  return Promise.all(
    DEMO_PHOTO_MODULES.map(async (photoModule, photoIndex) => {
      const response = await fetch(Asset.fromModule(photoModule).uri);
      await photoStore.writePhoto(getDemoPhotoName(photoIndex), new Uint8Array(await response.arrayBuffer()));
    }),
  );
}
