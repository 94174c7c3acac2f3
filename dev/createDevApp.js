import { useEffect, useMemo, useState } from 'react';

import App from '../App';
import { expo as appConfig } from '../app.json';
import { createDeviceServices } from '../src/services/deviceServices';
import { backdatePlanCheck } from './backdatePlanCheck';
import { createFakePlanService, DEFAULT_FAKE_PLAN_OPTIONS } from './fakePlanService';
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
  const initialOptions = {
    languageCode: baseServices.languageCode,
    ...DEFAULT_FAKE_PLAN_OPTIONS,
    ...(await baseServices.settings.getValue(OPTIONS_KEY)),
    ...optionOverrides,
  };
  const plan = createFakePlanService(initialOptions);

  function createScenarioTask(scenarioName, languageCode) {
    return { scenarioName, writeData: () => loadScenario({ ...baseServices, languageCode }, scenarioName) };
  }
  const initialTask = initialScenario ? createScenarioTask(initialScenario, initialOptions.languageCode) : null;

  return function DevApp() {
    const [options, setOptions] = useState(initialOptions);
    // A task opens its own connection, so App is unmounted while one runs.
    const [task, setTask] = useState(initialTask);
    const [launchCount, setLaunchCount] = useState(1);
    const { languageCode } = options;
    const services = useMemo(() => ({ ...baseServices, plan, languageCode }), [languageCode]);

    useEffect(() => plan.subscribeToPurchases(() => setOptions((current) => ({ ...current, isPaid: true }))), []);

    useEffect(() => {
      baseServices.settings.setValue(OPTIONS_KEY, options);
    }, [options]);

    useEffect(() => {
      task?.writeData().finally(() => setTask(null));
    }, [task]);

    function changeOptions(changes) {
      plan.configure(changes);
      setOptions({ ...options, ...changes });
      // The app reads the store's status at launch.
      if ('isPaid' in changes) restartApp();
    }

    function simulateOfflineDays(dayCount) {
      changeOptions({ isPaid: true, forcedError: 'network' });
      setTask({ writeData: () => backdatePlanCheck(baseServices, dayCount) });
    }

    function restartApp() {
      setLaunchCount(launchCount + 1);
    }

    const panel = (
      <DevPanel
        options={options}
        pendingScenario={task?.scenarioName}
        isWritingData={task !== null}
        onChangeOptions={changeOptions}
        onLoadScenario={(scenarioName) => setTask(createScenarioTask(scenarioName, languageCode))}
        onSimulateOfflineDays={simulateOfflineDays}
        onRestart={restartApp}
      />
    );
    return <DevShell panel={panel}>{!task && <App key={launchCount} services={services} />}</DevShell>;
  };
}
