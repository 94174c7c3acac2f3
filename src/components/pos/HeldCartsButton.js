import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { maxFontScales, radii, sizes, tones } from '../../constants/theme';
import AppText from '../AppText';
import PressableArea from '../PressableArea';

export default function HeldCartsButton({ cartCount, onPress }) {
  const { t } = useTranslation();
  const textProps = { color: tones.warning.color, maxFontSizeMultiplier: maxFontScales.fixed };

  return (
    <PressableArea aria-label={`${t('heldCarts.button')} ${cartCount}`} onPress={onPress} style={styles.button}>
      <AppText variant="caption" weight="semibold" {...textProps}>
        {t('heldCarts.button')}
      </AppText>
      <AppText variant="heading" {...textProps}>
        {cartCount}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: tones.warning.tint,
  },
});
