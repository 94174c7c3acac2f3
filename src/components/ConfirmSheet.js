import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import IconCircle from './IconCircle';

/**
 * The app's dialog. It closes with true for `confirmLabel`, false for `cancelLabel` and undefined when dismissed.
 * `tone` 'error' marks the action as destructive. `cancelLabel` null leaves one button.
 */
export default function ConfirmSheet({
  title,
  message,
  icon = 'warning',
  tone = 'warning',
  confirmLabel,
  cancelLabel,
  isConfirmDisabled,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const footer = (
    <>
      <ActionButton
        label={confirmLabel}
        variant={tone === 'error' ? 'danger' : 'primary'}
        disabled={isConfirmDisabled}
        onPress={() => onClose(true)}
      />
      {cancelLabel !== null && (
        <ActionButton label={cancelLabel ?? t('common.cancel')} variant="text" onPress={() => onClose(false)} />
      )}
    </>
  );

  return (
    <BottomSheet label={title} footer={footer}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={64} />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color={palette.secondary} isCentered style={styles.message}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.xs },
  title: { alignSelf: 'stretch', marginTop: space.sm },
  message: { alignSelf: 'stretch' },
});
