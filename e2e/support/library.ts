import { Buffer } from 'buffer';

import type { PreviewApp } from './PreviewApp';

/** Picks a file with this content through the Library's Import button. */
export async function pickImportFile(app: PreviewApp, name: string, content: string) {
  await app.openTab('Library');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Import');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

export async function importFile(app: PreviewApp, content: string) {
  await pickImportFile(app, 'attachment.dat', content);
  await app.pressButton('Add to Library');
  await app.waitForText('saved to the Library');
}

export function waitForToastToClose(app: PreviewApp) {
  return app.getText('saved to the Library').waitFor({ state: 'hidden' });
}
