import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import DiscardChangesSheet from '../components/DiscardChangesSheet';
import { useOpenOverlay } from '../context/OverlayContext';

/**
 * Asks before the screen is removed while `hasChanges`.
 * Returns `disableGuard()`, to call before navigating away after a save or a delete.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current || (await openOverlay(DiscardChangesSheet))) navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
