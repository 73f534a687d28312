import { expect, type Page } from '@playwright/test';

import { findSeriousViolations } from './accessibility';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, TABLET_VIEWPORT } from './browser';
import { type PreviewApp, test } from './PreviewApp';

const OUTPUT_DIRECTORY = '.output/screenshots';
const LAYOUT_DELAY_MS = 300;

type PrepareScreen = (app: PreviewApp) => Promise<void>;
export type InjectFault = () => Promise<void>;

/** Captures one state of a screen at 390 dp. A serious axe violation fails the capture. */
export function captureState(name: string, prepareScreen: PrepareScreen) {
  test(name, async ({ app, page }) => {
    await prepareScreen(app);
    await saveCheckedScreenshot(page, `phone/${name}`);
  });
}

/** Captures a screen's main state at 390 dp, in dark, on a tablet, in Chinese and in German at 320 dp. */
export function captureScreen(name: string, prepareScreen: PrepareScreen) {
  test(name, async ({ app, page }) => {
    await prepareScreen(app);
    await saveCheckedScreenshot(page, `phone/${name}`);

    await page.emulateMedia({ colorScheme: 'dark' });
    await saveCheckedScreenshot(page, `dark/${name}`);
    await page.emulateMedia({ colorScheme: 'light' });

    await page.setViewportSize(TABLET_VIEWPORT);
    await saveScreenshot(page, `tablet/${name}`);

    await page.setViewportSize(PHONE_VIEWPORT);
    await setDeviceLanguage(page, 'zh-CN');
    await saveScreenshot(page, `chinese/${name}`);

    // Taller than the device, so that text below the first screenful can be checked too.
    await page.setViewportSize({ ...SMALL_PHONE_VIEWPORT, height: 1200 });
    await setDeviceLanguage(page, 'de-DE');
    await saveScreenshot(page, `german-320/${name}`);
  });
}

/**
 * Captures `<name>-loading` and `<name>-error`. After `prepareScreen` calls `injectFault`, the SQL
 * statements that match `sqlPattern` stall in the first capture, and fail in the second.
 */
export function captureQueryStates(
  name: string,
  sqlPattern: RegExp,
  prepareScreen: (app: PreviewApp, injectFault: InjectFault) => Promise<void>,
) {
  captureState(`${name}-loading`, async app => {
    await prepareScreen(app, () => setSqlFault(app.page, { stallingPattern: sqlPattern }));
    await expect(app.getControl('progressbar', 'Loading').first()).toBeVisible();
  });

  captureState(`${name}-error`, async app => {
    await prepareScreen(app, () => setSqlFault(app.page, { failingPattern: sqlPattern }));
    await app.waitForText('Retry');
  });
}

function setSqlFault(page: Page, fault: Partial<typeof preview.platform.database.faults>) {
  return page.evaluate(
    patterns => void Object.assign(preview.platform.database.faults, patterns),
    fault,
  );
}

async function saveScreenshot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
}

async function saveCheckedScreenshot(page: Page, name: string) {
  await saveScreenshot(page, name);
  expect.soft(await findSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}

/** Changes the language as if in the system settings, then returns to the app. */
async function setDeviceLanguage(page: Page, languageTag: string) {
  await page.evaluate(tag => {
    preview.platform.deviceInfo.getLanguageTags = () => [tag];
    document.dispatchEvent(new Event('visibilitychange'));
  }, languageTag);
}
