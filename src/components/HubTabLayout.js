import { StyleSheet, View } from 'react-native';

import { useCurrentBooth } from '../context/BoothContext';
import ReadOnlyBanner from './ReadOnlyBanner';
import ScreenHeader from './ScreenHeader';
import { sharedStyles } from './sharedStyles';

/** The frame of a hub tab: the booth's header with the tab's `action`, and the read-only banner. */
export default function HubTabLayout({ action, children }) {
  const booth = useCurrentBooth();
  return (
    <View style={sharedStyles.fill}>
      <ScreenHeader title={booth.name} subtitle={booth.eventName} action={action} />
      <ReadOnlyBanner booth={booth} style={styles.banner} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
