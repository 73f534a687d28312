import { fireEvent, screen } from '@testing-library/react-native';

import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { createResult, createResults, runRundowns, TORQUE_HIGH } from '@test/fixtures/results';
import {
  advanceTime,
  pressButton,
  renderConnectedApp,
  runExternalEvent,
  selectRadio,
} from '@test/support/app';
import { connectWithResults } from '@test/support/resultScreens';
import { readAuditEntries } from '@test/support/services';

const STEADY_RESULTS = createResults(100, index => ({
  torque: index % 2 ? 12.1 : 11.9,
  angle: 46 + (index % 4),
}));
const FAILING_RESULTS = createResults(200, index => ({
  at: Date.parse(index < 150 ? '2027-01-06T10:00' : '2027-01-07T10:00'),
  ...(index >= 180 && TORQUE_HIGH),
}));

async function openStatistics(results, settings?) {
  const connection = await connectWithResults(results, settings);
  await pressStatistics();
  return connection;
}

/** The charts' query starts only after the overview has rendered. */
async function pressStatistics() {
  await pressButton(/^Statistics/);
  await advanceTime(50);
}

function getFigure(label) {
  let element = screen.getByText(label);
  while (element.type !== 'View') {
    element = element.parent;
  }
  return element;
}

function readSharedLines(phone) {
  return phone.sharedFiles[0].text.trim().split('\r\n');
}

describe('figures', () => {
  test('the default view shows the torque figures of the last 7 days', async () => {
    await openStatistics(STEADY_RESULTS);

    expect(getFigure('Average')).toHaveTextContent(/^12\.00 N·m/);
    expect(getFigure('Std dev')).toHaveTextContent(/^0\.101 N·m/);
    expect(getFigure('Cpk')).toHaveTextContent(/^1\.88/);
    expect(getFigure('Ppk')).toHaveTextContent(/^3\.32/);
  });

  test('torque figures are in the user’s unit', async () => {
    await openStatistics(STEADY_RESULTS, { defaultUnits: 'inlb' });

    expect(getFigure('Average')).toHaveTextContent(/^106\.2 in·lb/);
  });

  test('Angle switches the quantity', async () => {
    await openStatistics(STEADY_RESULTS);
    await selectRadio('Angle');

    expect(getFigure('Average')).toHaveTextContent(/^47\.5°/);
  });

  test('the control chart says when it draws an outlier at its edge', async () => {
    await openStatistics([...STEADY_RESULTS, createResult({ cycleNumber: 101, torque: 3 })]);

    expect(screen.getByText(/Values beyond the chart are drawn at its edge\.$/)).toBeOnTheScreen();
  });

  test('too little data gives no index', async () => {
    await openStatistics(STEADY_RESULTS.slice(0, 29));

    expect(screen.getByText('Too little data')).toBeOnTheScreen();
    expect(screen.queryByText('Cpk')).toBeNull();
  });

  test('a Pset with only tool errors says why it has no figures', async () => {
    await openStatistics(createResults(2, () => ({ status: 'error', failedStepIndex: 0 })));

    expect(screen.getByText(/^2 rundowns are excluded/)).toBeOnTheScreen();
  });

  test('an earlier version of a Pset has its own figures', async () => {
    await openStatistics(
      createResults(3, index => (index < 2 ? { psetRevision: 'earlier', torque: 11.5 } : {})),
    );
    await pressButton(/Choose a version/);
    await selectRadio(/0 NOK of 2/);
    await advanceTime(500);

    expect(getFigure('Average')).toHaveTextContent(/^11\.50 N·m/);
  });

  test('the charts of equal values have finite coordinates', async () => {
    await openStatistics(createResults(40));
    for (const chart of screen.getAllByRole('img', {
      name: /^(Histogram|Each rundown|Cycles per day)/,
    })) {
      fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
    }
    await advanceTime(1000);

    const paths = screen.root.findAllByType('RNSVGPath').map(path => path.props.d);
    expect(paths.join()).toMatch(/^M\d/);
    expect(paths.join()).not.toMatch(/NaN|Infinity/);
  });
});

