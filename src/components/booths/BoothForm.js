import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BOOTH_NAME_LENGTH, MAX_EVENT_NAME_LENGTH } from '../../constants/limits';
import { insertBooth, updateBooth } from '../../db/booths';
import { buildBoothFormValues, parseBoothFormValues } from '../../domain/boothForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlanGatedWrite } from '../../hooks/usePlanGatedWrite';
import { countCodePoints } from '../../utils/text';
import ActionButton from '../ActionButton';
import FormTextField from '../FormTextField';
import ReadOnlyBanner from '../ReadOnlyBanner';
import ScreenLayout from '../ScreenLayout';
import ScrollPage from '../ScrollPage';
import EventDateFields from './EventDateFields';
import MemberListCard from './MemberListCard';

/** Edits `booth`, or creates one when it is null. `memberUsages` is the result of `listMemberUsages`. */
export default function BoothForm({ title, booth, memberUsages }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeWithinPlan = usePlanGatedWrite();
  const pageRef = useRef(null);
  const { control, formState, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    defaultValues: buildBoothFormValues(booth),
  });
  const disableGuard = useDiscardGuard(formState.isDirty);

  async function saveBooth(values) {
    const params = parseBoothFormValues(values);
    const { isSaved } = booth
      ? await writeWithinPlan(updateBooth, { ...params, boothId: booth.id })
      : await writeWithinPlan(insertBooth, params, { isReadOnlyExempt: true });
    if (!isSaved) return;
    disableGuard();
    navigation.goBack();
  }

  // An invalid text field is revealed by receiving focus, which a date field cannot.
  function revealDateError(errors) {
    if (errors.endDate) pageRef.current.scrollTo({ y: 0 });
  }

  const [submitForm, isSaving] = useAsyncAction(() => handleSubmit(saveBooth, revealDateError)());
  const saveButton = (
    <ActionButton
      label={t('common.save')}
      disabled={Boolean(booth?.readOnlyReason)}
      isBusy={isSaving}
      onPress={submitForm}
    />
  );

  return (
    <ScreenLayout isModal title={title} footer={saveButton}>
      <ScrollPage ref={pageRef}>
        {booth && <ReadOnlyBanner booth={booth} />}
        <BoothNameField control={control} storedName={booth?.name} />
        <FormTextField
          control={control}
          name="eventName"
          label={t('boothEditor.eventName')}
          placeholder={t('common.optional')}
          maxLength={MAX_EVENT_NAME_LENGTH}
        />
        <EventDateFields control={control} trigger={trigger} />
        <MemberListCard control={control} trigger={trigger} memberUsages={memberUsages} />
      </ScrollPage>
    </ScreenLayout>
  );
}

// Storage accepts longer names than the form, so the length limit applies only once `storedName` is edited.
function BoothNameField({ control, storedName }) {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'name' });

  function validateLength(text, values) {
    if (values.name === storedName || countCodePoints(text) <= MAX_BOOTH_NAME_LENGTH) return undefined;
    return t('validation.tooLong', { maxLength: MAX_BOOTH_NAME_LENGTH });
  }

  const isExemptFromLimit = name === storedName && countCodePoints(name) > MAX_BOOTH_NAME_LENGTH;
  return (
    <FormTextField
      control={control}
      name="name"
      label={t('boothEditor.name')}
      placeholder={t('boothEditor.namePlaceholder')}
      requiredMessage={t('boothEditor.nameRequired')}
      validate={validateLength}
      counterLimit={isExemptFromLimit ? undefined : MAX_BOOTH_NAME_LENGTH}
      autoCorrect={false}
      autoFocus={storedName === undefined}
    />
  );
}
