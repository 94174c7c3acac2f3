import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { maxFontScales, palette, radii, sizes, space } from '../../constants/theme';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';

export default function CameraControls({ isReady, isCapturing, isTorchOn, onCapture, onToggleTorch, onTypeCode }) {
  const { t } = useTranslation();

  return (
    <View style={[sharedStyles.centeredColumn, styles.bar]}>
      <SideControl icon="keypad" label={t('pickups.typeCode.title')} disabled={isCapturing} onPress={onTypeCode} />
      <PressableArea
        aria-label={t('pickups.camera.shutter')}
        aria-busy={isCapturing}
        disabled={!isReady || isCapturing}
        onPress={() => onCapture()}
        style={[styles.shutterRing, !isReady && styles.disabled]}
      >
        <View style={styles.shutter}>
          {isCapturing ? (
            <ActivityIndicator color={palette.inverse} aria-hidden />
          ) : (
            <AppIcon name="camera" size={28} color={palette.inverse} />
          )}
        </View>
      </PressableArea>
      <SideControl
        role="switch"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t('pickups.camera.torch')}
        isOn={isTorchOn}
        disabled={!isReady}
        onPress={onToggleTorch}
      />
    </View>
  );
}

function SideControl({ role, icon, label, isOn, disabled, onPress }) {
  return (
    <PressableArea
      role={role}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.sideControl, disabled && styles.disabled]}
    >
      <View style={[styles.sideIcon, isOn && styles.activeSideIcon]}>
        <AppIcon name={icon} size={22} color={isOn ? palette.text : palette.inverse} />
      </View>
      <AppText variant="label" color={palette.inverse} isCentered maxFontSizeMultiplier={maxFontScales.fixed}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.lg },
  disabled: { opacity: 0.45 },
  shutterRing: {
    width: 80,
    height: 80,
    padding: space.xs,
    borderWidth: 4,
    borderColor: palette.inverse,
    borderRadius: radii.pill,
  },
  shutter: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.rose,
  },
  sideControl: { flex: 1, alignItems: 'center', gap: space.xs },
  sideIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.secondary,
  },
  activeSideIcon: { backgroundColor: palette.warningOnDark },
});
