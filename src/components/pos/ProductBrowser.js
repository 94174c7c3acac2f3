import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { filterProducts, listCategories } from '../../domain/productSearch';
import ActionButton from '../ActionButton';
import ChipRow from '../ChipRow';
import EmptyState from '../EmptyState';
import PillChip from '../PillChip';
import SearchBar from '../SearchBar';
import { sharedStyles } from '../sharedStyles';
import SellingGrid from './SellingGrid';

// About one phone screen of tiles, which needs no search.
const MAX_UNFILTERED_PRODUCT_COUNT = 12;

/** The grid of `products` under its category chips and search. Other props go to SellingGrid. */
export default function ProductBrowser({ products, ...gridProps }) {
  const { t } = useTranslation();
  // `query` is null while the search is closed.
  const [query, setQuery] = useState(null);
  const [selectedCategory, setSelectedCategory] = useState(null);

  const categories = useMemo(() => listCategories(products), [products]);
  const isSearching = query !== null;
  const hasToolbar = isSearching || categories.length > 0 || products.length > MAX_UNFILTERED_PRODUCT_COUNT;
  // The search bar replaces the chips, so it covers every category.
  const category = !isSearching && categories.includes(selectedCategory) ? selectedCategory : null;
  const matchingProducts = useMemo(
    () => filterProducts(products, { query: query ?? '', category }),
    [products, query, category],
  );

  return (
    <View style={sharedStyles.fill}>
      {isSearching && (
        <SearchBar label={t('pos.search')} value={query} onChangeText={setQuery} onClose={() => setQuery(null)} />
      )}
      {hasToolbar && !isSearching && (
        <FilterChips
          categories={categories}
          category={category}
          onSelectCategory={setSelectedCategory}
          onOpenSearch={() => setQuery('')}
        />
      )}
      {matchingProducts.length === 0 ? (
        <EmptyState icon="search" title={t('pos.noMatch.title')} message={t('pos.noMatch.message')}>
          <ActionButton variant="secondary" label={t('pos.noMatch.showAll')} onPress={() => setQuery('')} />
        </EmptyState>
      ) : (
        <SellingGrid
          products={matchingProducts}
          filterKey={category ?? query ?? ''}
          hasToolbar={hasToolbar}
          {...gridProps}
        />
      )}
    </View>
  );
}

function FilterChips({ categories, category, onSelectCategory, onOpenSearch }) {
  const { t } = useTranslation();

  if (categories.length === 0) {
    return (
      <ChipRow>
        <PillChip icon="search" label={t('pos.search')} onPress={onOpenSearch} />
      </ChipRow>
    );
  }
  return (
    <ChipRow>
      <PillChip icon="search" aria-label={t('pos.search')} onPress={onOpenSearch} />
      <PillChip label={t('pos.allCategories')} isSelected={category === null} onPress={() => onSelectCategory(null)} />
      {categories.map((name) => (
        <PillChip key={name} label={name} isSelected={name === category} onPress={() => onSelectCategory(name)} />
      ))}
    </ChipRow>
  );
}
