import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FULL_SHARE_PERCENT, MAX_MEMBER_NAME_LENGTH } from '../../constants/limits';
import { maxFontScales, palette, space } from '../../constants/theme';
import { useViewport } from '../../context/ViewportContext';
import { hasDuplicateName } from '../../domain/boothForm';
import FieldFrame from '../FieldFrame';
import FormNumberField from '../FormNumberField';
import FormTextField from '../FormTextField';
import IconButton from '../IconButton';
import MemberAvatar from '../MemberAvatar';
import { sharedStyles } from '../sharedStyles';

// Three digits and the percent sign at font scale 1.
const SHARE_FIELD_WIDTH = 78;

/** The name and share of the member at `index` in the booth form, with the first of their `errors` below. */
export default function MemberFieldRow({ control, index, errors, isShareHidden, onRemove }) {
  const { t } = useTranslation();
  const { fontScale } = useViewport();
  const name = useWatch({ control, name: `members.${index}.name`, defaultValue: '' });
  const number = index + 1;
  const error = errors?.name ?? (isShareHidden ? undefined : errors?.sharePercent);

  function validateUniqueName(_name, values) {
    return hasDuplicateName(values.members, index) ? t('boothMembers.duplicateName') : undefined;
  }

  return (
    <FieldFrame error={error?.message}>
      <View style={styles.row}>
        <MemberAvatar member={{ name, position: index }} />
        <FormTextField
          control={control}
          name={`members.${index}.name`}
          aria-label={t('boothMembers.nameLabel', { number })}
          placeholder={t('boothMembers.namePlaceholder')}
          maxLength={MAX_MEMBER_NAME_LENGTH}
          hasCounter={false}
          requiredMessage={t('boothMembers.nameRequired')}
          validate={validateUniqueName}
          isErrorTextHidden
          autoCorrect={false}
          style={sharedStyles.fill}
        />
        {!isShareHidden && (
          <FormNumberField
            control={control}
            name={`members.${index}.sharePercent`}
            aria-label={t('boothMembers.shareLabel', { number })}
            placeholder="0"
            suffix="%"
            maxValue={FULL_SHARE_PERCENT}
            isErrorTextHidden
            selectTextOnFocus
            style={{ width: SHARE_FIELD_WIDTH * Math.min(Math.max(fontScale, 1), maxFontScales.default) }}
            inputStyle={styles.shareInput}
          />
        )}
        <IconButton
          icon="close-circle-outline"
          color={palette.muted}
          label={t(name === '' ? 'boothMembers.removeUnnamedLabel' : 'boothMembers.removeLabel', { name, number })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  shareInput: { textAlign: 'right' },
  removeButton: { marginLeft: -space.sm, marginRight: -space.md },
});
