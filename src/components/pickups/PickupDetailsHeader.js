import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { shortenCode } from '../../domain/pickupCode';
import { usePickupTimeFormatter } from '../../hooks/usePickupTimeFormatter';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PickupStatusBadge from './PickupStatusBadge';

/** The end of the code and the status with its time. Without `onDelete` there is no Delete button. */
export default function PickupDetailsHeader({ pickup, onDelete }) {
  const { t } = useTranslation();
  const formatTime = usePickupTimeFormatter();

  function describeTimes() {
    const scannedTime = formatTime(pickup.scannedAt);
    const scannedText = t('pickups.details.scannedAt', { time: scannedTime });
    if (pickup.handedAt === null) return scannedText;

    const handedTime = formatTime(pickup.handedAt);
    return handedTime === scannedTime ? handedTime : `${handedTime} · ${scannedText}`;
  }

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {shortenCode(pickup.rawCode)}
        </AppText>
        <View style={styles.statusLine}>
          <PickupStatusBadge status={pickup.status} />
          <AppText variant="small" color={palette.muted} style={styles.times}>
            {describeTimes()}
          </AppText>
        </View>
      </View>
      {onDelete && (
        <IconButton icon="trash-outline" color={palette.error} label={t('common.delete')} onPress={onDelete} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.sm, paddingBottom: space.sm },
  text: { flex: 1, gap: space.sm },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  times: { flex: 1 },
});
