import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Divider from '../components/Divider';
import ListRow from '../components/ListRow';
import ScreenLayout from '../components/ScreenLayout';
import ScrollPage from '../components/ScrollPage';
import StallIllustration from '../components/StallIllustration';
import StatusBadge from '../components/StatusBadge';
import SurfaceCard from '../components/SurfaceCard';
import { palette, space } from '../constants/theme';
import { usePlan } from '../context/PlanContext';
import { useServices } from '../context/ServicesContext';
import { useBackupSharing } from '../hooks/useBackupSharing';
import { useDateFormatter } from '../hooks/useDateFormatter';

export default function AppSettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const { appVersion } = useServices();

  return (
    <ScreenLayout title={t('settings.title')}>
      <ScrollPage>
        <SurfaceCard isList>
          <ListRow icon="sparkles-outline" label={t('settings.plan')} onPress={() => navigation.navigate('Plan')}>
            <StatusBadge
              tone={isPaid ? 'rose' : 'neutral'}
              label={t(isPaid ? 'settings.paidPlan' : 'settings.freePlan')}
            />
          </ListRow>
        </SurfaceCard>

        <View style={styles.section}>
          <SurfaceCard isList>
            <BackupRow />
            <Divider />
            <ListRow
              icon="download-outline"
              label={t('settings.restore')}
              description={t('settings.restoreDescription')}
              onPress={() => navigation.navigate('RestoreBackup')}
            />
          </SurfaceCard>
          <AppText variant="small" color={palette.muted} style={styles.note}>
            {t('settings.backupNote')}
          </AppText>
        </View>

        <SurfaceCard isList>
          <ListRow
            icon="shield-checkmark-outline"
            label={t('settings.privacy')}
            onPress={() => navigation.navigate('LegalDocument', { document: 'privacy' })}
          />
          <Divider />
          <ListRow
            icon="document-text-outline"
            label={t('settings.terms')}
            onPress={() => navigation.navigate('LegalDocument', { document: 'terms' })}
          />
        </SurfaceCard>

        <View style={styles.about}>
          <StallIllustration size={64} />
          <AppText weight="bold">{t('settings.appName')}</AppText>
          <AppText variant="small" color={palette.muted}>
            {t('settings.version', { version: appVersion })}
          </AppText>
        </View>
      </ScrollPage>
    </ScreenLayout>
  );
}

function BackupRow() {
  const { t } = useTranslation();
  const formatDateAs = useDateFormatter();
  const { shareBackup, isBackingUp, lastBackupAt } = useBackupSharing();
  const history = lastBackupAt
    ? t('backup.lastBackup', { date: formatDateAs('fullDate', lastBackupAt), time: formatDateAs('time', lastBackupAt) })
    : t('backup.never');

  return (
    <ListRow
      icon="share-outline"
      label={t('backup.action')}
      description={isBackingUp ? t('backup.inProgress') : history}
      hasChevron={!isBackingUp}
      aria-busy={isBackingUp}
      onPress={shareBackup}
    >
      {isBackingUp && <ActivityIndicator color={palette.rose} aria-hidden />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  note: { paddingHorizontal: space.xs },
  about: { alignItems: 'center', gap: space.xs, paddingVertical: space.lg },
});
