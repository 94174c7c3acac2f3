import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_CATEGORY_LENGTH, MAX_PRICE, MAX_PRODUCT_NAME_LENGTH, MAX_STOCK } from '../../constants/limits';
import { palette, space } from '../../constants/theme';
import AppText from '../AppText';
import { sharedStyles } from '../sharedStyles';
import StatusBadge from '../StatusBadge';

const LIMITS = {
  maxNameLength: MAX_PRODUCT_NAME_LENGTH,
  maxCategoryLength: MAX_CATEGORY_LENGTH,
  maxPrice: MAX_PRICE,
  maxStock: MAX_STOCK,
};

export default function ImportErrorRow({ error }) {
  const { t } = useTranslation();
  const { rowNumber, rowText, errorCode, cellText } = error;

  return (
    <View accessible style={styles.row}>
      <View style={styles.source}>
        <StatusBadge tone="error" label={t('productImport.row', { rowNumber })} />
        <AppText variant="small" color={palette.muted} numberOfLines={1} style={sharedStyles.fill}>
          {rowText}
        </AppText>
      </View>
      <AppText variant="label" numberOfLines={8}>
        {t(`productImport.rowErrors.${errorCode}`, { cellText, ...LIMITS })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs + 2, paddingVertical: space.md },
  source: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
