import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import { sharedStyles } from '../sharedStyles';

export const OFFER_KIND_APPEARANCE = {
  multi_buy: { icon: 'layers', tone: 'rose' },
  bundle: { icon: 'gift', tone: 'violet' },
};
export const OFFER_KINDS = Object.keys(OFFER_KIND_APPEARANCE);

/** The icon, name and an example of an offer `kind`. `children` are drawn at its end. */
export default function OfferKindSummary({ kind, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconCircle {...OFFER_KIND_APPEARANCE[kind]} />
      <View style={sharedStyles.fill}>
        <AppText weight="semibold">{t(`offers.kinds.${kind}.title`)}</AppText>
        <AppText variant="small" color={palette.secondary}>
          {t(`offers.kinds.${kind}.example`)}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
