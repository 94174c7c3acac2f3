import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../components/ActionButton';
import EmptyState from '../components/EmptyState';
import HubTabLayout from '../components/HubTabLayout';
import PillChip from '../components/PillChip';
import QueryContent from '../components/QueryContent';
import ProductArranger from '../components/setup/ProductArranger';
import SetupSidePanel from '../components/setup/SetupSidePanel';
import { useCurrentBooth } from '../context/BoothContext';
import { useViewport } from '../context/ViewportContext';
import { listProducts } from '../db/products';
import { useDatabaseQuery } from '../hooks/useDatabaseQuery';

export default function ProductSetupScreen({ navigation }) {
  const { t } = useTranslation();
  const booth = useCurrentBooth();
  const { isTablet } = useViewport();
  const query = useDatabaseQuery(listProducts, { boothId: booth.id });
  const isReadOnly = booth.readOnlyReason !== null;
  // The empty state and the tablet's side panel have their own Add button.
  const hasHeaderAction = !isReadOnly && !isTablet && query.data?.length > 0;

  const openEditor = () => navigation.navigate('ProductEditor', { boothId: booth.id });
  const openImport = () => navigation.navigate('ProductImport', { boothId: booth.id });
  const openOffers = () => navigation.navigate('OfferList', { boothId: booth.id });

  function renderProducts(products) {
    if (products.length === 0) return <EmptySetup isReadOnly={isReadOnly} onAdd={openEditor} onImport={openImport} />;

    if (isTablet) {
      return (
        <View style={styles.columns}>
          <ProductArranger booth={booth} products={products} />
          <SetupSidePanel booth={booth} products={products} />
        </View>
      );
    }

    const toolbarActions = (
      <>
        <PillChip label={t('setup.setPrices')} onPress={openOffers} />
        {!isReadOnly && <PillChip label={t('setup.import')} onPress={openImport} />}
      </>
    );
    return <ProductArranger booth={booth} products={products} toolbarActions={toolbarActions} />;
  }

  return (
    <HubTabLayout
      action={
        hasHeaderAction && <PillChip variant="tinted" icon="add" label={t('setup.addItem')} onPress={openEditor} />
      }
    >
      <QueryContent query={query}>{renderProducts}</QueryContent>
    </HubTabLayout>
  );
}

function EmptySetup({ isReadOnly, onAdd, onImport }) {
  const { t } = useTranslation();

  if (isReadOnly) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('setup.readOnlyEmptyTitle')}
        message={t('setup.readOnlyEmptyMessage')}
      />
    );
  }
  return (
    <EmptyState icon="pricetags-outline" title={t('setup.emptyTitle')} message={t('setup.emptyMessage')}>
      <ActionButton icon="add" label={t('setup.addItem')} onPress={onAdd} />
      <ActionButton variant="secondary" icon="download-outline" label={t('setup.import')} onPress={onImport} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
});
