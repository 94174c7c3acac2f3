import { useCallback, useRef } from 'react';
import { FlatList } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '../../constants/limits';
import { useOpenOverlay } from '../../context/OverlayContext';
import { useToastActions } from '../../context/ToastContext';
import { usePickupStatusToggle } from '../../hooks/usePickupStatusToggle';
import { usePickupTimeFormatter } from '../../hooks/usePickupTimeFormatter';
import CardSegment from '../CardSegment';
import { sharedStyles } from '../sharedStyles';
import PickupDetailsSheet from './PickupDetailsSheet';
import PickupRow from './PickupRow';

export default function PickupList({ pickups, isPendingOnly, isReadOnly, onEndReached }) {
  const openOverlay = useOpenOverlay();
  const { hideToast } = useToastActions();
  const toggleStatus = usePickupStatusToggle();
  const formatTime = usePickupTimeFormatter();
  const lastHandOverAtRef = useRef(-Infinity);

  const handOverPickup = useCallback(
    (pickup) => {
      // A handed row leaves a pending-only list, so the second tap of a double tap would reach the next order.
      if (isPendingOnly && performance.now() - lastHandOverAtRef.current < DOUBLE_TAP_TIMEOUT_MS) return;
      lastHandOverAtRef.current = performance.now();
      toggleStatus(pickup);
    },
    [isPendingOnly, toggleStatus],
  );
  const openDetails = useCallback(
    (pickup) => {
      // The sheet keeps `pickup` as it is now, so saving its note would revert a later Undo.
      hideToast();
      openOverlay(PickupDetailsSheet, { pickup, isReadOnly });
    },
    [hideToast, isReadOnly, openOverlay],
  );

  return (
    <FlatList
      data={pickups}
      renderItem={({ item: pickup, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === pickups.length - 1}>
          <PickupRow
            pickup={pickup}
            timeText={formatTime(pickup.handedAt ?? pickup.scannedAt)}
            isReadOnly={isReadOnly}
            onHandOver={handOverPickup}
            onOpenDetails={openDetails}
          />
        </CardSegment>
      )}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      contentContainerStyle={sharedStyles.listContent}
    />
  );
}
