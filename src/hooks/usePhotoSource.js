import { useCallback, useMemo, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns the `source` and `onError` props of an Image. `source` is null without a photo or when its file is missing. */
export function usePhotoSource(photoName) {
  const { photoStore } = useServices();
  const [failedPhotoName, setFailedPhotoName] = useState(null);
  const source = useMemo(
    () => (photoName && photoName !== failedPhotoName ? { uri: photoStore.getUri(photoName) } : null),
    [photoStore, photoName, failedPhotoName],
  );
  const onError = useCallback(() => setFailedPhotoName(photoName), [photoName]);
  return { source, onError };
}
