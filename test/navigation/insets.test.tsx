import { screen } from '@testing-library/react-native';

import { pressButton, renderConnectedApp } from '@test/support/app';
import { LANDSCAPE_WINDOW, resizeWindow } from '@test/support/device';
import { sumEdgeSpacing } from '@test/support/layout';
import { renderEditor } from '@test/support/psetEditor';

const SINGLE_PANE_WINDOW = { width: 640, height: 360 };
const INSETS = { top: 100, bottom: 200, left: 300, right: 400 };

function getEdgeSpacings(role: string, name: string) {
  const element = screen.getByRole(role, { name });
  return {
    top: sumEdgeSpacing(element, 'Top'),
    bottom: sumEdgeSpacing(element, 'Bottom'),
    left: sumEdgeSpacing(element, 'Left'),
    right: sumEdgeSpacing(element, 'Right'),
  };
}

test.each([
  ['header', 'Back', { top: 100, left: 300, right: 400 }],
  ['action bar', 'Write', { bottom: 212, left: 316, right: 416 }],
])('the %s applies each of its insets once', async (_part, buttonName, expectedSpacings) => {
  await renderEditor(3);
  await resizeWindow(SINGLE_PANE_WINDOW, INSETS);

  expect(getEdgeSpacings('button', buttonName)).toMatchObject(expectedSpacings);
});

test('the tab bar applies the bottom and side insets', async () => {
  await renderConnectedApp();
  await resizeWindow(SINGLE_PANE_WINDOW, INSETS);

  expect(getEdgeSpacings('tab', 'Tool')).toMatchObject({ bottom: 200, left: 300, right: 400 });
});

test('a sheet applies the insets of all four edges', async () => {
  await renderEditor(3);
  await resizeWindow(SINGLE_PANE_WINDOW, INSETS);
  await pressButton(/^Strategy/);

  const spacings = getEdgeSpacings('heading', 'Strategy');

  expect(spacings).toEqual({ top: 112, bottom: 214, left: 300, right: 400 });
});

test('a detail pane leaves the left inset to the rail', async () => {
  await renderEditor(3);
  await resizeWindow(LANDSCAPE_WINDOW, INSETS);

  expect(getEdgeSpacings('tab', 'Tool').left).toBe(300);
  expect(getEdgeSpacings('button', 'Write').left).toBe(16);
});
