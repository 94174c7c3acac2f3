import { useCallback } from 'react';

import { useDatabase } from '../context/DatabaseContext';
import { useServices } from '../context/ServicesContext';
import { listUnreferencedPhotoNames } from '../db/photoReferences';

/**
 * Returns `deleteUnreferencedPhotos(photoNames)`, to call after a commit that dropped references to those names.
 * Null names are ignored. A failure only leaves a file behind, so it is logged and never rejects.
 */
export function usePhotoCleanup() {
  const database = useDatabase();
  const { photoStore } = useServices();

  return useCallback(
    async (photoNames) => {
      try {
        const unreferencedNames = await database.runQuery(listUnreferencedPhotoNames, { photoNames });
        await Promise.all(unreferencedNames.map((photoName) => photoStore.deletePhoto(photoName)));
      } catch (error) {
        console.warn('Deleting unreferenced photos failed', error);
      }
    },
    [database, photoStore],
  );
}
