import { expect, type Locator, type Page, test as baseTest } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the preview as a user would. Inside `page.evaluate`, `preview` holds the stand-ins. */
export class PreviewApp {
  constructor(readonly page: Page) {}

  async openApp(parameters: Record<string, string> = {}) {
    const query = new URLSearchParams({ panel: 'hidden', link: 'instant', ...parameters });
    await this.page.goto(`/?${query}`);
    await expect(this.getControl('tab', 'Tool')).toBeVisible();
  }

  /** Opens the default scenario and stops on Tool Home. */
  async openConnectedApp() {
    await this.openApp();
    await this.connectTool();
  }

  async restartApp() {
    await this.page.waitForFunction(() => !preview.storage.hasUnsavedValues());
    await this.page.reload();
    await expect(this.getControl('tab', 'Tool')).toBeVisible();
  }

  async connectTool() {
    await this.pressButton('Connect');
    await expect(this.getControl('button', 'Disconnect')).toBeVisible();
  }

  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Ignores the screens lower in the stack, which stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  selectRadio(name: string | RegExp) {
    return this.getControl('radio', name).click();
  }

  openTab(name: string) {
    return this.getControl('tab', name).click();
  }

  fillField(label: string | RegExp, text: string) {
    return this.getControl('textbox', label).fill(text);
  }

  waitForText(text: string | RegExp) {
    return expect(this.getText(text)).toBeVisible();
  }
}

/** Provides `app`, and fails a test during which the page threw an uncaught error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  async app({ page }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(new PreviewApp(page));
    expect(pageErrors).toEqual([]);
  },
});
