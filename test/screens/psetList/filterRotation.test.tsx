import { screen } from '@testing-library/react-native';

import { pressButton, renderConnectedApp, selectRadio } from '@test/support/app';
import { LANDSCAPE_WINDOW, PORTRAIT_WINDOW, resizeWindow } from '@test/support/device';
import { createDoorLineTool } from '@test/support/library';

beforeEach(async () => {
  await renderConnectedApp(createDoorLineTool());
  await pressButton(/^Psets,/);
});

test('the filter is kept when the list moves to the left pane', async () => {
  await selectRadio(/^Used/);
  await pressButton('Latch M6');

  await resizeWindow(LANDSCAPE_WINDOW);

  expect(screen.getByRole('radio', { name: /^Used/ })).toBeChecked();
});

test('a filter chosen in the left pane is kept in portrait', async () => {
  await pressButton('Latch M6');
  await resizeWindow(LANDSCAPE_WINDOW);
  await selectRadio(/^Used/);

  await resizeWindow(PORTRAIT_WINDOW);
  await pressButton('Back');

  expect(screen.getByRole('radio', { name: /^Used/ })).toBeChecked();
});
