import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme';
import { useOpenOverlay } from '../context/OverlayContext';
import { useAsyncAction } from '../hooks/useAsyncAction';
import ActionButton from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import DiscardChangesSheet from './DiscardChangesSheet';
import { sharedStyles } from './sharedStyles';

/**
 * A sheet around the fields of `form`, a result of `useForm`. It asks before changes are discarded.
 * Save passes valid values to `onSave` and closes the sheet if that resolves with `{ isSaved: true }`.
 * `summary` stays in view above the buttons, and `onDelete` adds a Delete button.
 */
export default function FormSheet({ form, title, subtitle, summary, onSave, onDelete, onClose, children }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { isDirty } = useFormState({ control: form.control });

  const [submitForm, isSaving] = useAsyncAction(
    form.handleSubmit(async (values) => {
      const { isSaved } = await onSave(values);
      if (isSaved) onClose();
    }),
  );

  const header = Boolean(subtitle) && (
    <AppText variant="small" color={palette.muted} style={styles.subtitle}>
      {subtitle}
    </AppText>
  );
  const footer = (
    <>
      {summary}
      <View style={styles.actions}>
        {onDelete && <ActionButton variant="dangerText" label={t('common.delete')} onPress={onDelete} />}
        <ActionButton label={t('common.save')} isBusy={isSaving} onPress={submitForm} style={sharedStyles.fill} />
      </View>
    </>
  );

  return (
    <BottomSheet
      title={title}
      header={header}
      footer={footer}
      canDismiss={() => !isDirty || openOverlay(DiscardChangesSheet)}
    >
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginBottom: space.xs },
  actions: { flexDirection: 'row', gap: space.sm },
});
