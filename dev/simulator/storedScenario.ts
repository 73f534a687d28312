import { createScenario, type Scenario } from './scenarios';
import { BENCHMARK_LINK } from './SimulatedUsb';

const STORAGE_KEY = 'scenario';
const SAVE_INTERVAL_MS = 500;

interface ScenarioStorage {
  getItemSync(key: string): string | undefined;
  setItem(key: string, value: string): Promise<void>;
}

/** The default scenario, whose tools keep their memory between launches as the app's database does. */
export function loadStoredScenario(storage: ScenarioStorage): Scenario {
  const savedJson = storage.getItemSync(STORAGE_KEY);
  const scenario = createScenario('default', {
    link: BENCHMARK_LINK,
    savedState: savedJson && JSON.parse(savedJson),
  });

  let saveTimer: ReturnType<typeof setTimeout> | null = null;
  function saveScenario(): void {
    saveTimer = null;
    void storage.setItem(STORAGE_KEY, JSON.stringify(scenario.getState()));
  }

  saveScenario();
  scenario.onChange(() => {
    saveTimer ??= setTimeout(saveScenario, SAVE_INTERVAL_MS);
  });
  return scenario;
}
