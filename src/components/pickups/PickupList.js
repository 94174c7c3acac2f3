import { useCallback, useRef } from 'react';
import { FlatList } from 'react-native';

import { useOpenOverlay } from '../../context/OverlayContext';
import { usePickupStatusToggle } from '../../hooks/usePickupStatusToggle';
import { usePickupTimeFormatter } from '../../hooks/usePickupTimeFormatter';
import CardSegment from '../CardSegment';
import { sharedStyles } from '../sharedStyles';
import PickupDetailsSheet from './PickupDetailsSheet';
import PickupRow from './PickupRow';

const DOUBLE_TAP_INTERVAL_MS = 400;

export default function PickupList({ pickups, isPendingOnly, isReadOnly, onEndReached }) {
  const openOverlay = useOpenOverlay();
  const toggleStatus = usePickupStatusToggle();
  const formatTime = usePickupTimeFormatter();
  const lastHandOverAtRef = useRef(-Infinity);

  const handOverPickup = useCallback(
    (pickup) => {
      // A handed row leaves a pending-only list, so the second tap of a double tap would reach the next order.
      if (isPendingOnly && performance.now() - lastHandOverAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
      lastHandOverAtRef.current = performance.now();
      toggleStatus(pickup);
    },
    [isPendingOnly, toggleStatus],
  );
  const openDetails = useCallback(
    (pickup) => openOverlay(PickupDetailsSheet, { pickup, isReadOnly }),
    [isReadOnly, openOverlay],
  );

  return (
    <FlatList
      data={pickups}
      keyExtractor={(pickup) => pickup.id}
      renderItem={({ item: pickup, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === pickups.length - 1}>
          <PickupRow
            pickup={pickup}
            timeText={formatTime(pickup.scannedAt)}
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
