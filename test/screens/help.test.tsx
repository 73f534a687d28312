import { screen } from '@testing-library/react-native';

import { HELP_GROUPS } from '@/domain/helpTopic';
import { LANGUAGES } from '@/domain/language';
import { createI18n } from '@/i18n/createI18n';
import { FakePhone } from '@test/fakes/FakePhone';
import { openTab, pressButton, renderApp } from '@test/support/app';

const TABLET_WINDOW = { width: 1280, height: 800 };

async function openHelp(windowSize?: typeof TABLET_WINDOW) {
  await renderApp(await FakePhone.create(), windowSize);
  await openTab('Settings');
  await pressButton('Help');
}

test('an article names buttons by their real labels', async () => {
  await openHelp();

  await pressButton(/Retrieve and share logs/);

  expect(screen.getByText('Tap Retrieve, and keep the cable plugged in.')).toBeOnTheScreen();
});

test('on a tablet, the topics stay beside the open article', async () => {
  await openHelp(TABLET_WINDOW);

  await pressButton(/Program a Pset/);

  expect(screen.getByText('The five strategies')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Calibrate a tool/ })).toBeOnTheScreen();
});

test.each([
  ['Tool', 'Connect a tool'],
  ['Library', 'Build and share Psets'],
  ['Errors', 'Look up an error code'],
])('Help on the %s tab opens “%s”', async (tabName, expectedTitle) => {
  await renderApp(await FakePhone.create());
  await openTab(tabName);

  await pressButton('Help');

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each(LANGUAGES)('every label that the %s articles refer to exists', language => {
  const i18n = createI18n({ language, languageTag: language });
  const articles = HELP_GROUPS.flatMap(group => group.topics).map(topic =>
    i18n.t(`topics.${topic}`, { ns: 'help', returnObjects: true, nest: false }),
  );

  const labelKeys = JSON.stringify(articles).match(/(?<=\$t\()[^)]+/g)!;

  expect(labelKeys.filter(key => !i18n.exists(key))).toEqual([]);
});
