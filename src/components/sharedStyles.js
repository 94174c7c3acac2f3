import { StyleSheet } from 'react-native';

import { palette, radii, sizes, space } from '../constants/theme';

const centeredColumn = { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' };

export const sharedStyles = StyleSheet.create({
  fill: { flex: 1 },
  /** Limits content to a readable width on a tablet. */
  centeredColumn,
  /** The `contentContainerStyle` of a page of cards or fields. */
  pageContent: { ...centeredColumn, gap: space.lg, padding: space.page },
  /** The `contentContainerStyle` of a virtualized list of CardSegments. */
  listContent: { ...centeredColumn, flexGrow: 1, paddingHorizontal: space.page, paddingBottom: space.page },
  fieldBox: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.field,
    paddingHorizontal: space.md + 2,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.field,
    backgroundColor: palette.card,
  },
  invalidFieldBox: { borderColor: palette.error },
});
