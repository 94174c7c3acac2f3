import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { palette, sizes } from '../constants/theme';

const ViewportContext = createContext(null);

export function ViewportProvider({ children }) {
  const windowDimensions = useWindowDimensions();
  const [layout, setLayout] = useState(null);
  const { width, height } = layout ?? windowDimensions;
  const { fontScale } = windowDimensions;
  const viewport = useMemo(
    () => ({ width, height, fontScale, isTablet: width >= sizes.tabletMinWidth }),
    [width, height, fontScale],
  );

  return (
    <View style={styles.root} onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <ViewportContext value={viewport}>{children}</ViewportContext>
    </View>
  );
}

/** Returns `{ width, height, fontScale, isTablet }` of the app's root view. */
export function useViewport() {
  return useContext(ViewportContext);
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
});
