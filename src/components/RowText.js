import { View } from 'react-native';

import { palette } from '../constants/theme';
import AppText from './AppText';

/** A row's `label` above its optional `description`. */
export default function RowText({ label, description, variant, color, style }) {
  return (
    <View style={style}>
      <AppText variant={variant} weight="semibold" color={color}>
        {label}
      </AppText>
      {Boolean(description) && (
        <AppText variant="small" color={palette.muted}>
          {description}
        </AppText>
      )}
    </View>
  );
}
