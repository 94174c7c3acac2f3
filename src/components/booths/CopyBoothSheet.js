import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import BottomSheet from '../BottomSheet';
import IconCircle from '../IconCircle';
import NoticeBanner from '../NoticeBanner';
import { sharedStyles } from '../sharedStyles';

const COPY_EFFECTS = [
  { key: 'kept', icon: 'copy-outline', tone: 'rose' },
  { key: 'stock', icon: 'cube-outline', tone: 'info' },
  { key: 'omitted', icon: 'receipt-outline', tone: 'neutral' },
];

/** Explains a copy, and closes with 'copy' or 'view_plan'. `archivesSource` is true when the plan has no room for it. */
export default function CopyBoothSheet({ archivesSource, onClose }) {
  const { t } = useTranslation();
  const footer = archivesSource ? (
    <>
      <ActionButton label={t('boothCopy.archiveAndCopy')} onPress={() => onClose('copy')} />
      <ActionButton variant="text" label={t('boothCopy.keepBoth')} onPress={() => onClose('view_plan')} />
    </>
  ) : (
    <>
      <ActionButton label={t('boothCopy.confirm')} onPress={() => onClose('copy')} />
      <ActionButton variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet title={t('boothCopy.title')} footer={footer} contentStyle={styles.content}>
      {archivesSource && <NoticeBanner icon="lock-closed" message={t('boothCopy.archiveNotice')} />}
      {COPY_EFFECTS.map(({ key, icon, tone }) => (
        <View key={key} style={styles.effect}>
          <IconCircle icon={icon} tone={tone} />
          <View style={sharedStyles.fill}>
            <AppText weight="semibold">{t(`boothCopy.effects.${key}.title`)}</AppText>
            <AppText variant="small" color={palette.muted}>
              {t(`boothCopy.effects.${key}.description`)}
            </AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: space.xs },
  effect: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
