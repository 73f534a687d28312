import { createScenario } from '@dev/simulator/scenarios';

const DRIFT_START_TIME = new Date(2027, 0, 4).getTime();

function getOkShare(results) {
  return results.filter(({ status }) => status === 'ok').length / results.length;
}

describe('the default scenario', () => {
  const { usb, tools } = createScenario('default');
  const results = tools[0].getResults();
  const driftResults = results.filter(
    ({ psetSlot, at }) => psetSlot === 2 && at > DRIFT_START_TIME,
  );

  test('has the CT-18P attached with permission', async () => {
    expect(await usb.listDevices()).toMatchObject([{ productName: 'CT-18P', hasPermission: true }]);
  });

  test('ends its history at cycle 48,213 with Hinge M8 active', () => {
    expect(results.at(-1)).toMatchObject({ cycleNumber: 48_213, psetName: 'Hinge M8' });
    expect(tools[0].getConfiguration().activeSlot).toBe(3);
  });

  test('has its history in order and in the past', () => {
    const times = [...results.map(({ at }) => at), Date.now()];

    expect(times).toEqual([...times].sort((left, right) => left - right));
  });

  test('has Striker M8 fail with angle high on each of the last six days', () => {
    const failures = driftResults.filter(({ status }) => status === 'nok_angle_high');

    expect([...new Set(failures.map(({ at }) => new Date(at).getDate()))]).toEqual([
      4, 5, 6, 7, 8, 9,
    ]);
    expect(failures.length / driftResults.length).toBeGreaterThan(0.25);
  });

  test.each([1, 2, 3, 4, 5, 8, 12])('has slot %i over 97% OK apart from that drift', slot => {
    const slotResults = results.filter(
      result => result.psetSlot === slot && !driftResults.includes(result),
    );

    expect(getOkShare(slotResults)).toBeGreaterThan(0.97);
  });

  test('has results of today even just after midnight on a Sunday', () => {
    const now = new Date(2027, 0, 10, 0, 5).getTime();

    const scenario = createScenario('default', { getTime: () => now });

    expect(new Date(scenario.tools[0].getResults().at(-1).at).getDate()).toBe(10);
  });
});

test('a fresh install has nothing attached and no history', async () => {
  const { usb, tools } = createScenario('fresh-install');

  expect(await usb.listDevices()).toEqual([]);
  expect(tools.map(tool => tool.memory.cycleCount)).toEqual([0, 0, 0, 0]);
});

describe('a saved scenario', () => {
  function saveAndRebuild(scenario) {
    const savedState = structuredClone(scenario.getState());
    return createScenario('default', { savedState });
  }

  test('keeps which tools are attached', async () => {
    const scenario = createScenario('fresh-install');
    scenario.usb.attachTool(scenario.tools[3]);

    const devices = await saveAndRebuild(scenario).usb.listDevices();

    expect(devices).toMatchObject([{ productName: 'CA-60R' }]);
  });

  test('continues with the rundown that the original would make', () => {
    const scenario = createScenario('fresh-install');
    scenario.tools[0].runRundown();

    const rebuiltScenario = saveAndRebuild(scenario);

    expect(rebuiltScenario.tools[0].runRundown()).toEqual(scenario.tools[0].runRundown());
  });
});

test.each([
  ['a rundown', ({ tools }) => tools[2].runRundown()],
  ['plugging in', ({ tools, usb }) => usb.attachTool(tools[1])],
])('onChange reports %s', (_, changeScenario) => {
  const scenario = createScenario('fresh-install');
  const listener = jest.fn();
  scenario.onChange(listener);

  changeScenario(scenario);

  expect(listener).toHaveBeenCalledTimes(1);
});
