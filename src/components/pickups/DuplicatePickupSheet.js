import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import { shortenCode } from '../../domain/pickupCode';
import { usePickupTimeFormatter } from '../../hooks/usePickupTimeFormatter';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import ConfirmSheet from '../ConfirmSheet';
import PickupStatusBadge from './PickupStatusBadge';

/** Warns that the booth already has `pickup`. Closes with true when the user asks for that record. */
export default function DuplicatePickupSheet({ pickup, onClose }) {
  const { t } = useTranslation();
  const formatTime = usePickupTimeFormatter();

  return (
    <ConfirmSheet
      title={t('pickups.duplicate.title')}
      message={t(`pickups.duplicate.${pickup.status}`, { time: formatTime(pickup.handedAt ?? pickup.scannedAt) })}
      confirmLabel={t('pickups.duplicate.openRecord')}
      cancelLabel={t('pickups.duplicate.scanAnother')}
      onClose={onClose}
    >
      <View style={styles.record}>
        <View style={styles.codeLine}>
          <AppIcon name="qr-code-outline" color={palette.text} />
          <AppText weight="semibold" style={styles.code}>
            {shortenCode(pickup.rawCode)}
          </AppText>
        </View>
        <PickupStatusBadge status={pickup.status} />
        {pickup.note !== '' && (
          <AppText variant="small" color={palette.secondary} numberOfLines={2} style={styles.note}>
            {pickup.note}
          </AppText>
        )}
      </View>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  record: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: palette.inset,
  },
  codeLine: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: space.sm },
  code: { flexShrink: 1 },
  note: { width: '100%' },
});
