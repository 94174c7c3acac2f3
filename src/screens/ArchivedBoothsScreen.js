import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../components/ActionButton';
import AppText from '../components/AppText';
import BoothCardList from '../components/booths/BoothCardList';
import EmptyState from '../components/EmptyState';
import QueryContent from '../components/QueryContent';
import ScreenLayout from '../components/ScreenLayout';
import { palette, space } from '../constants/theme';
import { getBoothOverview } from '../db/boothSummaries';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function ArchivedBoothsScreen({ navigation }) {
  const { t } = useTranslation();
  const overviewQuery = useDatabaseQuery(getBoothOverview, { archived: true, day: null });

  function renderOverview(overview) {
    if (overview.booths.length === 0) {
      return (
        <EmptyState icon="archive-outline" title={t('archivedBooths.emptyTitle')} message={t('archivedBooths.hint')}>
          <ActionButton label={t('archivedBooths.viewActive')} onPress={navigation.goBack} />
        </EmptyState>
      );
    }
    return (
      <BoothCardList
        overview={overview}
        header={
          <AppText variant="small" color={palette.muted} style={styles.hint}>
            {t('archivedBooths.hint')}
          </AppText>
        }
        onOpenBooth={(booth) => navigation.navigate('BoothHub', { boothId: booth.id })}
      />
    );
  }

  return (
    <ScreenLayout title={t('archivedBooths.title')}>
      <QueryContent query={overviewQuery}>{renderOverview}</QueryContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: space.xs, marginBottom: space.md, marginHorizontal: space.xs },
});
