import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import { useOpenOverlay } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { useDateFormatter } from '../hooks/useDateFormatter';
import { toDay } from '../utils/dates';
import ActionButton from './ActionButton';
import AppIcon from './AppIcon';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import FieldFrame from './FieldFrame';
import IconButton from './IconButton';
import PressableArea from './PressableArea';
import { sharedStyles } from './sharedStyles';

/** An optional date. `value` is a day or null. While it is null, the picker opens on `defaultDay`, else on today. */
export default function DateField({ label, value, defaultDay, onChange, error, style }) {
  const { t } = useTranslation();
  const { datePicker } = useServices();
  const openOverlay = useOpenOverlay();
  const formatDateAs = useDateFormatter();
  const valueText = value ? formatDateAs('weekdayDate', value) : t('common.notSet');

  async function pickDay() {
    const initialDay = value ?? defaultDay ?? toDay(Date.now());
    const day = datePicker.openDialog
      ? await datePicker.openDialog(initialDay)
      : await openOverlay(CalendarSheet, { title: label, initialDay });
    if (day) onChange(day);
  }

  return (
    <FieldFrame label={label} error={error} style={style}>
      <View
        style={[sharedStyles.fieldBox, value && styles.clearableBox, Boolean(error) && sharedStyles.invalidFieldBox]}
      >
        <PressableArea aria-label={`${label}, ${valueText}`} onPress={pickDay} style={styles.value}>
          <AppText color={value ? palette.text : palette.muted} style={sharedStyles.fill}>
            {valueText}
          </AppText>
          {!value && <AppIcon name="calendar-outline" color={palette.muted} />}
        </PressableArea>
        {value && (
          <IconButton
            icon="close-circle"
            size={18}
            color={palette.controlOutline}
            label={t('common.clearField', { label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

function CalendarSheet({ title, initialDay, onClose }) {
  const { t, i18n } = useTranslation();
  const { InlineCalendar } = useServices().datePicker;
  const [day, setDay] = useState(initialDay);

  return (
    <BottomSheet title={title} footer={<ActionButton label={t('common.done')} onPress={() => onClose(day)} />}>
      <View style={styles.calendar}>
        <InlineCalendar day={day} language={i18n.language} onChange={setDay} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  clearableBox: { gap: 0, paddingRight: 0 },
  value: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  calendar: { alignItems: 'center' },
});
