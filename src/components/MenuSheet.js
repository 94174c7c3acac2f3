import { View } from 'react-native';

import { palette } from '../constants/theme';
import AppIcon from './AppIcon';
import BottomSheet from './BottomSheet';
import ListRow from './ListRow';

/**
 * Closes with the `value` of the chosen one of `options`: `{ value, label, icon?, description?, isDestructive? }`.
 * With `selectedValue` the options are a single choice, and the current one is checked.
 */
export default function MenuSheet({ title, options, selectedValue, onClose }) {
  const isChoice = selectedValue !== undefined;

  return (
    <BottomSheet title={title}>
      <View>
        {options.map(({ value, label, icon, description, isDestructive }) => (
          <ListRow
            key={String(value)}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            icon={icon}
            label={label}
            description={description}
            color={isDestructive ? palette.error : undefined}
            hasChevron={false}
            onPress={() => onClose(value)}
          >
            {value === selectedValue && <AppIcon name="checkmark" size={22} color={palette.rose} />}
          </ListRow>
        ))}
      </View>
    </BottomSheet>
  );
}
