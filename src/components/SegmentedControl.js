import { StyleSheet, View } from 'react-native';

import { elevations, maxFontScales, palette, radii, space } from '../constants/theme';
import AppText from './AppText';
import PressableArea from './PressableArea';

/** A single choice among `options` of `{ value, label }`. `label` names the group for screen readers. */
export default function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const canWrap = option.label.includes(' ');
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, canWrap && styles.wrappingSegment, options.length === 2 && styles.halfSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                color={isSelected ? palette.rose : palette.secondary}
                isCentered
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.pill, backgroundColor: palette.track },
  segment: { flexGrow: 1, padding: space.xs },
  wrappingSegment: { flexShrink: 1 },
  halfSegment: { flexBasis: 0 },
  thumb: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.xs, borderRadius: radii.pill },
  selectedThumb: { backgroundColor: palette.card, ...elevations.card },
});
