import { fontFamilies, palette, radii, space } from '../../src/constants/theme';

const INPUT_STYLE = {
  alignSelf: 'stretch',
  padding: space.lg,
  border: `1px solid ${palette.border}`,
  borderRadius: radii.field,
  color: palette.text,
  font: `20px ${fontFamilies.semibold}`,
  outlineColor: palette.rose,
};

function InlineCalendar({ day, onChange }) {
  function handleChange(event) {
    if (event.target.value) onChange(event.target.value);
  }

  return (
    <input
      type="date"
      aria-label="Date"
      max="9999-12-31"
      defaultValue={day}
      onChange={handleChange}
      style={INPUT_STYLE}
    />
  );
}

export const browserDatePicker = { InlineCalendar };
