import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import LoadingState from './src/components/LoadingState';
import RenderErrorBoundary from './src/components/RenderErrorBoundary';
import { DatabaseProvider } from './src/context/DatabaseContext';
import { OverlayProvider } from './src/context/OverlayContext';
import { PlanProvider } from './src/context/PlanContext';
import { ServicesProvider } from './src/context/ServicesContext';
import { ToastProvider } from './src/context/ToastContext';
import { ViewportProvider } from './src/context/ViewportContext';
import { useAppFonts } from './src/hooks/useAppFonts';
import { createI18n } from './src/locales/createI18n';
import AppNavigator from './src/navigation/AppNavigator';
import LoadErrorScreen from './src/screens/LoadErrorScreen';

export default function App({ services }) {
  const i18n = useMemo(() => createI18n(services.languageCode), [services.languageCode]);
  const areFontsReady = useAppFonts();

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <RenderErrorBoundary>
            <ServicesProvider services={services}>
              <ViewportProvider>
                <ToastProvider>
                  <OverlayProvider>
                    <DatabaseProvider LoadingComponent={LoadingState} ErrorComponent={LoadErrorScreen}>
                      <PlanProvider>
                        <AppNavigator />
                      </PlanProvider>
                    </DatabaseProvider>
                  </OverlayProvider>
                </ToastProvider>
              </ViewportProvider>
            </ServicesProvider>
          </RenderErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
