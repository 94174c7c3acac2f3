import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { usePlan } from '../../context/PlanContext';
import { useToastActions } from '../../context/ToastContext';
import { getCacheExpiryTime } from '../../domain/plan';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import NoticeBanner from '../NoticeBanner';
import { sharedStyles } from '../sharedStyles';

const WARNING_STATUSES = ['cache_expiring', 'cache_expired'];

/**
 * Asks a subscriber to go online, from the last offline days onwards. Renders nothing otherwise.
 * It waits for a failed check, so that it does not flash when the app opens online after a week unused.
 */
export default function OfflinePlanBanner({ hasPagePadding = false }) {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const { showToast } = useToastActions();
  const { status, planState, hasCheckFailed, refreshPlan } = usePlan();

  const [retryCheck, isChecking] = useAsyncAction(async () => {
    const result = await refreshPlan();
    if (result.hasCheckFailed) {
      showToast({ tone: 'error', title: t('plan.networkNeeded'), message: t('errors.network') });
    }
  });

  if (!hasCheckFailed || !WARNING_STATUSES.includes(status)) return null;
  return (
    <View style={hasPagePadding && [sharedStyles.centeredColumn, styles.pagePadding]}>
      <NoticeBanner
        icon="cloud-offline"
        message={t(`plan.offline.${status}`, { deadline: formatDateAs('dateTime', getCacheExpiryTime(planState)) })}
        actionLabel={t(isChecking ? 'plan.checking' : 'common.retry')}
        onAction={retryCheck}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pagePadding: { paddingHorizontal: space.page, paddingBottom: space.sm },
});
