import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { listOwnerProductTotals } from '../../db/settlementReport';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import AmountEntry from '../AmountEntry';
import AppText from '../AppText';
import ProductThumbnail from '../ProductThumbnail';
import QueryContent from '../QueryContent';

/** A sheet's list of the products that were sold for `ownerMemberId`, or for the pool when it is null. */
export default function OwnerProductList({ boothId, ownerMemberId, emptyMessage }) {
  const { t } = useTranslation();
  const productsQuery = useDatabaseQuery(listOwnerProductTotals, { boothId, ownerMemberId });

  return (
    <View style={styles.container}>
      <QueryContent query={productsQuery}>
        {(products) => (
          <FlatList
            data={products}
            renderItem={({ item: product }) => (
              <AmountEntry
                picture={<ProductThumbnail product={product} />}
                label={product.name}
                description={t('common.unitCount', { count: product.qty })}
                amount={product.revenue}
                minLabelWidth={128}
              />
            )}
            ListEmptyComponent={
              <AppText color={palette.muted} isCentered style={styles.emptyMessage}>
                {emptyMessage}
              </AppText>
            }
            tabIndex={0}
            contentContainerStyle={styles.content}
          />
        )}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1 },
  content: { paddingHorizontal: space.page },
  emptyMessage: { paddingVertical: space.xl },
});
