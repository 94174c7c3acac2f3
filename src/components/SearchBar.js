import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '../constants/theme';
import IconButton from './IconButton';
import { sharedStyles } from './sharedStyles';
import TextField from './TextField';

/** A search input with a close button. It has the height of a ChipRow, so it can replace one without moving a list. */
export default function SearchBar({ label, value, onChangeText, onClose }) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <TextField
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={sharedStyles.fill}
      />
      <IconButton icon="close" label={t('common.closeSearch')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.page,
    paddingRight: space.xs,
    paddingVertical: 5,
  },
});
