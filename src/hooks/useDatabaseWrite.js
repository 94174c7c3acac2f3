import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../context/DatabaseContext';
import { useToastActions } from '../context/ToastContext';
import { describeError } from '../utils/AppError';

/**
 * Returns a version of `database.runMutation` that reports a failure in a toast instead of rejecting.
 * It resolves with `{ isSaved: true, result }` or `{ isSaved: false, error }`.
 */
export function useDatabaseWrite() {
  const database = useDatabase();
  const { showToast } = useToastActions();
  const { t } = useTranslation();

  return useCallback(
    async (operation, params, options) => {
      try {
        return { isSaved: true, result: await database.runMutation(operation, params, options) };
      } catch (error) {
        showToast({ tone: 'error', title: t('common.nothingSaved'), message: describeError(t, error) });
        return { isSaved: false, error };
      }
    },
    [database, showToast, t],
  );
}
