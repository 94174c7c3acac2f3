import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '../../constants/theme';
import ActionButton from '../ActionButton';
import { sharedStyles } from '../sharedStyles';
import ArchivedBoothsRow from './ArchivedBoothsRow';
import BoothCardList from './BoothCardList';

/** The cards of the active booths under a floating Create button. */
export default function ActiveBoothList({ overview, firstBoothId, onOpenBooth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttonOffset = useSafeAreaInsets().bottom + space.page;

  function handleCreate() {
    if (overview.canActivate) navigation.navigate('BoothEditor');
    else navigation.navigate('Plan', { reason: 'booth_limit' });
  }

  return (
    <View style={sharedStyles.fill}>
      <BoothCardList
        overview={overview}
        firstBoothId={firstBoothId}
        footer={<ArchivedBoothsRow archivedCount={overview.archivedCount} />}
        contentStyle={{ paddingBottom: buttonOffset + sizes.button + space.page }}
        onOpenBooth={onOpenBooth}
      />
      <View style={[sharedStyles.centeredColumn, styles.buttonPositioner, { bottom: buttonOffset }]}>
        <ActionButton icon="add" label={t('booths.create')} onPress={handleCreate} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttonPositioner: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: space.page,
    pointerEvents: 'box-none',
  },
});
