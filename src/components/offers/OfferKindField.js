import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { palette, radii, space } from '../../constants/theme';
import AppIcon from '../AppIcon';
import PressableArea from '../PressableArea';
import OfferKindSummary, { OFFER_KINDS } from './OfferKindSummary';

export default function OfferKindField({ control, isReadOnly }) {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'kind', rules: { deps: ['productIds'] } }).field;

  return (
    <View role="radiogroup" aria-label={t('offers.kind')} style={styles.options}>
      {(isReadOnly ? [value] : OFFER_KINDS).map((kind) => (
        <PressableArea
          key={kind}
          role="radio"
          aria-checked={kind === value}
          disabled={isReadOnly}
          onPress={() => onChange(kind)}
          style={[styles.option, kind === value && styles.selectedOption]}
        >
          <OfferKindSummary kind={kind}>
            <AppIcon
              name={kind === value ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={kind === value ? palette.rose : palette.controlOutline}
            />
          </OfferKindSummary>
        </PressableArea>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.sm },
  option: {
    padding: space.md,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  selectedOption: { borderColor: palette.rose },
});
