import { createHash } from 'node:crypto';

import { buildPackage, type PackageOptions } from '../../dev/firmware/buildPackage';
import { signInWithStubs, stubReply } from '../support/account';
import type { PreviewApp } from '../support/PreviewApp';
import {
  captureQueryStates,
  captureScreen,
  captureState,
  type InjectFault,
} from '../support/screenshots';

const LISTED_PACKAGES = [{ model: 'CA-60R' }, { model: 'CT-08P' }, {}, { version: '2.4.1' }];
const OFFSET_AT_62_PERCENT = 640 * 1024;

/** Stops on Settings. Downloads of the listed packages never finish. */
async function syncListing(app: PreviewApp) {
  const items = LISTED_PACKAGES.map(buildPackage).map(({ manifest, fileName, bytes }) => ({
    model: manifest.model,
    version: manifest.version,
    url: `firmware/${fileName}`,
    sha256: createHash('sha256').update(bytes).digest('hex'),
  }));
  await signInWithStubs(app);
  await stubReply(app, '/firmware', { json: { items } });
  await app.page.evaluate(() => {
    preview.platform.fileDownloader.downloadFile = ({ onProgress }) =>
      new Promise(() => onProgress(38, 100));
  });
  await app.pressButton('Sync now');
  await app.waitForText('Last synced');
  await app.pressButton('Back');
}

async function connectWithListing(app: PreviewApp) {
  await syncListing(app);
  await app.openTab('Tool');
  await app.connectTool();
}

function openAttachment(app: PreviewApp, packageOptions: PackageOptions = {}) {
  return app.page.evaluate(
    options => preview.platform.incomingFiles.openPackage(options),
    packageOptions,
  );
}

async function openChecks(app: PreviewApp, options?: PackageOptions, injectFault = () => {}) {
  await app.openConnectedApp();
  await app.page.evaluate(injectFault);
  await openAttachment(app, options);
  await app.waitForText('Chosen version');
}

async function installFirmware(app: PreviewApp, injectFault: (offset: number) => void = () => {}) {
  await openChecks(app);
  await app.page.evaluate(injectFault, OFFSET_AT_62_PERCENT);
  await app.pressButton('Install 2.5.0');
  await app.pressButton('Install');
}

async function interruptTransfer(app: PreviewApp) {
  await installFirmware(app, offset => preview.scenario.tools[0].faults.detachAtOffset(offset));
  await app.waitForText('A firmware upgrade is unfinished');
}

async function replugInterruptedTool(app: PreviewApp) {
  await interruptTransfer(app);
  await app.restartApp();
  await app.page.evaluate(() => preview.scenario.usb.attachTool(preview.scenario.tools[0]));
  await app.waitForText('Tool found');
}

async function openRecoveryWithoutJob(app: PreviewApp) {
  await app.openApp();
  await app.page.evaluate(() => (preview.scenario.tools[0].memory.mode = 'bootloader'));
  await app.pressButton('Connect');
  await app.waitForText('This tool is waiting for firmware');
}

async function openDownloads(app: PreviewApp, injectFault?: InjectFault) {
  await app.openApp();
  await app.openTab('Settings');
  await injectFault?.();
  await app.pressButton(/^Firmware/);
}

captureState('firmware-home-notice', async app => {
  await connectWithListing(app);
  await app.waitForText('Firmware 2.5.0 is available');
});

captureScreen('firmware-file', async app => {
  await connectWithListing(app);
  await app.pressButton('Firmware');
  await app.waitForText('Version 2.5.0');
});

captureState('firmware-file-empty', async app => {
  await app.openConnectedApp();
  await app.pressButton('Firmware');
  await app.waitForText('No firmware for CT-18P yet');
});

captureQueryStates('firmware-file', /firmware_files/, async (app, injectFault) => {
  await app.openConnectedApp();
  await injectFault();
  await app.pressButton('Firmware');
});

captureScreen('firmware-check', async app => {
  await connectWithListing(app);
  await openAttachment(app);
  await app.waitForText('Chosen version');
});

captureState('firmware-check-wrong-model', app => openChecks(app, { model: 'CA-60R' }));

captureState('firmware-check-battery', app =>
  openChecks(app, {}, () => preview.scenario.tools[0].setBatteryPercent(49)),
);

captureState('firmware-confirm-downgrade', async app => {
  await openChecks(app, { version: '2.3.0' });
  await app.pressButton('Install 2.3.0');
});

captureState('firmware-sending', async app => {
  await app.openApp({ link: 'benchmark' });
  await app.connectTool();
  await openAttachment(app, { imageLength: 4 * 1024 * 1024 });
  await app.pressButton('Install 2.5.0');
  await app.pressButton('Install');
  await app.waitForText(/[12]\.\d\sMB of/);
});

captureState('firmware-restarting', async app => {
  await installFirmware(app, () => preview.scenario.tools[0].faults.delayBoot(60_000));
  await app.waitForText('Restarting the tool');
});

captureState('firmware-leave', async app => {
  await installFirmware(app, () => preview.scenario.usb.faults.delayPermission(60_000));
  await app.waitForText('Allow USB access');
  await app.pressButton('Back');
});

captureState('firmware-connect-unplugged', interruptTransfer);

captureState('firmware-connect-resume', replugInterruptedTool);

captureScreen('firmware-interrupted', async app => {
  await replugInterruptedTool(app);
  await app.pressButton('Connect');
  await app.waitForText('Transfer interrupted');
});

captureState('firmware-installed', async app => {
  await installFirmware(app);
  await app.waitForText('Psets unchanged');
});

captureScreen('firmware-changed-settings', async app => {
  await installFirmware(app, () => {
    const { faults } = preview.scenario.tools[0];
    faults.alterPsetOnUpgrade(3);
    faults.alterCalibrationOnUpgrade(1.05);
  });
  await app.waitForText('Pset 3 changed');
});

captureState('firmware-reverted', async app => {
  await installFirmware(app, () => preview.scenario.tools[0].faults.revertFirmware());
  await app.waitForText('The firmware wasn’t installed');
});

captureState('firmware-recovery', openRecoveryWithoutJob);

captureState('firmware-connect-upgrade-mode', async app => {
  await openRecoveryWithoutJob(app);
  await app.pressButton('Back');
});

captureScreen('firmware-downloads', async app => {
  await syncListing(app);
  await openAttachment(app);
  await app.pressButton('Download CA-60R 2.5.0');
  await app.getText('CT-18P 2.5.0 is on this device').waitFor({ state: 'hidden' });
});

captureState('firmware-downloads-empty', async app => {
  await openDownloads(app);
  await app.waitForText('No firmware yet');
});

captureQueryStates('firmware-downloads', /firmware_files/, openDownloads);
