import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { shortenCode } from '../../domain/pickupCode';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import IconButton from '../IconButton';
import PressableArea from '../PressableArea';
import PickupStatusBadge from './PickupStatusBadge';

// The page and card padding, the status mark and the details button.
const NON_TEXT_WIDTH = 142;
const CODE_CHARACTER_WIDTH = 11;

/** A tap hands a pending pickup over. It opens the details of any other, and of every pickup when `isReadOnly`. */
function PickupRow({ pickup, timeText, isReadOnly, onHandOver, onOpenDetails }) {
  const { t } = useTranslation();
  const { width } = useViewport();
  const textWidth = Math.min(width, sizes.contentMaxWidth) - NON_TEXT_WIDTH;
  const code = shortenCode(pickup.rawCode, Math.floor(textWidth / CODE_CHARACTER_WIDTH));
  const summary = pickup.note ? `${timeText} · ${pickup.note}` : timeText;
  const isPending = pickup.status === 'pending';
  const canHandOver = isPending && !isReadOnly;

  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={`${code}, ${t(`pickups.statuses.${pickup.status}`)}, ${summary}`}
        accessibilityHint={canHandOver ? t('pickups.list.handOverHint') : undefined}
        onPress={() => (canHandOver ? onHandOver(pickup) : onOpenDetails(pickup))}
        style={styles.body}
      >
        <AppIcon
          name={isPending ? 'ellipse-outline' : 'checkmark-circle'}
          size={30}
          color={isPending ? palette.controlOutline : palette.success}
        />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={1} ellipsizeMode="head">
            {code}
          </AppText>
          <View style={styles.statusLine}>
            <PickupStatusBadge status={pickup.status} />
            <AppText variant="small" color={palette.muted} numberOfLines={1} style={styles.summary}>
              {summary}
            </AppText>
          </View>
        </View>
      </PressableArea>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        color={palette.muted}
        label={t('pickups.list.openDetails', { code })}
        onPress={() => onOpenDetails(pickup)}
      />
    </View>
  );
}

export default memo(PickupRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -space.md },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  text: { flex: 1, gap: space.xs },
  statusLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  summary: { flex: 1 },
});
