import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import { prepareBrowser } from './browser/prepareBrowser';

// In a browser, Skia needs CanvasKit before the app's modules are evaluated.
const DevApp = lazy(async () => {
  const browserOptions = Platform.OS === 'web' ? await prepareBrowser() : {};
  const { createDevApp } = require('./createDevApp');
  return { default: await createDevApp(browserOptions) };
});

function DevEntry() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevEntry);
