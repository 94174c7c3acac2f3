import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { usePlan } from '../../context/PlanContext';
import { useViewport } from '../../context/ViewportContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import StallIllustration from '../StallIllustration';

// On a shorter screen the picture would push the comparison out of view.
const MIN_ILLUSTRATED_HEIGHT = 700;

export default function PlanSummary() {
  const { t } = useTranslation();
  const { height, isTablet } = useViewport();
  const { isPaid } = usePlan();
  const statusDetail = useStatusDetail();

  return (
    <View style={styles.summary}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <StallIllustration size={isTablet ? 200 : 120} />}
      <AppText role="heading" variant="figure" isCentered>
        {t('plan.productName')}
      </AppText>
      {isPaid ? (
        <View style={styles.paidStatus}>
          <AppIcon name="checkmark-circle" size={18} color={palette.success} />
          <AppText variant="label" color={palette.success}>
            {t('plan.currentPro')}
          </AppText>
        </View>
      ) : (
        <AppText variant="small" color={palette.muted}>
          {t('plan.currentFree')}
        </AppText>
      )}
      {statusDetail && (
        <AppText variant="small" color={palette.secondary} isCentered>
          {statusDetail}
        </AppText>
      )}
    </View>
  );
}

function useStatusDetail() {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const { isPaid, status, planState } = usePlan();

  if (status === 'lapsed') return t('plan.lapsed');
  const hasEndDate = isPaid && planState.expiresAt !== null && planState.expiresAt > planState.checkedAt;
  return hasEndDate ? t('plan.paidThrough', { date: formatDateAs('fullDate', planState.expiresAt) }) : null;
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.xs, paddingVertical: space.xs },
  paidStatus: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
