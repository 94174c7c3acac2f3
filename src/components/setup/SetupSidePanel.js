import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette, radii, sizes, space, tones } from '../../constants/theme';
import { summarizeInventory } from '../../domain/inventorySummary';
import { formatInteger } from '../../utils/money';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import Divider from '../Divider';
import ListRow from '../ListRow';

/** The summary and actions of Setup on a tablet, where POS has its cart. */
export default function SetupSidePanel({ booth, products }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { activeCount, hiddenCount, lowStockCount, soldOutCount, remainingQty } = summarizeInventory(products);
  const isReadOnly = booth.readOnlyReason !== null;
  const openScreen = (routeName) => navigation.navigate(routeName, { boothId: booth.id });

  return (
    <View style={styles.panel}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View>
          <AppText role="heading" variant="title">
            {t('setupSummary.title', { count: products.length })}
          </AppText>
          <AppText variant="small" color={palette.muted}>
            {remainingQty === null ? t('setupSummary.untracked') : t('setupSummary.remainingQty', { remainingQty })}
          </AppText>
        </View>
        <View style={styles.counts}>
          <CountCard label={t('setupSummary.active')} count={activeCount} tone="success" />
          <CountCard label={t('tile.hidden')} count={hiddenCount} tone="neutral" />
          <CountCard label={t('setupSummary.lowStock')} count={lowStockCount} tone="warning" />
          <CountCard label={t('tile.soldOut')} count={soldOutCount} tone="rose" />
        </View>
        <View>
          <ListRow
            icon="pricetags-outline"
            label={t('setup.setPrices')}
            description={t('setupSummary.setPricesDescription')}
            onPress={() => openScreen('OfferList')}
          />
          <Divider />
          <ListRow
            icon="download-outline"
            label={t('setup.import')}
            description={t('setupSummary.importDescription')}
            disabled={isReadOnly}
            onPress={() => openScreen('ProductImport')}
          />
          <Divider />
          <ListRow
            icon="swap-horizontal"
            label={t('transferDetails.title')}
            description={t('setupSummary.transferDescription')}
            onPress={() => openScreen('TransferDetails')}
          />
        </View>
      </ScrollView>
      {!isReadOnly && (
        <ActionButton
          icon="add"
          label={t('setup.addItem')}
          onPress={() => openScreen('ProductEditor')}
          style={styles.addButton}
        />
      )}
    </View>
  );
}

function CountCard({ label, count, tone }) {
  const { color, tint } = tones[count > 0 ? tone : 'neutral'];
  return (
    <View accessible style={[styles.countCard, { backgroundColor: tint }]}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      <AppText variant="figure" color={color} isTabular>
        {formatInteger(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: sizes.sideCartWidth,
    borderLeftWidth: 1,
    borderLeftColor: palette.divider,
    backgroundColor: palette.card,
  },
  content: { gap: space.lg, padding: space.page },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  countCard: { flexGrow: 1, flexBasis: '40%', gap: space.xs, padding: space.md, borderRadius: radii.card },
  addButton: { margin: space.page },
});
