import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { usePlan } from '../../context/PlanContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import ScrollPage from '../ScrollPage';
import { sharedStyles } from '../sharedStyles';
import RestoreCandidateCard from './RestoreCandidateCard';

export default function RestorePreview({ preview, onSelectedChange }) {
  const { t } = useTranslation();
  const { isPaid } = usePlan();
  const formatDateAs = useDateFormatter();
  const { createdAt, photos, candidates } = preview;
  const details = [
    formatDateAs('time', createdAt),
    t('restore.boothCount', { count: candidates.length }),
    t('restore.photoCount', { count: photos.size }),
  ];

  return (
    <ScrollPage contentStyle={styles.page}>
      <View style={styles.summary}>
        <IconCircle icon="archive-outline" size={48} />
        <View style={sharedStyles.fill}>
          <AppText role="heading" variant="title">
            {t('restore.backupOf', { date: formatDateAs('fullDate', createdAt) })}
          </AppText>
          <AppText variant="small" color={palette.muted}>
            {details.join(' · ')}
          </AppText>
        </View>
      </View>
      {candidates.toReversed().map((candidate) => (
        <RestoreCandidateCard
          key={candidate.booth.id}
          candidate={candidate}
          onSelectedChange={(isSelected) => onSelectedChange(candidate.booth.id, isSelected)}
        />
      ))}
      <AppText variant="small" color={palette.muted} isCentered>
        {t(isPaid ? 'restore.paidNote' : 'restore.freeNote')}
      </AppText>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
});
