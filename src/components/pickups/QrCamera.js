import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { palette, radii, space, tones } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { captureQrCodes } from '../../services/qrCapture';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import CameraControls from './CameraControls';
import CameraNotice from './CameraNotice';
import ViewfinderFrame from './ViewfinderFrame';

const START_TIMEOUT_MS = 10_000;

/** The live picture and its controls. It needs the camera permission. `onDecode` receives one code or more. */
export default function QrCamera({ onDecode, onTypeCode }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const cameraViewRef = useRef(null);
  // 'starting', 'ready', 'noCode' (ready, after a photo without a code) or 'unavailable'.
  const [status, setStatus] = useState('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (status !== 'starting') return undefined;
    const timer = setTimeout(() => setStatus('unavailable'), START_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  const [takePhoto, isCapturing] = useAsyncAction(async () => {
    setStatus('ready');
    const codes = await captureQrCodes(camera, cameraViewRef.current);
    const isStillMounted = cameraViewRef.current !== null;
    if (!isStillMounted) return;

    if (codes.length > 0) {
      await onDecode(codes);
    } else {
      setStatus('noCode');
      AccessibilityInfo.announceForAccessibility(t('pickups.camera.hints.noCode'));
    }
  });

  if (status === 'unavailable') {
    return <CameraNotice reason="unavailable" onRetry={() => setStatus('starting')} onTypeCode={onTypeCode} />;
  }
  return (
    <>
      <View style={styles.viewfinder}>
        <camera.CameraView
          ref={cameraViewRef}
          enableTorch={isTorchOn}
          onCameraReady={() => setStatus((current) => (current === 'starting' ? 'ready' : current))}
          onMountError={() => setStatus('unavailable')}
          style={StyleSheet.absoluteFill}
        />
        <ViewfinderFrame hasError={status === 'noCode'} />
        <ViewfinderHint status={isCapturing ? 'reading' : status} />
      </View>
      <CameraControls
        isReady={status !== 'starting'}
        isCapturing={isCapturing}
        isTorchOn={isTorchOn}
        onCapture={takePhoto}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onTypeCode={onTypeCode}
      />
    </>
  );
}

function ViewfinderHint({ status }) {
  const { t } = useTranslation();
  const isError = status === 'noCode';
  const { color, tint } = isError ? tones.warning : tones.dark;

  return (
    <View style={[styles.hint, { backgroundColor: tint }]}>
      {isError && <AppIcon name="alert-circle" color={color} />}
      <AppText variant="label" color={color} isCentered style={styles.hintText}>
        {t(`pickups.camera.hints.${status}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: palette.secondary,
  },
  hint: {
    position: 'absolute',
    bottom: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '92%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  hintText: { flexShrink: 1 },
});
