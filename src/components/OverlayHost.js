import { StyleSheet, View } from 'react-native';

import { CurrentOverlayContext, useOverlayList } from '../context/OverlayContext';
import KeyboardAvoidingArea from './KeyboardAvoidingArea';
import { sharedStyles } from './sharedStyles';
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
      <View collapsable={false} aria-hidden={topmostOverlay !== undefined} style={sharedStyles.fill}>
        {children}
      </View>
      {/* Always mounted, because KeyboardAvoidingView ignores a keyboard that opened before it mounted. */}
      <KeyboardAvoidingArea style={styles.overlayLayer}>
        <View style={styles.overlayBounds}>
          {overlays.map((overlay) => (
            <CurrentOverlayContext key={overlay.key} value={{ ...overlay, isTopmost: overlay === topmostOverlay }}>
              {overlay.element}
            </CurrentOverlayContext>
          ))}
        </View>
      </KeyboardAvoidingArea>
      <ToastBanner />
    </>
  );
}

const styles = StyleSheet.create({
  overlayLayer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  overlayBounds: { flex: 1, pointerEvents: 'box-none' },
});
