import { screen } from '@testing-library/react-native';

import type { Result } from '@/domain/result';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { createToolWithEvents, LOGGED_AT } from '@test/fixtures/logs';
import { openTab, pressButton, renderConnectedApp, selectRadio } from '@test/support/app';

async function openLogs(tool?: SimulatedTool) {
  const app = await renderConnectedApp(tool);
  await pressButton('Logs');
  return app;
}

async function retrieveLogs(tool?: SimulatedTool) {
  const app = await openLogs(tool);
  await pressButton('Retrieve');
  return app;
}

function createToolWithResult(overrides: Partial<Result>) {
  const tool = new SimulatedTool();
  tool.runRundown();
  Object.assign(tool.getResults()[0]!, overrides);
  return tool;
}

test('says that there are no logs before the first retrieval', async () => {
  await openLogs();

  expect(screen.getByText('No logs yet')).toBeOnTheScreen();
});

test('shows the size of a retrieved log', async () => {
  await retrieveLogs(createToolWithEvents(100));

  expect(screen.getByRole('button', { name: /Event log/ })).toHaveTextContent(/4 KB/);
});

test('Cancel ends the retrieval without an error', async () => {
  const { phone } = await openLogs();
  phone.usb.faults.suppressReplies();
  await pressButton('Retrieve');

  await pressButton('Cancel');

  expect(screen.getByText('No logs yet')).toBeOnTheScreen();
  expect(screen.queryByText('Cancelled')).not.toBeOnTheScreen();
});

test('says so when the disk is full', async () => {
  const { phone } = await openLogs();
  phone.fileStore.freeByteCount = 0;

  await pressButton('Retrieve');

  expect(screen.getByText('This device’s storage is full')).toBeOnTheScreen();
});

test('shares stored logs with no tool connected', async () => {
  const { phone, tool } = await retrieveLogs();
  await pressButton('Back');
  await pressButton('Disconnect');
  await pressButton(new RegExp(tool.memory.serial));
  await pressButton('Logs');

  await pressButton('Share');

  expect(phone.sharedFiles).toHaveLength(1);
});

test('deletes a retrieval after a confirmation', async () => {
  await retrieveLogs();
  await pressButton(/^Menu for/);
  await pressButton('Delete');

  await pressButton('Delete');

  expect(screen.getByText('No logs yet')).toBeOnTheScreen();
});

describe('viewer', () => {
  test('shows torque in the default units', async () => {
    await renderConnectedApp(createToolWithResult({ torque: 18 }));
    await openTab('Settings');
    await pressButton(/^Default units/);
    await selectRadio(/^ft·lb/);
    await openTab('Tool');
    await pressButton('Logs');
    await pressButton('Retrieve');

    await pressButton(/Result log/);

    expect(screen.getByText('13.28 ft·lb')).toBeOnTheScreen();
  });

  test('describes events in words, newest first', async () => {
    const tool = new SimulatedTool();
    tool.memory.eventLog = [
      { at: LOGGED_AT, event: 'battery_fitted', value: 82 },
      { at: LOGGED_AT, event: 'battery_fitted', value: null },
      { at: LOGGED_AT, event: 'calibrated', value: 1.02 },
      { at: LOGGED_AT, event: 'motor_replaced', value: null },
    ];
    await retrieveLogs(tool);

    await pressButton(/Event log/);

    const titles = screen.getAllByText(/^(Battery|Calibrated|Unknown)/);
    expect(titles.map(title => title.props.children)).toEqual([
      'Unknown event',
      'Calibrated to 1.0200',
      'Battery fitted, charge unknown',
      'Battery fitted, 82% charged',
    ]);
  });

  test.each([/Result log/, /Error log/])('%s links an error code to its remedy', async logName => {
    const tool = createToolWithResult({ status: 'error', errorCode: 'E012' });
    tool.memory.errorLog = [{ at: LOGGED_AT, errorCode: 'E012', cycleNumber: 1 }];
    await retrieveLogs(tool);
    await pressButton(logName);

    await pressButton(/E012/);

    expect(screen.getByText('Remedy')).toBeOnTheScreen();
  });

  test('says that a log is empty', async () => {
    await retrieveLogs(createToolWithEvents(1));
    await pressButton(/Event log/);

    await selectRadio('Errors');

    expect(screen.getByText('Nothing in this log')).toBeOnTheScreen();
  });
});

test('an unreadable log shows its error once', async () => {
  const { phone } = await retrieveLogs();
  jest.spyOn(phone.fileStore, 'readBytes').mockRejectedValue(new Error('EIO'));

  await pressButton(/Result log/);

  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});
