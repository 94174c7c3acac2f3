import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { areDatesOrdered } from '../../domain/boothForm';
import DateField from '../DateField';

// A date and its clear button at font scale 1. The fields stack when two of these do not fit.
const MIN_FIELD_WIDTH = 164;

/** The `startDate` and `endDate` fields of the booth form. Their order is validated as soon as either changes. */
export default function EventDateFields({ control, trigger }) {
  const { t } = useTranslation();
  const { fontScale } = useViewport();
  const start = useController({ control, name: 'startDate' });
  const end = useController({
    control,
    name: 'endDate',
    rules: { validate: (_endDate, values) => areDatesOrdered(values) || t('boothEditor.dateOrder') },
  });
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * fontScale, maxWidth: '100%' };

  function changeDay(field, day) {
    field.onChange(day);
    trigger('endDate');
  }

  return (
    <View style={styles.row}>
      <DateField
        label={t('boothEditor.startDate')}
        value={start.field.value}
        defaultDay={end.field.value}
        onChange={(day) => changeDay(start.field, day)}
        style={fieldStyle}
      />
      <DateField
        label={t('boothEditor.endDate')}
        value={end.field.value}
        defaultDay={start.field.value}
        error={end.fieldState.error?.message}
        onChange={(day) => changeDay(end.field, day)}
        style={fieldStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tileGap, rowGap: space.lg },
});
