import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { filterProducts, listCategories } from '../../domain/productSearch';
import { indexById } from '../../utils/collections';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import ChipRow from '../ChipRow';
import Divider from '../Divider';
import PillChip from '../PillChip';
import { sharedStyles } from '../sharedStyles';
import TextField from '../TextField';
import OfferProductRow from './OfferProductRow';

/** Picks an offer's products. `onChange(productIds)` runs on every change, so dismissing the sheet loses nothing. */
export default function OfferProductSheet({ products, otherOffers, initialIds, isReadOnly, onChange, onClose }) {
  const { t } = useTranslation();
  const { height } = useViewport();
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialIds));
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState(null);

  const categories = useMemo(() => listCategories(products), [products]);
  const matches = useMemo(() => filterProducts(products, { query, category }), [products, query, category]);
  const otherOffersById = indexById(otherOffers);
  const availableMatches = matches.filter((product) => !otherOffersById.has(product.offerId));
  const areAllSelected = availableMatches.length > 0 && availableMatches.every(({ id }) => selectedIds.has(id));

  function updateSelection(changedProducts, isSelected) {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedProducts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    setSelectedIds(nextIds);
    onChange([...nextIds]);
  }

  const header = (
    <View style={styles.header}>
      <TextField
        aria-label={t('offers.searchProducts')}
        placeholder={t('offers.searchProducts')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={sharedStyles.fill}
      />
      <PillChip
        variant="tinted"
        label={t(areAllSelected ? 'offers.deselectAll' : 'offers.selectAll')}
        disabled={isReadOnly || availableMatches.length === 0}
        onPress={() => updateSelection(availableMatches, !areAllSelected)}
      />
    </View>
  );
  const footer = (
    <ActionButton label={t('offers.doneSelecting', { selectedCount: selectedIds.size })} onPress={onClose} />
  );

  return (
    <BottomSheet label={t('offers.chooseProducts')} header={header} footer={footer} isScrollable={false}>
      {categories.length > 0 && (
        <ChipRow>
          {[null, ...categories].map((option) => (
            <PillChip
              key={option ?? ''}
              label={option ?? t('offers.allCategories')}
              isSelected={option === category}
              onPress={() => setCategory(option)}
            />
          ))}
        </ChipRow>
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The list shrinks from the full height, so the sheet keeps its size while the matches change.
        style={{ height }}
        contentContainerStyle={styles.rows}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <AppText color={palette.muted} isCentered style={styles.noMatches}>
            {t('offers.noMatches')}
          </AppText>
        }
        renderItem={({ item: product }) => (
          <OfferProductRow
            product={product}
            otherOffer={otherOffersById.get(product.offerId)}
            isSelected={selectedIds.has(product.id)}
            isReadOnly={isReadOnly}
            onChange={(isSelected) => updateSelection([product], isSelected)}
          />
        )}
        windowSize={5}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rows: { paddingHorizontal: space.page },
  noMatches: { padding: space.xxl },
});
