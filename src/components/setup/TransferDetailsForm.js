import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { MAX_ACCOUNT_FIELD_LENGTH } from '../../constants/limits';
import { palette } from '../../constants/theme';
import { saveTransferDetails } from '../../db/transferDetails';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDatabaseWrite } from '../../hooks/useDatabaseWrite';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftPhoto } from '../../hooks/useDraftPhoto';
import { normalizeText } from '../../utils/text';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import FormTextField from '../FormTextField';
import ReadOnlyBanner from '../ReadOnlyBanner';
import ScreenLayout from '../ScreenLayout';
import ScrollPage from '../ScrollPage';
import TransferQrCard from './TransferQrCard';

// The image is often a whole screenshot of a bank app, in which the code must stay sharp enough to scan.
const QR_PICKER_OPTIONS = { maxDimension: 1_600, jpegQuality: 90, isCroppedToSquare: false };
// Both keyboards have digits and a hyphen.
const ACCOUNT_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad';

export default function TransferDetailsForm({ booth }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeDatabase = useDatabaseWrite();
  const { bankName, accountNumber, accountHolder, transferQrPhotoName } = booth;
  const form = useForm({ defaultValues: { bankName, accountNumber, accountHolder, transferQrPhotoName } });
  const { control, formState, handleSubmit, setFocus } = form;
  const photo = useDraftPhoto({
    form,
    name: 'transferQrPhotoName',
    menuTitle: t('transferDetails.qrImage'),
    pickerOptions: QR_PICKER_OPTIONS,
  });
  const disableGuard = useDiscardGuard(formState.isDirty);
  const isReadOnly = booth.readOnlyReason !== null;

  const [saveDetails, isSaving] = useAsyncAction(
    handleSubmit(async (values) => {
      const { isSaved } = await writeDatabase(saveTransferDetails, {
        boothId: booth.id,
        bankName: normalizeText(values.bankName),
        accountNumber: normalizeText(values.accountNumber),
        accountHolder: normalizeText(values.accountHolder),
        transferQrPhotoName: values.transferQrPhotoName,
      });
      if (!isSaved) return;
      disableGuard();
      navigation.goBack();
    }),
  );

  function getFieldProps(name, nextFieldName) {
    return {
      control,
      name,
      label: t(`transferDetails.${name}`),
      placeholder: t(`transferDetails.placeholders.${name}`),
      maxLength: MAX_ACCOUNT_FIELD_LENGTH,
      readOnly: isReadOnly,
      autoCorrect: false,
      hasCounter: false,
      ...(nextFieldName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextFieldName),
      }),
    };
  }

  const saveButton = (
    <ActionButton label={t('common.save')} disabled={photo.isPicking} isBusy={isSaving} onPress={saveDetails} />
  );

  return (
    <ScreenLayout isModal title={t('transferDetails.title')} subtitle={booth.name} footer={!isReadOnly && saveButton}>
      <ScrollPage>
        <ReadOnlyBanner booth={booth} />
        <AppText color={palette.secondary}>{t('transferDetails.message')}</AppText>
        <FormTextField {...getFieldProps('bankName', 'accountNumber')} />
        <FormTextField {...getFieldProps('accountNumber', 'accountHolder')} keyboardType={ACCOUNT_NUMBER_KEYBOARD} />
        <FormTextField {...getFieldProps('accountHolder')} />
        <TransferQrCard photo={photo} isReadOnly={isReadOnly} />
      </ScrollPage>
    </ScreenLayout>
  );
}