describe('states', () => {
  test('a tool without results has an empty state', async () => {
    await openStatistics([]);

    expect(screen.getByText('No rundowns yet')).toBeOnTheScreen();
  });

  test('an empty period leads to the week of the latest rundown', async () => {
    await openStatistics(createResults(3, () => ({ at: Date.parse('2026-05-20T10:00') })));
    await pressButton('Show that week');

    expect(screen.getByRole('button', { name: '14 May 2026 – 20 May 2026' })).toBeOnTheScreen();
  });

  test('Retry loads the figures after a storage failure', async () => {
    const { phone } = await connectWithResults(STEADY_RESULTS);
    phone.database.faults.failingPattern = /result_totals/;
    await pressStatistics();
    phone.database.faults.failingPattern = null;
    await pressButton('Retry');

    expect(screen.getByText('OK and NOK by Pset')).toBeOnTheScreen();
  });

  test('a new rundown updates the open screen', async () => {
    const { tool } = await openStatistics([]);
    await runExternalEvent(() => tool.runRundown());
    await advanceTime(1500);

    expect(getFigure('OK in period')).toHaveTextContent(/^100\.0%/);
  });

  test('covered screens run no statistics query for a new rundown', async () => {
    const { phone, tool } = await openStatistics([
      createResult({ ...TORQUE_HIGH, counterEpoch: 0 }),
    ]);
    await pressButton('Show NOK rundowns');
    await advanceTime(50);
    await pressButton(/rpm$/);
    const executeSpy = jest.spyOn(phone.database, 'execute');
    await runExternalEvent(() => tool.runRundown());
    await advanceTime(1500);

    const statements = executeSpy.mock.calls.map(([sql]) => sql).join();
    expect(statements).toMatch(/INSERT INTO results/);
    expect(statements).not.toMatch(/result_totals|json_group_array/);
  });
});

test('Tool Home counts today’s cycles as soon as the missed ones are fetched', async () => {
  await renderConnectedApp(runRundowns(new SimulatedTool(), 35));

  expect(screen.getByText('35 cycles today')).toBeOnTheScreen();
});

describe('a failing Pset', () => {
  test('is named on Tool Home', async () => {
    await connectWithResults(FAILING_RESULTS);

    expect(screen.getByText('Pset 3 is failing')).toBeOnTheScreen();
  });

  test('is described with its reason and first day', async () => {
    await openStatistics(FAILING_RESULTS);

    expect(
      screen.getByText('Pset 3 · Hinge M8 has been failing since Thu 7 Jan'),
    ).toBeOnTheScreen();
    expect(
      screen.getByText(
        'The torque was too high in 20 of 50 rundowns. Before that day it was 0 of 150.',
      ),
    ).toBeOnTheScreen();
  });

  test('lists its NOK rundowns only', async () => {
    await openStatistics(
      createResults(3, index => [{}, TORQUE_HIGH, { ...TORQUE_HIGH, psetSlot: 4 }][index]),
    );
    await pressButton('Show NOK rundowns');
    await advanceTime(50);

    expect(screen.getAllByRole('button', { name: /rpm$/ })).toHaveLength(1);
  });
});

describe('Record service', () => {
  async function openServiceSheet() {
    const connection = await renderConnectedApp(runRundowns(new SimulatedTool(), 3));
    await pressStatistics();
    await pressButton('Record service');
    return connection;
  }

  test('restarts the cycles since service and keeps the total', async () => {
    await openServiceSheet();
    await pressButton('Record');
    await advanceTime(500);

    expect(getFigure('Since service')).toHaveTextContent(/^0/);
    expect(getFigure('Total cycles')).toHaveTextContent(/^3/);
  });

  test('writes nothing after Cancel', async () => {
    const { phone } = await openServiceSheet();
    await pressButton('Cancel');

    expect(await readAuditEntries(phone)).toEqual([]);
  });

  test('is the only part that needs the tool', async () => {
    const { phone, tool } = await connectWithResults(STEADY_RESULTS);
    await runExternalEvent(() => phone.usb.detachTool(tool));
    await pressButton(/24F01873/);
    await pressStatistics();

    expect(screen.getByText('Capable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Record service' })).toBeDisabled();
  });
});

describe('Export to CSV', () => {
  test('the summary has the figures of each Pset', async () => {
    const { phone } = await openStatistics(STEADY_RESULTS);
    await pressButton('Export to CSV');
    await pressButton(/^Summary/);
    await advanceTime(500);

    expect(readSharedLines(phone)[1]).toBe(
      '24F01873,2027-01-03T00:00:00+01:00,2027-01-10T00:00:00+01:00,3,Hinge M8,a1b2c3d4,100,0,100,0,' +
        '11,13,12,0.1005,1.88,1.88,3.3166,3.3166,Capable,' +
        '35,64,47.5,1.1237,3.6718,3.1653,4.3014,3.7081,Capable,',
    );
  });

  test('the summary counts a rundown made while its menu was open', async () => {
    const { phone, tool } = await renderConnectedApp(runRundowns(new SimulatedTool(), 2));
    await pressStatistics();
    await pressButton('Export to CSV');
    await runExternalEvent(() => tool.runRundown());
    await pressButton(/^Summary/);
    await advanceTime(500);

    const [okCount, , sampleCount] = readSharedLines(phone)[1].split(',').slice(6);
    expect({ okCount, sampleCount }).toEqual({ okCount: '3', sampleCount: '3' });
  });

  test('the rundowns are those of the period', async () => {
    const { phone } = await openStatistics(
      createResults(3, index => (index === 0 ? { at: 1 } : {})),
    );
    await pressButton('Export to CSV');
    await pressButton(/^Rundowns/);
    await advanceTime(500);

    expect(readSharedLines(phone).slice(1)).toHaveLength(2);
  });
});
