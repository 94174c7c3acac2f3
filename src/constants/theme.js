export const palette = {
  rose: '#D81B60',
  roseDark: '#AD1457',
  roseTint: '#FDF2F8',
  roseSoft: '#FCE7F3',
  roseOnDark: '#F9A8D4',

  page: '#F7F7F9',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  track: '#EEEFF2',
  divider: '#E5E7EB',
  border: '#D1D5DB',
  controlOutline: '#8A93A3',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  translucentCard: 'rgba(255, 255, 255, 0.92)',
  transparent: 'transparent',

  text: '#111827',
  secondary: '#4B5563',
  muted: '#667085',
  inverse: '#FFFFFF',
  inverseSecondary: '#D1D5DB',

  success: '#047857',
  successTint: '#D1FAE5',
  successOnDark: '#34D399',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  warningOnDark: '#FCD34D',
  error: '#B91C1C',
  errorDark: '#991B1B',
  errorTint: '#FEE2E2',
  errorOnDark: '#FCA5A5',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  violet: '#6D28D9',
  violetTint: '#EDE9FE',
};

/** Text and background pairs that meet WCAG AA. */
export const tones = {
  neutral: { color: palette.secondary, tint: palette.inset },
  rose: { color: palette.roseDark, tint: palette.roseSoft },
  success: { color: palette.success, tint: palette.successTint },
  warning: { color: palette.warning, tint: palette.warningTint },
  error: { color: palette.error, tint: palette.errorTint },
  info: { color: palette.info, tint: palette.infoTint },
  violet: { color: palette.violet, tint: palette.violetTint },
  dark: { color: palette.inverse, tint: palette.text },
  light: { color: palette.secondary, tint: palette.translucentCard },
};

/** `color` is stored on the product and fills its bar; `tint` fills its tile. */
export const productColors = [
  { name: 'pink', color: '#EC4899', tint: '#FCE7F3' },
  { name: 'orange', color: '#F97316', tint: '#FFEDD5' },
  { name: 'yellow', color: '#EAB308', tint: '#FEF3C7' },
  { name: 'green', color: '#10B981', tint: '#D1FAE5' },
  { name: 'sky', color: '#0EA5E9', tint: '#DBEAFE' },
  { name: 'indigo', color: '#6366F1', tint: '#E0E7FF' },
  { name: 'violet', color: '#8B5CF6', tint: '#EDE9FE' },
  { name: 'slate', color: '#64748B', tint: '#E2E8F0' },
];

/** `color` on `tint` draws a member's avatar; `accent` fills their bar segment. */
export const memberColors = [
  { ...tones.rose, accent: '#EC4899' },
  { ...tones.info, accent: '#3B82F6' },
  { ...tones.success, accent: '#10B981' },
  { ...tones.warning, accent: '#EAB308' },
  { ...tones.violet, accent: '#8B5CF6' },
  { color: '#9A3412', tint: '#FFEDD5', accent: '#F97316' },
];

export const fontFamilies = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
};

export const typography = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold },
  title: { fontSize: 20, lineHeight: 26, fontFamily: fontFamilies.bold, letterSpacing: -0.2 },
  figure: { fontSize: 26, lineHeight: 32, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  display: { fontSize: 34, lineHeight: 42, fontFamily: fontFamilies.bold, letterSpacing: -0.8 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, page: 16, tileGap: 10 };

export const radii = { small: 8, field: 12, card: 18, sheet: 26, pill: 999 };

export const sizes = {
  touchTarget: 48,
  button: 54,
  chip: 36,
  field: 50,
  header: 58,
  contentMaxWidth: 640,
  sheetMaxWidth: 520,
  sideCartWidth: 300,
  tabletMinWidth: 700,
};

export const elevations = {
  card: { boxShadow: '0 1px 6px rgba(17, 24, 39, 0.06)' },
  bar: { boxShadow: '0 -4px 16px rgba(17, 24, 39, 0.08)' },
  floating: { boxShadow: '0 8px 20px rgba(17, 24, 39, 0.25)' },
  accent: { boxShadow: '0 4px 10px rgba(216, 27, 96, 0.25)' },
};

export const durations = { enterMs: 220, exitMs: 160 };

/** Upper bounds on the system font scale: `fixed` is for controls whose box cannot grow with the text. */
export const maxFontScales = { default: 1.6, fixed: 1.3 };
