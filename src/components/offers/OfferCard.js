import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { findOfferProblem } from '../../domain/offerSavings';
import { listOfferTerms } from '../../utils/offerText';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Divider from '../Divider';
import IconCircle from '../IconCircle';
import NoticeBanner from '../NoticeBanner';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';
import SurfaceCard from '../SurfaceCard';
import { OFFER_KIND_APPEARANCE } from './OfferKindSummary';
import OfferProductSummary from './OfferProductSummary';

export default function OfferCard({ offer, products, onPress }) {
  const { t } = useTranslation();
  const problem = findOfferProblem(offer, products);

  return (
    <PressableArea onPress={onPress}>
      <SurfaceCard style={styles.card}>
        <View style={styles.header}>
          <IconCircle {...OFFER_KIND_APPEARANCE[offer.kind]} />
          <View style={sharedStyles.fill}>
            <AppText variant="label" color={palette.secondary}>
              {offer.name || t(`offers.kinds.${offer.kind}.title`)}
            </AppText>
            {listOfferTerms(t, offer).map((terms) => (
              <AppText key={terms} variant="title">
                {terms}
              </AppText>
            ))}
          </View>
          <AppIcon name="chevron-forward" size={18} color={palette.muted} />
        </View>
        {products.length > 0 && (
          <>
            <Divider />
            <OfferProductSummary products={products} />
          </>
        )}
        {problem && <NoticeBanner message={t(`offers.problems.${problem}`)} />}
      </SurfaceCard>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
