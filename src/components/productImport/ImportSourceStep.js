import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { space } from '../../constants/theme';
import { describeError } from '../../utils/AppError';
import ActionButton from '../ActionButton';
import NoticeBanner from '../NoticeBanner';
import ReadOnlyBanner from '../ReadOnlyBanner';
import ScreenLayout from '../ScreenLayout';
import ScrollPage from '../ScrollPage';
import SegmentedControl from '../SegmentedControl';
import TextField from '../TextField';
import ImportFormatGuide from './ImportFormatGuide';

const MODES = ['file', 'paste'];

/** `source` is the result of `useImportSource`. */
export default function ImportSourceStep({ booth, source }) {
  const { t } = useTranslation();
  const { mode, pastedText, error } = source;
  const isPasting = mode === 'paste';

  function submitSource() {
    Keyboard.dismiss();
    source.readSource();
  }

  const footer = (
    <>
      {error && (
        <NoticeBanner tone="error" message={describeError(t, error, 'productImport.readFailed')} style={styles.error} />
      )}
      <ActionButton
        icon={isPasting ? 'eye-outline' : 'document-outline'}
        label={t(isPasting ? 'productImport.preview' : 'productImport.chooseFile')}
        disabled={booth.readOnlyReason !== null || (isPasting && pastedText.trim() === '')}
        isBusy={source.isReading}
        onPress={submitSource}
      />
    </>
  );

  return (
    <ScreenLayout title={t('productImport.title')} subtitle={booth.name} footer={footer}>
      <ScrollPage>
        <ReadOnlyBanner booth={booth} />
        <SegmentedControl
          label={t('productImport.source')}
          options={MODES.map((value) => ({ value, label: t(`productImport.modes.${value}`) }))}
          value={mode}
          onChange={source.changeMode}
        />
        {isPasting && (
          <TextField
            label={t('productImport.pastedRows')}
            placeholder={t('productImport.pastePlaceholder')}
            value={pastedText}
            onChangeText={source.setPastedText}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            inputStyle={styles.pasteInput}
          />
        )}
        <ImportFormatGuide />
      </ScrollPage>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: space.sm },
  pasteInput: { height: 160 },
});
