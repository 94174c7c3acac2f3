import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { palette, radii, space } from '../../constants/theme';
import AppIcon from '../AppIcon';
import ProductTile, { describeProductTile } from '../ProductTile';

const DRAG_ROTATION_DEGREES = -3;

/** A tile inside Sortable.Grid. Screen readers reorder it with actions that call `onMoveBy(-1 or 1)`. */
export default function SetupTile({ product, layout, isSelected, canMoveEarlier, canMoveLater, onPress, onMoveBy }) {
  const { t } = useTranslation();
  const { activationAnimationProgress } = useItemContext();
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(activationAnimationProgress.get() * DRAG_ROTATION_DEGREES).toFixed(2)}deg` }],
  }));
  const accessibilityActions = [
    { name: 'activate' },
    canMoveEarlier && { name: 'moveEarlier', label: t('setup.moveEarlier') },
    canMoveLater && { name: 'moveLater', label: t('setup.moveLater') },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onPress();
    if (actionName === 'moveEarlier') onMoveBy(-1);
    if (actionName === 'moveLater') onMoveBy(1);
  }

  // Only Sortable.Touchable recognizes a tap alongside the drag gesture, but on Android it misses the Enter key.
  // Pressable receives that as a press without coordinates.
  function handlePress(event) {
    if (event?.nativeEvent.pageX === undefined) onPress();
  }

  return (
    <Sortable.Touchable onTap={onPress}>
      <Pressable
        role="button"
        aria-label={[describeProductTile(t, product), isSelected && t('setup.selected')].filter(Boolean).join(', ')}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={handlePress}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Animated.View style={dragStyle}>
          <ProductTile product={product} layout={layout} isBadgeHidden={isSelected} />
          {isSelected && (
            <View style={styles.selection}>
              <View style={styles.selectionBadge}>
                <AppIcon name="move" size={18} color={palette.inverse} />
              </View>
            </View>
          )}
        </Animated.View>
      </Pressable>
    </Sortable.Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }] },
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: space.xs,
    borderWidth: 3,
    borderColor: palette.rose,
    borderRadius: radii.card,
  },
  selectionBadge: { padding: space.xs + 1, borderRadius: radii.pill, backgroundColor: palette.rose },
});
