import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns how many times the screen has gained focus since the component mounted. */
export function useFocusCount() {
  const navigation = useNavigation();
  const [focusCount, setFocusCount] = useState(0);

  useEffect(() => navigation.addListener('focus', () => setFocusCount((count) => count + 1)), [navigation]);

  return focusCount;
}
