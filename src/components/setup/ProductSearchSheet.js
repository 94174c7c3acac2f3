import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { filterProducts } from '../../domain/productSearch';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import ProductThumbnail from '../ProductThumbnail';
import { describeProductTile } from '../ProductTile';
import { sharedStyles } from '../sharedStyles';
import TextField from '../TextField';

/** Finds one of `products` by name, and closes with it. */
export default function ProductSearchSheet({ products, onClose }) {
  const { t } = useTranslation();
  const { height } = useViewport();
  const [query, setQuery] = useState('');
  const searchField = (
    <TextField
      aria-label={t('setup.searchField')}
      placeholder={t('setup.searchField')}
      value={query}
      onChangeText={setQuery}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.field}
    />
  );

  // The list has a fixed height, so that the field does not move as the results change.
  return (
    <BottomSheet title={t('setup.search')} header={searchField} isScrollable={false}>
      <FlatList
        data={filterProducts(products, { query })}
        keyboardShouldPersistTaps="handled"
        style={{ height: height / 2 }}
        renderItem={({ item: product }) => (
          <PressableArea
            aria-label={describeProductTile(t, product)}
            onPress={() => onClose(product)}
            style={styles.row}
          >
            <ProductThumbnail product={product} />
            <AppText weight="semibold" numberOfLines={2} style={sharedStyles.fill}>
              {product.name}
            </AppText>
            <MoneyText amount={product.price} />
          </PressableArea>
        )}
        ListEmptyComponent={
          <AppText color={palette.secondary} isCentered style={styles.noResults}>
            {t('setup.noSearchResults')}
          </AppText>
        }
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  noResults: { padding: space.xxl },
});
