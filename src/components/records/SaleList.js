import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useOpenOverlay } from '../../context/OverlayContext';
import { useSalePages } from '../../hooks/useSalePages';
import { groupBy } from '../../utils/collections';
import LoadingState from '../LoadingState';
import NoticeBanner from '../NoticeBanner';
import QueryContent from '../QueryContent';
import { sharedStyles } from '../sharedStyles';
import SaleDayHeader from './SaleDayHeader';
import SaleDetailsSheet from './SaleDetailsSheet';
import SaleRow from './SaleRow';

const INITIAL_ROW_COUNT = 12;
const MOUNTED_SCREEN_COUNT = 7;

/** The booth's sales on `day` (null for all days), under headers with the totals of `saleDays`. Key it by `day`. */
export default function SaleList({ booth, day, saleDays, emptyState }) {
  const openOverlay = useOpenOverlay();
  const pagesQuery = useSalePages(booth.id, day);
  const openDetails = useCallback((sale) => openOverlay(SaleDetailsSheet, { booth, sale }), [openOverlay, booth]);

  function renderRow({ item, index, section }) {
    const isLast = index === section.data.length - 1;
    return <SaleRow sale={item} isFirst={index === 0} isLast={isLast} onPress={openDetails} />;
  }

  function renderDayHeader({ section }) {
    return <SaleDayHeader day={section.key} totals={saleDays.find((saleDay) => saleDay.day === section.key)} />;
  }

  function renderSales({ sales, hasMore }) {
    if (sales.length === 0) return emptyState;
    const salesByDay = groupBy(sales, (sale) => sale.day);
    return (
      <SectionList
        sections={Array.from(salesByDay, ([key, data]) => ({ key, data }))}
        renderItem={renderRow}
        renderSectionHeader={renderDayHeader}
        renderSectionFooter={() => <View style={styles.dayGap} />}
        stickySectionHeadersEnabled
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        onEndReached={pagesQuery.loadNextPage}
        ListFooterComponent={hasMore ? <NextPageFooter pagesQuery={pagesQuery} /> : null}
        contentContainerStyle={sharedStyles.listContent}
      />
    );
  }

  return <QueryContent query={pagesQuery}>{renderSales}</QueryContent>;
}

function NextPageFooter({ pagesQuery }) {
  const { t } = useTranslation();

  if (!pagesQuery.nextPageError) return <LoadingState />;
  return (
    <NoticeBanner
      tone="error"
      message={t('records.nextPageError')}
      actionLabel={t('common.retry')}
      onAction={pagesQuery.loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  dayGap: { height: space.lg },
});
