import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { FACE_VALUES_BY_KIND, MAX_DENOMINATION_COUNT } from '../../domain/cashCount';
import { getCountFieldName } from '../../domain/cashCountForm';
import { formatWon } from '../../utils/money';
import FormNumberField from '../FormNumberField';

/** A count field for each face value, with notes and coins in a column each. */
export default function DenominationFields({ control }) {
  return (
    <View style={styles.columns}>
      {Object.entries(FACE_VALUES_BY_KIND).map(([kind, faceValues]) => (
        <View key={kind} style={styles.column}>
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
