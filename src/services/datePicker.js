import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { palette } from '../constants/theme';
import { parseDay, toDay } from '../utils/dates';

/** Resolves with the chosen day, or with undefined when the dialog is dismissed. */
function openDialog(day) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseDay(day),
      onValueChange: (_event, date) => resolve(toDay(date)),
      onDismiss: () => resolve(undefined),
    });
  });
}

function InlineCalendar({ day, language, onChange }) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      themeVariant="light"
      accentColor={palette.rose}
      locale={language}
      value={parseDay(day)}
      onValueChange={(_event, date) => onChange(toDay(date))}
    />
  );
}

/** The system date picker is a dialog on Android and an inline view on iOS. */
export const datePicker = Platform.OS === 'android' ? { openDialog } : { InlineCalendar };
