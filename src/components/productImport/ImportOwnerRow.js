import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, space } from '../../constants/theme';
import { NEW_MEMBER_OWNER, SHARED_OWNER } from '../../domain/importPlan';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import IconCircle from '../IconCircle';
import PressableArea from '../PressableArea';
import { sharedStyles } from '../sharedStyles';

/** `owner` is one of the `unknownOwners` of `planImport`. */
export default function ImportOwnerRow({ owner, members, onPress }) {
  const { t } = useTranslation();
  const { ownerName, ownerChoice, productCount } = owner;

  function describeChoice() {
    if (ownerChoice === null) return t('productImport.chooseOwner');
    if (ownerChoice === SHARED_OWNER) return t('common.shared');
    if (ownerChoice === NEW_MEMBER_OWNER) return t('productImport.newMember');
    return members.find((member) => member.id === ownerChoice).name;
  }

  return (
    <PressableArea onPress={onPress} style={styles.row}>
      <IconCircle size={36} icon={ownerChoice ? 'checkmark' : 'help'} tone={ownerChoice ? 'success' : 'warning'} />
      <View style={sharedStyles.fill}>
        <AppText weight="semibold" numberOfLines={2}>
          {ownerName}
        </AppText>
        <AppText variant="small" color={palette.muted}>
          {t('common.itemCount', { count: productCount })}
        </AppText>
      </View>
      <AppText
        variant="label"
        color={ownerChoice ? palette.text : palette.rose}
        numberOfLines={2}
        style={styles.choice}
      >
        {describeChoice()}
      </AppText>
      <AppIcon name="chevron-down" size={16} color={palette.muted} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  choice: { maxWidth: '35%', marginRight: -space.sm },
});
