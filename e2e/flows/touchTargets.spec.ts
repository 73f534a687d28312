import { expect, type Page } from '@playwright/test';

import { SMALL_PHONE_VIEWPORT } from '../support/browser';
import { test } from '../support/PreviewApp';

const MIN_TOUCH_SIZE = 48;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = ['input', ...CONTROL_ROLES.map(role => `[role=${role}]`)].join();

/** A tab, and then the start of each button's name. Every screen and sheet on a path is measured. */
const NAVIGATION_PATHS = [
  ['Tool', 'Psets', '04', 'Common Settings', 'Strategy'],
  ['Tool', 'Psets', '05', 'Add step'],
  ['Tool', 'Live Results'],
  ['Tool', 'Statistics'],
  ['Tool', 'Calibration'],
  ['Tool', 'Clone'],
  ['Tool', 'Firmware'],
  ['Tool', 'Logs'],
  ['Tool', 'Audit'],
  ['Tool', 'General Setup'],
  ['Tool', 'Wi-Fi'],
  ['Tool', 'Factory Reset'],
  ['Library'],
  ['Errors', 'E001'],
  ['Settings', 'Technician name'],
  ['Settings', 'Help'],
  ['Settings', 'About'],
] as const;

function listSmallControls(page: Page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
        .map(element => element.ariaLabel ?? element.textContent),
    MIN_TOUCH_SIZE,
  );
}

test.use({ viewport: SMALL_PHONE_VIEWPORT });

for (const [tabName, ...buttonNames] of NAVIGATION_PATHS) {
  const pathName = [tabName, ...buttonNames].join(' > ');
  test(`every control is at least 48 dp: ${pathName}`, async ({ app, page }) => {
    await app.openConnectedApp();
    await app.openTab(tabName);
    const smallControls = await listSmallControls(page);

    for (const buttonName of buttonNames) {
      await app.pressButton(new RegExp(`^${buttonName}`));
      await expect(app.getControl('progressbar', 'Loading')).toHaveCount(0);
      smallControls.push(...(await listSmallControls(page)));
    }

    expect(smallControls).toEqual([]);
  });
}
