import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { palette, sizes, space } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { useToastActions } from '../../context/ToastContext';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import IconCircle from '../IconCircle';

const NOTICES = {
  undetermined: { icon: 'camera', retryLabelKey: 'pickups.camera.allow' },
  denied: { icon: 'camera', retryLabelKey: 'pickups.camera.allow', hasSettingsLink: true },
  blocked: { icon: 'lock-closed', hasSettingsLink: true },
  unavailable: { icon: 'videocam-off', retryLabelKey: 'common.retry' },
};

/** Takes the place of the live picture, says why, and offers what can still be done. `reason` is a key of NOTICES. */
export default function CameraNotice({ reason, onRetry, onTypeCode }) {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showToast } = useToastActions();
  const { icon, retryLabelKey, hasSettingsLink } = NOTICES[reason];

  async function openSettings() {
    try {
      await links.openSystemSettings();
    } catch {
      showToast({
        tone: 'error',
        title: t('pickups.toasts.settingsFailed'),
        message: t('pickups.toasts.settingsFailedHint'),
      });
    }
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.explanation}>
        <IconCircle icon={icon} size={88} />
        <AppText role="heading" variant="title" color={palette.inverse} isCentered style={styles.title}>
          {t(`pickups.camera.${reason}.title`)}
        </AppText>
        <AppText color={palette.inverseSecondary} isCentered>
          {t(`pickups.camera.${reason}.message`)}
        </AppText>
      </View>
      {retryLabelKey && <ActionButton label={t(retryLabelKey)} onPress={onRetry} />}
      {hasSettingsLink && (
        <ActionButton
          variant={retryLabelKey ? 'neutral' : 'primary'}
          label={t('pickups.camera.openSettings')}
          onPress={openSettings}
        />
      )}
      <ActionButton variant="neutral" icon="keypad" label={t('pickups.typeCode.title')} onPress={onTypeCode} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    padding: space.page,
  },
  explanation: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  title: { marginTop: space.sm },
});
