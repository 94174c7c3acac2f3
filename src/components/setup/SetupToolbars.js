import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import PillChip from '../PillChip';
import PressableArea from '../PressableArea';

// Both toolbars have the height of the chip row on POS, so that the grid starts at the same offset.
const TOOLBAR_HEIGHT = sizes.touchTarget + space.md;
const LARGE_HINT_MIN_WIDTH = 390;

/** The drag hint, whose link starts moving by taps, followed by `children`. A read-only booth shows its item count. */
export function ArrangeToolbar({ productCount, isReadOnly, onStartMoving, children }) {
  const { t } = useTranslation();
  const { width } = useViewport();
  const textProps = {
    variant: width < LARGE_HINT_MIN_WIDTH ? 'caption' : 'small',
    maxFontSizeMultiplier: maxFontScales.fixed,
  };

  return (
    <View style={[styles.toolbar, styles.wrappingToolbar]}>
      {isReadOnly || productCount === 1 ? (
        <AppText {...textProps} color={palette.muted} style={styles.text}>
          {t('common.itemCount', { count: productCount })}
        </AppText>
      ) : (
        <PressableArea onPress={onStartMoving} style={styles.hint}>
          <AppText {...textProps} color={palette.muted}>
            {t('setup.dragHint')}
          </AppText>
          <AppText {...textProps} weight="semibold" color={palette.roseDark}>
            {t('setup.moveByTapping')}
          </AppText>
        </PressableArea>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** Replaces ArrangeToolbar while items are moved by taps, and names the next tap. */
export function MoveToolbar({ selectedProduct, onDone }) {
  const { t } = useTranslation();

  return (
    <View style={styles.toolbar}>
      <View style={styles.instruction}>
        <AppIcon name="move" color={palette.roseDark} />
        <View aria-live="polite" style={styles.text}>
          <AppText variant="label" color={palette.roseDark} maxFontSizeMultiplier={maxFontScales.fixed}>
            {t(selectedProduct ? 'setup.chooseDestination' : 'setup.chooseItem')}
          </AppText>
          {selectedProduct && (
            <AppText
              variant="caption"
              color={palette.secondary}
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.fixed}
            >
              {selectedProduct.name}
            </AppText>
          )}
        </View>
      </View>
      <PillChip label={t('common.done')} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOOLBAR_HEIGHT,
    paddingHorizontal: space.page,
    paddingVertical: space.xs,
  },
  wrappingToolbar: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  // With large text on a small phone, the actions wrap instead of making the hint narrower than its flexBasis.
  hint: { flexBasis: 90, flexGrow: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1, justifyContent: 'center' },
  instruction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touchTarget - space.xs,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
    backgroundColor: palette.roseSoft,
  },
});
