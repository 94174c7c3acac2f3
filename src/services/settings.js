import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON preferences. The app works without them, so a storage failure is logged and never rejects. */
export const settings = {
  /** Resolves with null when `key` is unset or unreadable. */
  async getValue(key) {
    try {
      return JSON.parse(await AsyncStorage.getItem(key));
    } catch (error) {
      console.warn(`Reading setting ${key} failed`, error);
      return null;
    }
  },

  async setValue(key, value) {
    try {
      await AsyncStorage.setItem(key, JSON.stringify(value));
    } catch (error) {
      console.warn(`Writing setting ${key} failed`, error);
    }
  },
};
