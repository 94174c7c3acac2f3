import { useNavigation } from '@react-navigation/native';

import { useToastActions } from '../context/ToastContext';
import { useDatabaseWrite } from './useDatabaseWrite';

/** Like `useDatabaseWrite`, but a write that the plan's booth limit rejects opens Plan instead of showing an error. */
export function usePlanGatedWrite() {
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { hideToast } = useToastActions();

  return async function writeWithinPlan(operation, params, options) {
    const outcome = await writeDatabase(operation, params, options);
    if (outcome.error?.code === 'booth_limit') {
      hideToast();
      navigation.navigate('Plan', { reason: 'booth_limit' });
    }
    return outcome;
  };
}
