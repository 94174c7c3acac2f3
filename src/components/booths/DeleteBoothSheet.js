import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { getDayTotals } from '../../db/saleDays';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useEventDescription } from '../../hooks/useEventDescription';
import { formatWon } from '../../utils/money';
import { normalizeText } from '../../utils/text';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import TextField from '../TextField';

/** Closes with true once the user has typed the booth's name and confirmed. */
export default function DeleteBoothSheet({ booth, onClose }) {
  const { t } = useTranslation();
  const [typedName, setTypedName] = useState('');

  // The field is in the fixed footer, where the keyboard cannot push it out of view on a small phone.
  const footer = (
    <>
      <TextField
        label={t('boothDeletion.nameLabel')}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        enterKeyHint="done"
      />
      <View style={styles.actions}>
        <ActionButton variant="neutral" label={t('common.cancel')} onPress={onClose} />
        <ActionButton
          variant="danger"
          label={t('boothDeletion.confirm')}
          disabled={normalizeText(typedName) !== normalizeText(booth.name)}
          onPress={() => onClose(true)}
          style={styles.confirmButton}
        />
      </View>
    </>
  );

  return (
    <BottomSheet title={t('boothDeletion.title')} footer={footer}>
      <BoothSummary booth={booth} />
      <AppText color={palette.secondary}>{t('boothDeletion.message')}</AppText>
    </BottomSheet>
  );
}

// A copy has the name of its source, so the event and the totals identify the booth.
function BoothSummary({ booth }) {
  const { t } = useTranslation();
  const eventDescription = useEventDescription(booth);
  const { data: totals } = useDatabaseQuery(getDayTotals, { boothId: booth.id, day: null });

  return (
    <View style={styles.summary}>
      <AppText variant="heading">{booth.name}</AppText>
      {eventDescription !== '' && (
        <AppText variant="small" color={palette.secondary}>
          {eventDescription}
        </AppText>
      )}
      {totals && (
        <AppText variant="label" color={palette.error}>
          {`${t('common.saleCount', { count: totals.saleCount })} · ${formatWon(totals.revenue)}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.xs, padding: space.lg, borderRadius: radii.card, backgroundColor: palette.inset },
  actions: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  confirmButton: { flex: 1 },
});
