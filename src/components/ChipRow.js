import { ScrollView, StyleSheet } from 'react-native';

import { space } from '../constants/theme';

/** A full-width row of PillChips that scrolls horizontally. */
export default function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.page, paddingVertical: space.xs + 2 },
});
