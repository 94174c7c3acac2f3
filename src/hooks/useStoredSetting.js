import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/** Returns `[value, setValue]` for the setting `key`. `value` is undefined until it is read, and null when unset. */
export function useStoredSetting(key) {
  const { settings } = useServices();
  const [valuesByKey, setValuesByKey] = useState({});

  useEffect(() => {
    // A value that was set during the read is newer than the stored one.
    settings.getValue(key).then((value) => setValuesByKey((current) => ({ [key]: value, ...current })));
  }, [settings, key]);

  const setValue = useCallback(
    (value) => {
      setValuesByKey((current) => ({ ...current, [key]: value }));
      settings.setValue(key, value);
    },
    [settings, key],
  );

  return [valuesByKey[key], setValue];
}
