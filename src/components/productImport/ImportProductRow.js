import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { SHARED_OWNER } from '../../domain/importPlan';
import AppText from '../AppText';
import CheckboxMark from '../CheckboxMark';
import MoneyText from '../MoneyText';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';

/** A checkbox for one of the `rows` of `planImport`. */
export default function ImportProductRow({ row, members, onPress }) {
  const { t } = useTranslation();
  const { rowNumber, name, price, initialStock, category, ownerChoice, duplicateKind, isSelected } = row;
  const color = isSelected ? palette.text : palette.muted;

  function describeOwner() {
    if (ownerChoice === SHARED_OWNER) return members.length > 0 ? t('common.shared') : null;
    return members.find((member) => member.id === ownerChoice)?.name ?? row.ownerName;
  }

  const details = [
    initialStock !== null && t('productImport.stock', { initialStock }),
    describeOwner(),
    category,
  ].filter(Boolean);

  return (
    <PressableArea role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <CheckboxMark isChecked={isSelected} />
      <View style={sharedStyles.fill}>
        <View style={styles.headline}>
          <AppText weight="semibold" color={color} style={sharedStyles.fill}>
            {name}
          </AppText>
          <MoneyText amount={price} color={color} />
        </View>
        {details.length > 0 && (
          <AppText variant="small" color={palette.muted} numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        )}
        {duplicateKind && (
          <AppText variant="small" color={palette.warning}>
            {t(`productImport.duplicates.${duplicateKind}`, { rowNumber })}
          </AppText>
        )}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  headline: { flexDirection: 'row', gap: space.sm },
});
