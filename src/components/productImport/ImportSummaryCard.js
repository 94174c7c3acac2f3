import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import Divider from '../Divider';
import IconCircle from '../IconCircle';
import { sharedStyles } from '../sharedStyles';
import SurfaceCard from '../SurfaceCard';

const MAX_LISTED_COUNT = 8;

/** Counts what an import adds, and names everything else in `sheet` that it leaves out. */
export default function ImportSummaryCard({ sheet, selectedCount }) {
  const { t } = useTranslation();
  const { products, errors, hasHeader, ignoredHeaders, ignoredRowNumbers } = sheet;
  const hasProducts = products.length > 0;
  // Without products, one error may stand for the whole table, so rows are not counted.
  const skippedCount = hasProducts ? products.length + errors.length - selectedCount : 0;
  const notes = [
    !hasHeader && hasProducts && t('productImport.readByPosition'),
    ignoredHeaders.length > 0 && t('productImport.ignoredHeaders', { headers: joinFirstValues(ignoredHeaders) }),
    ignoredRowNumbers.length > 0 &&
      t('productImport.ignoredRows', {
        rowNumbers: joinFirstValues(ignoredRowNumbers),
        count: ignoredRowNumbers.length,
      }),
  ].filter(Boolean);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.counts}>
        <IconCircle
          size={48}
          icon={selectedCount > 0 ? 'pricetags' : 'alert'}
          tone={selectedCount > 0 ? 'success' : 'warning'}
        />
        <View style={sharedStyles.fill}>
          <AppText role="heading" variant="title">
            {hasProducts ? t('productImport.selectedCount', { count: selectedCount }) : t('productImport.nothingRead')}
          </AppText>
          <AppText variant="small" color={skippedCount > 0 ? palette.warning : palette.secondary}>
            {skippedCount > 0
              ? t('productImport.skippedCount', { count: skippedCount })
              : t('productImport.notSavedYet')}
          </AppText>
        </View>
      </View>
      {notes.length > 0 && <Divider style={styles.divider} />}
      {notes.map((note) => (
        <AppText key={note} variant="small" color={palette.muted} numberOfLines={4}>
          {note}
        </AppText>
      ))}
    </SurfaceCard>
  );
}

function joinFirstValues(values) {
  return values.slice(0, MAX_LISTED_COUNT).join(', ') + (values.length > MAX_LISTED_COUNT ? ', …' : '');
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.md },
  counts: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  divider: { marginVertical: space.sm },
});
