import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import IconButton from '../IconButton';
import MenuSheet from '../MenuSheet';
import PillChip from '../PillChip';

/** The bar under a grid of several `pages`. `onChange` receives the `startIndex` of the page to show. */
export default function GridPager({ pages, page, productCount, onChange, onSearch }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const pageIndex = pages.indexOf(page);

  async function choosePage() {
    const startIndex = await openOverlay(MenuSheet, {
      title: t('setup.choosePage'),
      selectedValue: page.startIndex,
      options: pages.map((option) => ({
        value: option.startIndex,
        label: t('setup.pageRange', getPageRange(option)),
        description: t('setup.pageStart', { name: option.products[0].name }),
      })),
    });
    if (startIndex !== undefined) onChange(startIndex);
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-back"
        label={t('setup.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pages[pageIndex - 1].startIndex)}
      />
      <PillChip
        label={t('setup.pageRangeOfTotal', { ...getPageRange(page), productCount })}
        trailingIcon="chevron-down"
        onPress={choosePage}
        style={styles.range}
      />
      <IconButton
        icon="chevron-forward"
        label={t('setup.nextPage')}
        disabled={pageIndex === pages.length - 1}
        onPress={() => onChange(pages[pageIndex + 1].startIndex)}
      />
      <View style={styles.separator} />
      <IconButton icon="search" size={22} label={t('setup.search')} onPress={onSearch} />
    </View>
  );
}

function getPageRange({ startIndex, products }) {
  return { first: startIndex + 1, last: startIndex + products.length };
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
  range: { flex: 1 },
  separator: { width: 1, height: space.xl, marginRight: space.xs, backgroundColor: palette.divider },
});
