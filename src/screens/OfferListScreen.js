import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import ActionButton from '../components/ActionButton';
import AppText from '../components/AppText';
import EmptyOfferList from '../components/offers/EmptyOfferList';
import OfferCard from '../components/offers/OfferCard';
import QueryContent from '../components/QueryContent';
import ReadOnlyBanner from '../components/ReadOnlyBanner';
import ScreenLayout from '../components/ScreenLayout';
import { sharedStyles } from '../components/sharedStyles';
import { palette } from '../constants/theme';
import { getOfferCatalog } from '../db/offers';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';
import { groupBy } from '../utils/collections';

export default function OfferListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { boothId } = route.params;
  const catalogQuery = useDatabaseQuery(getOfferCatalog, { boothId });
  const { booth, products } = catalogQuery.data ?? {};
  const openEditor = (offerId) => navigation.navigate('OfferEditor', { boothId, offerId });

  function renderFooter() {
    if (!booth || booth.readOnlyReason) return null;
    if (products.length > 0) return <ActionButton icon="add" label={t('offers.add')} onPress={openEditor} />;
    return (
      <ActionButton
        icon="add"
        label={t('offers.addProductFirst')}
        onPress={() => navigation.navigate('ProductEditor', { boothId })}
      />
    );
  }

  return (
    <ScreenLayout title={t('offers.title')} subtitle={booth?.name} footer={renderFooter()}>
      {booth && <ReadOnlyBanner booth={booth} style={styles.banner} />}
      <QueryContent query={catalogQuery}>
        {({ offers }) =>
          offers.length === 0 ? (
            <EmptyOfferList />
          ) : (
            <OfferCardList offers={offers} products={products} onOpen={openEditor} />
          )
        }
      </QueryContent>
    </ScreenLayout>
  );
}

function OfferCardList({ offers, products, onOpen }) {
  const { t } = useTranslation();
  const productsByOfferId = groupBy(products, (product) => product.offerId);

  return (
    <FlatList
      data={offers}
      contentContainerStyle={sharedStyles.pageContent}
      ListHeaderComponent={
        <AppText variant="small" color={palette.muted}>
          {t('offers.explanation')}
        </AppText>
      }
      renderItem={({ item: offer }) => (
        <OfferCard offer={offer} products={productsByOfferId.get(offer.id) ?? []} onPress={() => onOpen(offer.id)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
