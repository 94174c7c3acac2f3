import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';
import { sharedStyles } from '../sharedStyles';
import ArchivedBoothsRow from './ArchivedBoothsRow';

/** The home screen without an active booth, on a fresh install or between events. */
export default function EmptyBoothList({ archivedCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFreshInstall = archivedCount === 0;

  return (
    <View style={[sharedStyles.fill, { paddingBottom: insets.bottom }]}>
      <EmptyState
        title={t(isFreshInstall ? 'booths.emptyTitle' : 'booths.allArchivedTitle')}
        message={t(isFreshInstall ? 'booths.emptyMessage' : 'booths.allArchivedMessage')}
      >
        <ActionButton icon="add" label={t('booths.create')} onPress={() => navigation.navigate('BoothEditor')} />
        {isFreshInstall && (
          <ActionButton
            variant="text"
            label={t('booths.restoreBackup')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
        )}
      </EmptyState>
      <View style={sharedStyles.pageContent}>
        <ArchivedBoothsRow archivedCount={archivedCount} />
      </View>
    </View>
  );
}
