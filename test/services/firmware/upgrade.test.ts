import fc from 'fast-check';

import { ToolClient } from '@/protocol/ToolClient';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { BENCHMARK_LINK, SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import {
  advanceUntilSettled,
  buildSmallPackage,
  getBlockOffsets,
  prepareUpgrade,
  readAuditOutcomes,
} from '@test/support/firmware';
import { readAuditEntries } from '@test/support/services';

describe('an uninterrupted upgrade', () => {
  test('installs the image of the package', async () => {
    const { tool, file, runUpgrade } = await prepareUpgrade();

    await runUpgrade();

    expect(tool.memory).toMatchObject({
      firmwareVersion: '2.5.0',
      installedImageSha256: file.imageSha256,
    });
  });

  test('leaves one audit entry', async () => {
    const { phone, runUpgrade } = await prepareUpgrade();

    await runUpgrade();

    expect(await readAuditEntries(phone)).toMatchObject([
      {
        action: 'upgrade',
        result: 'ok',
        detail: {
          previousVersion: '2.4.1',
          version: '2.5.0',
          sentPercent: 100,
          changedSlots: [],
          factorChange: null,
        },
      },
    ]);
  });

  test('leaves no job to resume', async () => {
    const { runUpgrade, getServices } = await prepareUpgrade();

    await runUpgrade();

    expect(await getServices().upgradeService.listJobs()).toEqual([]);
  });

  test('keeps the screen awake only while it runs', async () => {
    const { phone, startUpgrade } = await prepareUpgrade();

    const upgrade = startUpgrade();
    await jest.advanceTimersByTimeAsync(500);
    expect(phone.isScreenKeptAwake).toBe(true);

    await advanceUntilSettled(upgrade);
    expect(phone.isScreenKeptAwake).toBe(false);
  });

  test('refuses a second start, and finishes the first', async () => {
    const { phone, startUpgrade } = await prepareUpgrade();

    await advanceUntilSettled(Promise.allSettled([startUpgrade(), startUpgrade()]));

    expect(await readAuditOutcomes(phone)).toEqual(['upgrade_in_progress', 'ok']);
  });

  test('reads the image in chunks of 32 KiB', async () => {
    const { phone, runUpgrade } = await prepareUpgrade({
      samplePackage: buildSmallPackage({ imageLength: 70_000 }),
    });
    const readBytes = jest.spyOn(phone.fileStore, 'readBytes');

    await runUpgrade();

    expect(readBytes.mock.calls.map(([, offset, length]) => [offset, length])).toEqual([
      [0, 32_768],
      [32_768, 32_768],
      [65_536, 32_768],
    ]);
  });

  test('works with a block size that does not divide the chunk size', async () => {
    const { tool, file, runUpgrade } = await prepareUpgrade({
      tool: new SimulatedTool({ blockSize: 1000 }),
      samplePackage: buildSmallPackage({ imageLength: 70_000 }),
    });

    await runUpgrade();

    expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
  });

  test('audits the Psets and the factor that it changed', async () => {
    const { phone, tool, runUpgrade } = await prepareUpgrade();
    tool.faults.alterPsetOnUpgrade(1);
    tool.faults.alterCalibrationOnUpgrade(1.05);

    await runUpgrade();

    expect(await readAuditEntries(phone)).toMatchObject([
      { detail: { changedSlots: [1], factorChange: { previous: 1, next: 1.05 } } },
    ]);
  });

  test('installs the right image over a link that drops, corrupts, repeats and delays frames', async () => {
    const { phone, tool, file, runUpgrade } = await prepareUpgrade({
      usb: new SimulatedUsb(BENCHMARK_LINK),
      samplePackage: buildSmallPackage({ imageLength: 100_000 }),
    });
    phone.usb.faults.injectFrameFaults({
      seed: 6,
      dropRate: 0.01,
      corruptRate: 0.01,
      duplicateRate: 0.02,
      lateRate: 0.01,
    });

    await runUpgrade();

    expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
  });
});

describe('an upgrade that cannot begin', () => {
  test('leaves no job if the trigger is held', async () => {
    const { tool, runUpgrade, getUpgradeState, getServices } = await prepareUpgrade();
    tool.setTriggerHeld(true);

    await runUpgrade();

    expect(getUpgradeState()).toMatchObject({ phase: 'failed', failureCode: 'tool_busy' });
    expect(await getServices().upgradeService.listJobs()).toEqual([]);
  });

  test('sends nothing if the disk is full', async () => {
    const { phone, tool, runUpgrade, getUpgradeState } = await prepareUpgrade();
    phone.database.faults.isDiskFull = true;

    await runUpgrade();

    expect(getUpgradeState()).toMatchObject({ phase: 'failed', failureCode: 'storage_full' });
    expect(tool.receivedWrites).toEqual([]);
  });
});

describe('an unplug during the transfer', () => {
  async function interruptUpgrade() {
    const upgrade = await prepareUpgrade();
    upgrade.tool.faults.detachAtOffset(13 * 1024);
    await upgrade.runUpgrade();
    upgrade.tool.receivedRequests.length = 0;
    return upgrade;
  }

  test('gives each attempt its own audit entry', async () => {
    const { phone, reconnectTool, runUpgrade } = await interruptUpgrade();

    await reconnectTool();
    await runUpgrade();

    expect(await readAuditOutcomes(phone)).toEqual(['upgrade_interrupted', 'ok']);
  });

  test('resumes at the tool’s offset after an app restart', async () => {
    const { tool, restartApp, reconnectTool, runUpgrade } = await interruptUpgrade();

    await restartApp();
    await reconnectTool();
    await runUpgrade();

    expect(getBlockOffsets(tool)[0]).toBe(13_312);
  });

  test('does not resume on a battery of 49%', async () => {
    const { tool, reconnectTool, runUpgrade } = await interruptUpgrade();
    await reconnectTool();
    tool.setBatteryPercent(49);

    await expect(runUpgrade()).rejects.toMatchObject({ code: 'battery_low' });

    expect(getBlockOffsets(tool)).toEqual([]);
  });

  test('still compares the Psets with those from before the first attempt', async () => {
    const { tool, restartApp, reconnectTool, runUpgrade, getUpgradeState } =
      await interruptUpgrade();
    tool.faults.alterPsetOnUpgrade(1);

    await restartApp();
    await reconnectTool();
    await runUpgrade();

    expect(getUpgradeState()).toMatchObject({ phase: 'succeeded', changes: { changedSlots: [1] } });
  });

  test('at arbitrary offsets always ends with the right image, and resends at most one window each', async () => {
    const blockCount = 40;
    const samplePackage = buildSmallPackage({ imageLength: blockCount * 1024 - 7 });
    const offsets = fc.array(fc.integer({ min: 1, max: samplePackage.image.length }), {
      minLength: 1,
      maxLength: 4,
    });

    const property = fc.asyncProperty(offsets, async unplugOffsets => {
      const usb = new SimulatedUsb(BENCHMARK_LINK);
      const { tool, file, reconnectTool, runUpgrade } = await prepareUpgrade({
        usb,
        samplePackage,
      });
      // Unlike the tool's own record, this includes the blocks that were lost in the cable.
      const sendRequest = jest.spyOn(ToolClient.prototype, 'sendRequest');
      let attemptCount = 0;
      while (tool.memory.installedImageSha256 === null && attemptCount <= unplugOffsets.length) {
        tool.faults.detachAtOffset(unplugOffsets[attemptCount++] ?? Infinity);
        await runUpgrade();
        await reconnectTool();
      }
      const sentBlocks = sendRequest.mock.calls.filter(([command]) => command === 'send_block');
      sendRequest.mockRestore();
      usb.detachTool(tool);

      expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
      expect(sentBlocks.length - blockCount).toBeLessThanOrEqual((attemptCount - 1) * 8);
    });
    await fc.assert(property, { seed: 6, numRuns: 25 });
  });
});

describe('an app that ends during the upgrade', () => {
  async function restartAppDuring(stage: string) {
    const upgrade = await prepareUpgrade({ usb: new SimulatedUsb(BENCHMARK_LINK) });
    upgrade.tool.faults.alterPsetOnUpgrade(1);
    void upgrade.startUpgrade();
    while (upgrade.getUpgradeState().stage !== stage) {
      await jest.advanceTimersByTimeAsync(10);
    }
    await jest.advanceTimersByTimeAsync(30);
    await upgrade.restartApp();
    await upgrade.reconnectTool();
    await jest.advanceTimersByTimeAsync(1000);
    return upgrade;
  }

  test('offers Resume if it was sending', async () => {
    const { getServices, getUpgradeState } = await restartAppDuring('sending');

    await advanceUntilSettled(getServices().upgradeService.openRecovery());

    expect(getUpgradeState()).toMatchObject({
      phase: 'interrupted',
      job: { file: { version: '2.5.0' } },
    });
  });

  test('audits the attempt as not applied if it was sending', async () => {
    const { phone } = await restartAppDuring('sending');

    expect(await readAuditOutcomes(phone)).toEqual(['not_confirmed', 'not_applied']);
  });

  test('audits the success and its changes on the next connection if the tool was rebooting', async () => {
    const { phone } = await restartAppDuring('rebooting');

    expect(await readAuditEntries(phone)).toMatchObject([
      { failureCode: 'not_confirmed' },
      { result: 'ok', detail: { changedSlots: [1] } },
    ]);
  });

  test('shows the outcome on the next connection if the tool was rebooting', async () => {
    const { getUpgradeState } = await restartAppDuring('rebooting');

    expect(getUpgradeState()).toMatchObject({ phase: 'succeeded', changes: { changedSlots: [1] } });
  });
});
