import { useEffect, useEffectEvent } from 'react';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FULL_SHARE_PERCENT, MAX_MEMBER_COUNT } from '../../constants/limits';
import { palette, space } from '../../constants/theme';
import { useToastActions } from '../../context/ToastContext';
import { buildNewMemberValues, sumSharePercents } from '../../domain/boothForm';
import { useMemberRemovalPrompt } from '../../hooks/useMemberRemovalPrompt';
import ActionButton from '../ActionButton';
import AppText from '../AppText';
import StatusBadge from '../StatusBadge';
import SurfaceCard from '../SurfaceCard';
import SwitchRow from '../SwitchRow';
import MemberFieldRow from './MemberFieldRow';

/** The `members` and `isEqualSplit` fields of the booth form. */
export default function MemberListCard({ control, trigger, memberUsages }) {
  const { t } = useTranslation();
  const { showToast } = useToastActions();
  const confirmRemoval = useMemberRemovalPrompt();
  const { fields, append, remove } = useFieldArray({ control, name: 'members' });
  const { field: equalSplitField } = useController({ control, name: 'isEqualSplit' });
  const { errors } = useFormState({ control, name: 'members' });
  const members = useWatch({ control, name: 'members' });

  const isEqualSplit = equalSplitField.value;
  const summary = summarizeSplit(t, members, isEqualSplit);

  // Editing or removing one member can resolve another member's duplicate name.
  const revalidateNames = useEffectEvent(() => {
    fields.forEach((_field, index) => {
      if (errors.members?.[index]?.name) trigger(`members.${index}.name`);
    });
  });
  useEffect(() => revalidateNames(), [members]);

  function addMember() {
    if (fields.length < MAX_MEMBER_COUNT) append(buildNewMemberValues(members));
    else showToast({ tone: 'warning', title: t('errors.member_limit', { maxCount: MAX_MEMBER_COUNT }) });
  }

  async function removeMember(index) {
    const usage = memberUsages.find(({ id }) => id === fields[index].memberId);
    if (!usage || (await confirmRemoval(usage))) remove(index);
  }

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.spacedRow}>
          <AppText role="heading" variant="heading">
            {t('boothMembers.title')}
          </AppText>
          {summary.badge && <StatusBadge {...summary.badge} />}
        </View>
        <AppText variant="small" color={palette.muted}>
          {summary.hint}
        </AppText>
      </View>
      {fields.map((field, index) => (
        <MemberFieldRow
          key={field.id}
          control={control}
          index={index}
          errors={errors.members?.[index]}
          isShareHidden={isEqualSplit}
          onRemove={() => removeMember(index)}
        />
      ))}
      <View style={styles.spacedRow}>
        <ActionButton
          variant="text"
          icon="add"
          label={t('boothMembers.add')}
          onPress={addMember}
          style={styles.addButton}
        />
        {fields.length > 0 && (
          <SwitchRow
            label={t('boothMembers.splitEqually')}
            labelVariant="label"
            value={isEqualSplit}
            onChange={equalSplitField.onChange}
          />
        )}
      </View>
      {summary.warning && (
        <AppText variant="small" color={palette.warning} style={styles.warning}>
          {summary.warning}
        </AppText>
      )}
    </SurfaceCard>
  );
}

function summarizeSplit(t, members, isEqualSplit) {
  if (members.length === 0) return { hint: t('boothMembers.emptyHint') };
  if (isEqualSplit) {
    const label = t('boothMembers.equalShare', { memberCount: members.length });
    return { hint: t('boothMembers.equalHint'), badge: { label, tone: 'success' } };
  }

  const percent = sumSharePercents(members);
  const isComplete = percent === FULL_SHARE_PERCENT;
  return {
    hint: t('boothMembers.shareHint'),
    badge: { label: t('boothMembers.total', { percent }), tone: isComplete ? 'success' : 'warning' },
    warning: isComplete ? null : t('boothMembers.totalWarning'),
  };
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.sm },
  header: { gap: space.xs },
  spacedRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  addButton: { marginLeft: -space.sm, paddingHorizontal: space.sm },
  warning: { marginBottom: space.sm },
});
