import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../components/ActionButton';
import RestorePreview from '../components/backup/RestorePreview';
import EmptyState from '../components/EmptyState';
import NoticeBanner from '../components/NoticeBanner';
import ScreenLayout from '../components/ScreenLayout';
import { space } from '../constants/theme';
import { useToastActions } from '../context/ToastContext';
import { useBackupRestore } from '../hooks/useBackupRestore';

export default function RestoreBackupScreen({ navigation }) {
  const { t } = useTranslation();
  const { showToast } = useToastActions();

  function handleRestored({ boothCount, archivedCount }) {
    const message = archivedCount > 0 ? t('restore.archived', { count: archivedCount }) : undefined;
    showToast({ title: t('restore.done', { count: boothCount }), message });
    if (navigation.isFocused()) navigation.popToTop();
  }

  const restore = useBackupRestore({ onRestored: handleRestored });

  if (!restore.preview) {
    const introduction = {
      icon: 'archive-outline',
      title: t('restore.chooseTitle'),
      message: t('restore.chooseMessage'),
    };
    const state = restore.failure ? { icon: 'document-outline', tone: 'error', ...restore.failure } : introduction;
    return (
      <ScreenLayout title={t('restore.title')}>
        <EmptyState {...state}>
          <ActionButton
            icon="folder-open-outline"
            label={t('restore.chooseFile')}
            isBusy={restore.isReading}
            onPress={restore.chooseFile}
          />
        </EmptyState>
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={t('restore.title')}
      subtitle={restore.preview.fileName}
      footer={<RestoreActions restore={restore} />}
    >
      <RestorePreview preview={restore.preview} onSelectedChange={restore.setCandidateSelected} />
    </ScreenLayout>
  );
}

function RestoreActions({ restore }) {
  const { t } = useTranslation();
  const { preview, failure, isReading, isRestoring } = restore;
  const count = preview.candidates.filter((candidate) => candidate.isSelected).length;

  return (
    <>
      {failure && <NoticeBanner tone="error" message={`${failure.title}. ${failure.message}`} style={styles.failure} />}
      <ActionButton
        label={count === 0 ? t('restore.nothingSelected') : t('restore.confirm', { count })}
        disabled={count === 0 || isReading}
        isBusy={isRestoring}
        onPress={restore.restoreSelection}
      />
      <ActionButton
        variant="text"
        label={t('restore.chooseAnother')}
        disabled={isRestoring}
        isBusy={isReading}
        onPress={restore.chooseFile}
      />
    </>
  );
}

const styles = StyleSheet.create({
  failure: { marginBottom: space.sm },
});
