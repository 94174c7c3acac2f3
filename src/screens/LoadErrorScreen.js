import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import ActionButton from '../components/ActionButton';
import EmptyState from '../components/EmptyState';
import OverlayHost from '../components/OverlayHost';
import { sharedStyles } from '../components/sharedStyles';
import { useDatabaseRecovery } from '../hooks/useDatabaseRecovery';

// An intact file is never replaced: it opens again after an update, or once there is free storage.
const CAUSES = {
  database_damaged: { icon: 'bandage-outline', tone: 'error', isFileIntact: false },
  database_too_new: { icon: 'arrow-up-circle-outline', tone: 'rose', isFileIntact: true },
  storage_full: { icon: 'server-outline', tone: 'warning', isFileIntact: true },
  unknown: { icon: 'alert-circle-outline', tone: 'error', isFileIntact: false },
};

/** Shown in place of the navigator when the database fails to open with `error`. */
export default function LoadErrorScreen({ error, onRetry }) {
  const { t } = useTranslation();
  const { shareDatabase, isPreparingShare, startNewDatabase } = useDatabaseRecovery(onRetry);
  const cause = Object.hasOwn(CAUSES, error.code) ? error.code : 'unknown';
  const { icon, tone, isFileIntact } = CAUSES[cause];

  return (
    <OverlayHost>
      <SafeAreaView style={sharedStyles.fill}>
        <EmptyState
          icon={icon}
          tone={tone}
          title={t(`recovery.causes.${cause}.title`)}
          message={t(`recovery.causes.${cause}.message`)}
        >
          <ActionButton icon="refresh" label={t('common.retry')} onPress={onRetry} />
          {!isFileIntact && (
            <>
              <ActionButton
                variant="secondary"
                icon="share-outline"
                label={t('recovery.share')}
                isBusy={isPreparingShare}
                onPress={shareDatabase}
              />
              <ActionButton variant="dangerText" label={t('recovery.startNew.action')} onPress={startNewDatabase} />
            </>
          )}
        </EmptyState>
      </SafeAreaView>
    </OverlayHost>
  );
}
