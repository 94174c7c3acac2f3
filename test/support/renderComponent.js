import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { setUpTests } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import OverlayHost from '../../src/components/OverlayHost';
import { OverlayProvider } from '../../src/context/OverlayContext';
import { ServicesProvider } from '../../src/context/ServicesContext';
import { ToastProvider } from '../../src/context/ToastContext';
import { createI18n } from '../../src/locales/createI18n';
import { createTestServices } from './testServices';

setUpTests();

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

/** Renders `element` with sheets and toasts, but no database or navigator. `services` overrides single services. */
export function renderComponent(element, { services } = {}) {
  render(
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={INSETS}>
        <I18nextProvider i18n={createI18n('en')}>
          <ServicesProvider services={createTestServices(services)}>
            <ToastProvider>
              <OverlayProvider>
                <OverlayHost>{element}</OverlayHost>
              </OverlayProvider>
            </ToastProvider>
          </ServicesProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>,
  );
}
