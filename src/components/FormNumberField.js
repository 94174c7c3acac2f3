import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseWholeNumber, regroupEditedDigits } from '../domain/wholeNumber';
import TextField from './TextField';

/**
 * A whole-number field bound to react-hook-form. The form value is text: apply `parseWholeNumber` on submit.
 * It may stay blank unless `requiredMessage` is set.
 * `validate(number, formValues)` adds a rule, and returns a message or undefined.
 */
export default function FormNumberField({
  control,
  name,
  minValue = 0,
  maxValue,
  requiredMessage,
  validate,
  ...fieldProps
}) {
  const { t } = useTranslation();

  function validateNumber(text, formValues) {
    const { value: number, errorCode } = parseWholeNumber(text, maxValue);
    if (errorCode) return t(`validation.${errorCode}`, { maxValue });
    if (number === null) return requiredMessage;
    if (number < minValue) return t('validation.too_small', { minValue });
    return validate?.(number, formValues);
  }

  const { field, fieldState } = useController({ control, name, rules: { validate: validateNumber } });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      inputMode="numeric"
      // The iOS number pad has no return key. This adds a button above it.
      inputAccessoryViewButtonLabel={t('common.done')}
      onChangeText={(text) => onChange(regroupEditedDigits(value, text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
