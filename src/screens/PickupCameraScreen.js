import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../components/AppText';
import IconButton from '../components/IconButton';
import CameraNotice from '../components/pickups/CameraNotice';
import QrCamera from '../components/pickups/QrCamera';
import { maxFontScales, palette, sizes } from '../constants/theme';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { usePickupEntry } from '../hooks/usePickupEntry';

export default function PickupCameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { access, requestAccess } = useCameraAccess();
  const { enterDecodedCodes, enterTypedCode } = usePickupEntry(route.params.boothId);

  function renderContent() {
    if (access === null) return null;
    if (access === 'granted') return <QrCamera onDecode={enterDecodedCodes} onTypeCode={enterTypedCode} />;
    return <CameraNotice reason={access} onRetry={requestAccess} onTypeCode={enterTypedCode} />;
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          icon="close"
          size={26}
          color={palette.inverse}
          label={t('common.close')}
          onPress={navigation.goBack}
        />
        <AppText role="heading" variant="heading" color={palette.inverse} maxFontSizeMultiplier={maxFontScales.fixed}>
          {t('pickups.photographQr')}
        </AppText>
      </View>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.text },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.header },
});
