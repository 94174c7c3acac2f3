import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PICKUP_CODE_LENGTH } from '../../constants/limits';
import { useOpenOverlay } from '../../context/OverlayContext';
import { normalizeTypedCode } from '../../domain/pickupCode';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import ActionButton from '../ActionButton';
import BottomSheet from '../BottomSheet';
import DiscardChangesSheet from '../DiscardChangesSheet';
import FormTextField from '../FormTextField';

/** Closes with the result of `saveCode(code)`. A failed save has none, and leaves the sheet open with its text. */
export default function TypeCodeSheet({ saveCode, onClose }) {
  const { t } = useTranslation();
  const openOverlay = useOpenOverlay();
  const { control, getValues, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const [submitCode, isSaving] = useAsyncAction(
    handleSubmit(async ({ code }) => {
      const result = await saveCode(normalizeTypedCode(code));
      if (result) onClose(result);
    }),
  );

  return (
    <BottomSheet
      title={t('pickups.typeCode.title')}
      canDismiss={() => normalizeTypedCode(getValues('code')) === '' || openOverlay(DiscardChangesSheet)}
      footer={<ActionButton label={t('common.save')} isBusy={isSaving} onPress={submitCode} />}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('pickups.typeCode.label')}
        hint={t('pickups.typeCode.hint')}
        requiredMessage={t('pickups.typeCode.required')}
        maxLength={MAX_PICKUP_CODE_LENGTH}
        hasCounter={false}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => submitCode()}
      />
    </BottomSheet>
  );
}
