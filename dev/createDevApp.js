import { useEffect, useMemo, useState } from 'react';

import App from '../App';
import { expo as appConfig } from '../app.json';
import { createDeviceServices } from '../src/services/deviceServices';
import { createFakePlanService } from './fakePlanService';
import DevPanel from './panel/DevPanel';
import DevShell from './panel/DevShell';
import { loadScenario } from './sampleData/loadScenario';

const OPTIONS_KEY = 'dev.options';

/**
 * Builds the root component of the dev entry: App with the fake plan and any `standIns`, beside the dev panel.
 * `optionOverrides` and `initialScenario` come from the preview's URL.
 */
export async function createDevApp({ standIns = {}, optionOverrides = {}, initialScenario = null }) {
  const baseServices = { ...createDeviceServices(), ...standIns, appVersion: appConfig.version };
  const defaultOptions = { languageCode: baseServices.languageCode, isPaid: false, latencyMs: 0, forcedError: null };
  const initialOptions = {
    ...defaultOptions,
    ...(await baseServices.settings.getValue(OPTIONS_KEY)),
    ...optionOverrides,
  };
  const plan = createFakePlanService(initialOptions);

  return function DevApp() {
    const [options, setOptions] = useState(initialOptions);
    const [pendingScenario, setPendingScenario] = useState(initialScenario);
    const [launchCount, setLaunchCount] = useState(1);
    const { languageCode } = options;
    const services = useMemo(() => ({ ...baseServices, plan, languageCode }), [languageCode]);

    useEffect(() => plan.subscribeToPurchases(() => setOptions((current) => ({ ...current, isPaid: true }))), []);

    useEffect(() => {
      baseServices.settings.setValue(OPTIONS_KEY, options);
    }, [options]);

    useEffect(() => {
      if (pendingScenario) loadScenario(baseServices, pendingScenario).finally(() => setPendingScenario(null));
    }, [pendingScenario]);

    function changeOptions(changes) {
      plan.configure(changes);
      setOptions({ ...options, ...changes });
      // The app reads the store's status at launch.
      if ('isPaid' in changes) restartApp();
    }

    function restartApp() {
      setLaunchCount(launchCount + 1);
    }

    const panel = (
      <DevPanel
        options={options}
        pendingScenario={pendingScenario}
        onChangeOptions={changeOptions}
        onLoadScenario={setPendingScenario}
        onRestart={restartApp}
      />
    );
    return <DevShell panel={panel}>{!pendingScenario && <App key={launchCount} services={services} />}</DevShell>;
  };
}
