import { screen } from '@testing-library/react-native';

import { FakePhone } from '@test/fakes/FakePhone';
import { createProgrammedTool } from '@test/fixtures/psets';
import { createResult, storeResults, TORQUE_HIGH } from '@test/fixtures/results';
import { openTab, pressButton, renderApp, restartApp, selectRadio } from '@test/support/app';

async function renderWithDeviceLanguages(...languageTags: string[]) {
  const phone = await FakePhone.create();
  phone.languageTags = languageTags;
  phone.usb.attachTool(createProgrammedTool('24F01873'), { hasPermission: true });
  await renderApp(phone);
  return phone;
}

async function selectLanguage(languageName: string) {
  await openTab('Settings');
  await pressButton(/^Language/);
  await selectRadio(languageName);
}

test.each([
  ['de-CH', 'Werkzeug gefunden'],
  ['es-419', 'Herramienta detectada'],
  ['fr-CA', 'Outil détecté'],
  ['zh-Hans-CN', '已发现工具'],
])('follows the device language %s', async (languageTag, expectedTitle) => {
  await renderWithDeviceLanguages(languageTag);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('falls back to English if no device language is supported', async () => {
  await renderWithDeviceLanguages('ja-JP', 'ar-EG');

  expect(screen.getByText('Tool found')).toBeVisible();
});

describe('a language chosen in Settings', () => {
  test('changes a screen that is already open', async () => {
    await renderWithDeviceLanguages('en-GB');

    await selectLanguage('Français');
    await openTab('Outil');

    expect(screen.getByText('Outil détecté')).toBeVisible();
  });

  test('survives a restart', async () => {
    const phone = await renderWithDeviceLanguages('en-GB');
    await selectLanguage('简体中文');

    await restartApp(phone);

    expect(screen.getByText('已发现工具')).toBeVisible();
  });

  test('changes the headers, words and numbers of an export', async () => {
    const phone = await renderWithDeviceLanguages('en-GB');
    await storeResults(phone.database, '24F01873', [createResult(TORQUE_HIGH)]);
    await selectLanguage('Deutsch');
    await openTab('Werkzeug');
    await pressButton('Verbinden');
    await pressButton(/^Live-Ergebnisse/);
    await pressButton('Alle Ergebnisse');

    await pressButton('Als CSV exportieren');

    expect(phone.sharedFiles[0]?.text).toContain(';Status;NIO-Grund;Drehmoment (N·m);');
    expect(phone.sharedFiles[0]?.text).toContain(';NIO;Moment zu hoch;13,42;');
  });
});

describe('a number field', () => {
  async function openLockNutPset(languageTag: string) {
    await renderWithDeviceLanguages(languageTag);
    await pressButton(/^(Verbinden|Conectar|Connecter|连接)$/);
    await pressButton(/^Psets?,/);
    await pressButton(/^04/);
  }

  test.each([
    ['de-DE', 'Max. Einschraubmoment', '2,4'],
    ['de-CH', 'Max. Einschraubmoment', '2.4'],
    ['es-419', 'Par prevaleciente máx.', '2.4'],
    ['fr-FR', 'Couple de freinage max', '2,4'],
    ['zh-Hans-CN', '自锁扭矩上限', '2.4'],
  ])('has the decimal separator of %s', async (languageTag, label, expectedText) => {
    await openLockNutPset(languageTag);

    expect(screen.getByLabelText(label)).toHaveDisplayValue(expectedText);
  });

  // parseDecimal rejects "1 080", and reads "1.080" as a fraction.
  test.each([
    ['de-DE', 'Fensterende'],
    ['fr-FR', 'Fin de fenêtre'],
  ])('has no thousands separator in %s', async (languageTag, label) => {
    await openLockNutPset(languageTag);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('1080');
  });
});
