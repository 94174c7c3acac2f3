import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import ActionButton from '../ActionButton';
import AmountLine from '../AmountLine';
import AppText from '../AppText';
import Divider from '../Divider';
import IconCircle from '../IconCircle';
import SurfaceCard from '../SurfaceCard';

/** Without `onAddMembers` the card has no button. */
export default function NoMembersCard({ revenue, onAddMembers }) {
  const { t } = useTranslation();

  return (
    <SurfaceCard style={styles.card}>
      <AmountLine amount={revenue} variant="figure">
        <AppText role="heading" weight="bold">
          {t('settlement.revenue')}
        </AppText>
      </AmountLine>
      <Divider />
      <View style={styles.prompt}>
        <IconCircle icon="people" size={56} />
        <AppText color={palette.secondary} isCentered>
          {t('settlement.noMembers')}
        </AppText>
      </View>
      {onAddMembers && <ActionButton icon="person-add" label={t('settlement.addMembers')} onPress={onAddMembers} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  prompt: { alignItems: 'center', gap: space.md },
});
