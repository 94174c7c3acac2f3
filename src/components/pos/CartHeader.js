import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../constants/theme';
import { describeCartSize } from '../../utils/cartText';
import AppText from '../AppText';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';

/** The title of the cart's list. Without `summary` it has no size and no Clear. `children` are drawn at its end. */
export default function CartHeader({ summary, onClear, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={sharedStyles.fill}>
        <AppText role="heading" variant="title">
          {t('cart.title')}
        </AppText>
        {summary && (
          <AppText variant="small" color={palette.muted}>
            {describeCartSize(t, summary)}
          </AppText>
        )}
      </View>
      {summary && <PillChip icon="trash-outline" label={t('common.clear')} onPress={onClear} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.button },
});
