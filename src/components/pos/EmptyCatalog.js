import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../ActionButton';
import EmptyState from '../EmptyState';

/** The POS of a booth without an active product. */
export default function EmptyCatalog({ booth, hasHiddenProducts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeParams = { boothId: booth.id };

  if (booth.readOnlyReason) {
    return <EmptyState icon="lock-closed-outline" title={t('pos.readOnly')} message={t('pos.empty.readOnlyMessage')} />;
  }
  if (hasHiddenProducts) {
    return (
      <EmptyState icon="eye-off-outline" title={t('pos.allHidden.title')} message={t('pos.allHidden.message')}>
        <ActionButton label={t('pos.allHidden.openSetup')} onPress={() => navigation.navigate('Setup')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="pricetags-outline" title={t('pos.empty.title')} message={t('pos.empty.message')}>
      <ActionButton
        icon="add"
        label={t('pos.empty.addItem')}
        onPress={() => navigation.navigate('ProductEditor', routeParams)}
      />
      <ActionButton
        variant="text"
        label={t('pos.empty.importItems')}
        onPress={() => navigation.navigate('ProductImport', routeParams)}
      />
    </EmptyState>
  );
}
