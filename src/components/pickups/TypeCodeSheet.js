import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PICKUP_CODE_LENGTH } from '../../constants/limits';
import { normalizeTypedCode } from '../../domain/pickupCode';
import FormSheet from '../FormSheet';
import FormTextField from '../FormTextField';

/** `saveCode(code)` resolves with `{ isSaved }`. After a failure the sheet stays open with its text. */
export default function TypeCodeSheet({ saveCode, onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { code: '' } });
  const saveValues = ({ code }) => saveCode(normalizeTypedCode(code));
  const submitFromKeyboard = form.handleSubmit(async (values) => {
    const { isSaved } = await saveValues(values);
    if (isSaved) onClose();
  });

  return (
    <FormSheet form={form} title={t('pickups.typeCode.title')} onSave={saveValues} onClose={onClose}>
      <FormTextField
        control={form.control}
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
        onSubmitEditing={submitFromKeyboard}
      />
    </FormSheet>
  );
}
