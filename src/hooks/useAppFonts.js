import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { fontFamilies } from '../constants/theme';

const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('../../assets/fonts/Pretendard-Regular.otf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Pretendard-SemiBold.otf'),
  [fontFamilies.bold]: require('../../assets/fonts/Pretendard-Bold.otf'),
};

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the bundled fonts load. After a load failure the app uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  const isReady = isLoaded || error !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
