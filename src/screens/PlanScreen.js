import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ListRow from '../components/ListRow';
import NoticeBanner from '../components/NoticeBanner';
import OfflinePlanBanner from '../components/plan/OfflinePlanBanner';
import PlanComparisonCard from '../components/plan/PlanComparisonCard';
import PlanFooter from '../components/plan/PlanFooter';
import PlanSummary from '../components/plan/PlanSummary';
import RenewalTerms from '../components/plan/RenewalTerms';
import ScreenLayout from '../components/ScreenLayout';
import ScrollPage from '../components/ScrollPage';
import SurfaceCard from '../components/SurfaceCard';
import { FREE_EXPORT_SALE_COUNT } from '../constants/limits';
import { space } from '../constants/theme';
import { usePlan } from '../context/PlanContext';
import { usePlanActions } from '../hooks/usePlanActions';

export default function PlanScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isPaid, status } = usePlan();
  const actions = usePlanActions();
  const reason = route.params?.reason;

  return (
    <ScreenLayout isModal title={t('plan.title')} footer={<PlanFooter actions={actions} onDone={navigation.goBack} />}>
      <ScrollPage contentStyle={styles.content}>
        <OfflinePlanBanner />
        {reason && !isPaid && (
          <NoticeBanner
            icon="lock-closed"
            message={t(`plan.reasons.${reason}`, { saleCount: FREE_EXPORT_SALE_COUNT })}
          />
        )}
        <PlanSummary />
        <PlanComparisonCard />
        {status !== 'free' && (
          <SurfaceCard isList>
            <ListRow
              role="link"
              icon="card-outline"
              label={t('plan.manage')}
              description={t('plan.manageHint')}
              onPress={actions.openSubscriptionPage}
            />
          </SurfaceCard>
        )}
        <RenewalTerms />
      </ScrollPage>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xs },
});
