import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import AppText from '../AppText';
import PillChip from '../PillChip';

export default function ProductBarHeader({ isSumMode, onToggleSumMode }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {t('stats.byItem')}
      </AppText>
      <PillChip
        role="switch"
        icon={isSumMode ? 'checkbox' : 'checkbox-outline'}
        label={t('stats.sum.toggle')}
        isSelected={isSumMode}
        onPress={onToggleSumMode}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs + 2 },
  title: { flex: 1, paddingLeft: space.xs },
});
