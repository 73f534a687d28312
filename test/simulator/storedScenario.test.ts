import { loadStoredScenario } from '@dev/simulator/storedScenario';

const ONE_DAY_MS = 24 * 60 * 60_000;

function createStorage() {
  const items = new Map<string, string>();
  return {
    getItemSync: (key: string) => items.get(key),
    setItem: async (key: string, value: string) => void items.set(key, value),
  };
}

test('a later launch has the history of the first', () => {
  const storage = createStorage();
  const firstScenario = loadStoredScenario(storage);
  jest.advanceTimersByTime(ONE_DAY_MS);

  expect(loadStoredScenario(storage).getState()).toEqual(firstScenario.getState());
});

test('the cycle counter continues after a relaunch', () => {
  const storage = createStorage();
  const lastResult = loadStoredScenario(storage).tools[0].runRundown()!;
  jest.advanceTimersByTime(500);

  const nextResult = loadStoredScenario(storage).tools[0].runRundown()!;

  expect(nextResult.cycleNumber - lastResult.cycleNumber).toBe(1);
});
