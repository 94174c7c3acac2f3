import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActiveBoothList from '../components/booths/ActiveBoothList';
import BoothListHeader from '../components/booths/BoothListHeader';
import EmptyBoothList from '../components/booths/EmptyBoothList';
import LoadingState from '../components/LoadingState';
import OfflinePlanBanner from '../components/plan/OfflinePlanBanner';
import QueryContent from '../components/QueryContent';
import { sharedStyles } from '../components/sharedStyles';
import { getBoothOverview } from '../db/boothSummaries';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { useFormRecovery } from '../hooks/useFormRecovery';
import { useStoredSetting } from '../hooks/useStoredSetting';
import { useToday } from '../hooks/useToday';

export default function BoothListScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const today = useToday();
  const overviewQuery = useDatabaseQuery(getBoothOverview, { archived: false, day: today });
  const [lastBoothId, setLastBoothId] = useStoredSetting('lastBoothId');
  useFormRecovery();

  function openBooth(booth) {
    // The opened booth moves to the top, so the second tap of a double tap reaches another card.
    if (!navigation.isFocused()) return;
    setLastBoothId(booth.id);
    navigation.navigate('BoothHub', { boothId: booth.id });
  }

  function renderOverview(overview) {
    if (overview.booths.length === 0) return <EmptyBoothList archivedCount={overview.archivedCount} />;
    // Waiting for the setting keeps the cards from being reordered under the user's finger.
    if (lastBoothId === undefined) return <LoadingState />;
    return <ActiveBoothList overview={overview} firstBoothId={lastBoothId} onOpenBooth={openBooth} />;
  }

  return (
    <View style={[sharedStyles.fill, { paddingTop: insets.top }]}>
      <BoothListHeader />
      <OfflinePlanBanner hasPagePadding />
      <QueryContent query={overviewQuery}>{renderOverview}</QueryContent>
    </View>
  );
}
