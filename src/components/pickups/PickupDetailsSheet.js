import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PICKUP_NOTE_LENGTH } from '../../constants/limits';
import { palette, radii, space } from '../../constants/theme';
import { usePickupEditor } from '../../hooks/usePickupEditor';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import FieldFrame from '../FieldFrame';
import FormTextField from '../FormTextField';
import PickupDetailsHeader from './PickupDetailsHeader';
import ViewOrderButton from './ViewOrderButton';

export default function PickupDetailsSheet({ pickup, isReadOnly = false, onClose }) {
  const { t } = useTranslation();
  const editor = usePickupEditor(pickup, onClose);

  function listActions() {
    if (isReadOnly) return [{ label: t('common.done'), onPress: onClose }];

    const isPending = pickup.status === 'pending';
    const closeLabel = t(isPending ? 'pickups.details.keepPending' : 'common.done');
    const closeAction = editor.hasNoteChanges
      ? { label: t('pickups.details.saveNote'), onPress: editor.saveNote }
      : { label: closeLabel, onPress: onClose };
    const statusAction = {
      label: t(isPending ? 'pickups.details.handOver' : 'pickups.details.markPending'),
      onPress: editor.toggleStatus,
    };
    return isPending ? [statusAction, closeAction] : [closeAction, statusAction];
  }

  const [mainAction, secondaryAction] = listActions();
  const footer = (
    <>
      <View style={styles.buttonRow}>
        <ViewOrderButton rawCode={pickup.rawCode} style={styles.rowButton} />
        <ActionButton {...mainAction} style={styles.rowButton} />
      </View>
      {secondaryAction && <ActionButton {...secondaryAction} variant="text" />}
    </>
  );

  return (
    <BottomSheet
      label={t('pickups.details.title')}
      header={<PickupDetailsHeader pickup={pickup} onDelete={isReadOnly ? undefined : editor.deletePickup} />}
      footer={footer}
      canDismiss={editor.confirmDiscard}
    >
      {!isReadOnly && (
        <FormTextField
          control={editor.control}
          name="note"
          label={t('pickups.details.note')}
          placeholder={t('pickups.details.notePlaceholder')}
          maxLength={MAX_PICKUP_NOTE_LENGTH}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
        />
      )}
      {isReadOnly && pickup.note !== '' && <SelectableField label={t('pickups.details.note')} text={pickup.note} />}
      <SelectableField label={t('pickups.details.fullCode')} text={pickup.rawCode} />
    </BottomSheet>
  );
}

function SelectableField({ label, text }) {
  return (
    <FieldFrame label={label}>
      <View style={styles.textBox}>
        <AppText variant="small" color={palette.secondary} selectable>
          {text}
        </AppText>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', gap: space.sm },
  rowButton: { flex: 1, paddingHorizontal: space.md },
  textBox: { padding: space.md, borderRadius: radii.field, backgroundColor: palette.inset },
});
