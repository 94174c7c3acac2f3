import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { FACE_VALUES_BY_KIND, MAX_DENOMINATION_COUNT } from '../../domain/cashCount';
import { getCountFieldName } from '../../domain/cashCountForm';
import { formatWon } from '../../utils/money';
import AppText from '../AppText';
import FormNumberField from '../FormNumberField';

/** A count field for each face value, with notes and coins in a column each. */
export default function DenominationFields({ control }) {
  const { t } = useTranslation();

  return (
    <View style={styles.columns}>
      {Object.entries(FACE_VALUES_BY_KIND).map(([kind, faceValues]) => (
        <View key={kind} style={styles.column}>
          <AppText role="heading" variant="label" color={palette.muted}>
            {t(`cashCount.kinds.${kind}`)}
          </AppText>
          {faceValues.map((faceValue) => (
            <FormNumberField
              key={faceValue}
              control={control}
              name={getCountFieldName(faceValue)}
              label={formatWon(faceValue)}
              maxValue={MAX_DENOMINATION_COUNT}
              prefix="×"
              placeholder="0"
              selectTextOnFocus
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: space.md },
  column: { flex: 1, gap: space.sm },
});
