import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

// Android may destroy the activity while a system picker is open, which restarts the app at its first screen.
const FORM_SNAPSHOT_KEY = 'formSnapshot';

/** Returns `runWithSnapshot(task)`, which keeps the open routes and the values of `form` stored until `task` settles. */
export function useFormSnapshot(form) {
  const navigation = useNavigation();
  const { settings } = useServices();

  return async function runWithSnapshot(task) {
    const { routes } = navigation.getState();
    const { name, params } = routes.at(-1);
    const formRoute = { name, params: { ...params, recoveredValues: form.getValues() } };
    await settings.setValue(FORM_SNAPSHOT_KEY, [...routes.slice(0, -1), formRoute]);
    try {
      return await task();
    } finally {
      await settings.setValue(FORM_SNAPSHOT_KEY, null);
    }
  };
}

/** At launch, reopens the form of an unfinished `runWithSnapshot` once, with the route param `recoveredValues`. */
export function useFormRecovery() {
  const navigation = useNavigation();
  const { settings } = useServices();

  useEffect(() => {
    settings.getValue(FORM_SNAPSHOT_KEY).then((routes) => {
      if (!routes) return;
      settings.setValue(FORM_SNAPSHOT_KEY, null);
      navigation.reset({ routes });
    });
  }, [navigation, settings]);
}
