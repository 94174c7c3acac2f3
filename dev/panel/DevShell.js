import { useState } from 'react';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';

import ActionButton from '../../src/components/ActionButton';
import { elevations, palette, radii, space } from '../../src/constants/theme';

const MIN_FRAMED_WINDOW_WIDTH = 900;

/** Shows the app, and `panel` where it covers none of the app's screens. */
export default function DevShell(props) {
  return Platform.OS === 'web' ? <BrowserShell {...props} /> : <PhoneShell {...props} />;
}

function BrowserShell({ panel, children }) {
  const { width } = useWindowDimensions();
  const isFramed = width >= MIN_FRAMED_WINDOW_WIDTH && !window.matchMedia('(pointer: coarse)').matches;

  return (
    <View style={isFramed ? styles.desktop : styles.fill}>
      <View role="main" style={isFramed ? styles.phoneFrame : styles.fill}>
        {children}
      </View>
      {isFramed && (
        <View role="complementary" style={styles.sidePanel}>
          {panel}
        </View>
      )}
    </View>
  );
}

// Expo Go's developer menu shows no custom items, so a long press with two fingers opens the panel.
function PhoneShell({ panel, children }) {
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const openGesture = Gesture.LongPress()
    .withTestId('open-dev-panel')
    .numberOfPointers(2)
    .runOnJS(true)
    .onStart(() => setIsPanelOpen(true));

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={openGesture}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
      <Modal visible={isPanelOpen} animationType="slide" onRequestClose={() => setIsPanelOpen(false)}>
        <View style={styles.modalPanel}>
          {panel}
          <ActionButton variant="text" label="Close" onPress={() => setIsPanelOpen(false)} />
        </View>
      </Modal>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desktop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.lg,
    backgroundColor: palette.divider,
  },
  phoneFrame: {
    width: 390,
    height: '100%',
    maxHeight: 844,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: palette.page,
    ...elevations.floating,
  },
  sidePanel: { width: 440, maxHeight: '100%', borderRadius: radii.sheet, backgroundColor: palette.card },
  modalPanel: { flex: 1, paddingVertical: 48 },
});
