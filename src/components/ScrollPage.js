import { ScrollView } from 'react-native';

import { sharedStyles } from './sharedStyles';

/** A padded, scrolling column of cards or fields. */
export default function ScrollPage({ contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[sharedStyles.pageContent, contentStyle]}
      {...props}
    />
  );
}
