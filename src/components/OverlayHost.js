import { StyleSheet, View } from 'react-native';

import { CurrentOverlayContext, useOverlayList } from '../context/OverlayContext';
import ToastBanner from './ToastBanner';

/**
 * Draws sheets and the toast as ordinary views above `children`.
 * React Native's Modal would cover the toast, and on iOS it can stay invisible when it opens while another closes.
 */
export default function OverlayHost({ children }) {
  const overlays = useOverlayList();
  const topmostOverlay = overlays.findLast((overlay) => !overlay.isClosing);

  return (
    <>
      <View collapsable={false} aria-hidden={topmostOverlay !== undefined} style={styles.content}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <CurrentOverlayContext key={overlay.key} value={{ ...overlay, isTopmost: overlay === topmostOverlay }}>
          {overlay.element}
        </CurrentOverlayContext>
      ))}
      <ToastBanner />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
