import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { BENCHMARK_LINK, SimulatedUsb } from '@dev/simulator/SimulatedUsb';
import {
  buildSmallPackage,
  getBlockOffsets,
  prepareUpgrade,
  readAuditOutcomes,
} from '@test/support/firmware';
import { readAuditEntries } from '@test/support/services';

test('report 12: continues from the tool’s offset after a partly stored block', async () => {
  const { tool, file, runUpgrade } = await prepareUpgrade({
    usb: new SimulatedUsb(BENCHMARK_LINK),
  });
  tool.faults.acceptPartialBlock(256);

  await runUpgrade();

  expect(getBlockOffsets(tool).slice(7, 10)).toEqual([7168, 256, 1280]);
  expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
});

test('report 12: stops when the tool keeps answering but stores nothing', async () => {
  const { phone, tool, runUpgrade } = await prepareUpgrade();
  tool.onChange(() => tool.faults.acceptPartialBlock(0));

  await runUpgrade();

  expect(await readAuditOutcomes(phone)).toEqual(['upgrade_stalled']);
});

test.each([1, 1023, 1024, 1025, 32_767, 32_768, 32_769])(
  'report 13: installs an image of %i bytes',
  async imageLength => {
    const { tool, file, runUpgrade } = await prepareUpgrade({
      samplePackage: buildSmallPackage({ imageLength }),
    });

    await runUpgrade();

    expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
  },
);

test('report 13: never activates an image that the tool stored wrongly', async () => {
  const { phone, tool, runUpgrade } = await prepareUpgrade();
  tool.faults.corruptStoredByte(20_479);

  await runUpgrade();

  expect(tool.receivedWrites.at(-1)?.command).toBe('verify_firmware');
  expect(await readAuditOutcomes(phone)).toEqual(['image_invalid']);
});

test('report 14: stays within the window that the bootloader advertises', async () => {
  const { tool, file, runUpgrade } = await prepareUpgrade({
    usb: new SimulatedUsb(BENCHMARK_LINK),
  });
  tool.events.on('reboot', () => tool.faults.limitReceiveBuffers(3));

  await runUpgrade();

  expect(tool.faults.discardedRequestCount).toBe(0);
  expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
});

test('report 14: a block that is repeated after a lost acknowledgement changes nothing', async () => {
  const { tool, file, runUpgrade } = await prepareUpgrade();
  tool.faults.dropAcknowledgement(5);

  await runUpgrade();

  expect(getBlockOffsets(tool).filter(offset => offset === 5120)).toHaveLength(2);
  expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
});

const TRANSFER_FAULTS = ['rebootAtOffset', 'stallAtOffset', 'detachAtOffset'] as const;

/** The tool acknowledges 7 of 20 blocks, and stores the eighth. */
async function stopTransfer(fault: (typeof TRANSFER_FAULTS)[number], keepsOffset = true) {
  const upgrade = await prepareUpgrade({ tool: new SimulatedTool({ windowSize: 1 }) });
  upgrade.tool.faults[fault](8192, { keepsOffset });
  await upgrade.runUpgrade();
  upgrade.tool.receivedRequests.length = 0;
  return upgrade;
}

test.each([
  ['rebootAtOffset', 'upgrade_interrupted'],
  ['stallAtOffset', 'upgrade_stalled'],
  ['detachAtOffset', 'upgrade_interrupted'],
] as const)(
  'report 15: %s is audited as %s, with the acknowledged share',
  async (fault, failureCode) => {
    const { phone } = await stopTransfer(fault);

    expect(await readAuditEntries(phone)).toMatchObject([
      { failureCode, detail: { sentPercent: 35 } },
    ]);
  },
);

test.each(TRANSFER_FAULTS)('report 15: %s ends the wait and releases keep-awake', async fault => {
  const { phone, getUpgradeState } = await stopTransfer(fault);

  expect(getUpgradeState().phase).toBe('idle');
  expect(phone.isScreenKeptAwake).toBe(false);
});

test.each(TRANSFER_FAULTS.flatMap(fault => [[fault, 8192] as const, [fault, 0] as const]))(
  'report 15: after %s, Resume starts at the tool’s offset %i',
  async (fault, toolOffset) => {
    const { tool, file, reconnectTool, runUpgrade } = await stopTransfer(fault, toolOffset > 0);

    await reconnectTool();
    await runUpgrade();

    expect(getBlockOffsets(tool)[0]).toBe(toolOffset);
    expect(tool.memory.installedImageSha256).toBe(file.imageSha256);
  },
);
