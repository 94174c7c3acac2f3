import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countCodePoints, normalizeText } from '../utils/text';
import TextField from './TextField';

/**
 * A TextField bound to react-hook-form. The form value is the raw text: apply `normalizeText` on submit.
 * `validate(normalizedText, formValues)` adds a rule, and returns a message or undefined.
 */
export default function FormTextField({
  control,
  name,
  maxLength,
  requiredMessage,
  validate,
  hasCounter = true,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateText(rawText, formValues) {
    const text = normalizeText(rawText);
    if (text === '' && requiredMessage) return requiredMessage;
    if (countCodePoints(text) > maxLength) return t('validation.tooLong', { maxLength });
    return validate?.(text, formValues);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateText } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      counterLimit={hasCounter ? maxLength : undefined}
      {...fieldProps}
    />
  );
}
