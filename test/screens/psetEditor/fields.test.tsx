import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { fillField, pressButton, selectRadio } from '@test/support/app';
import { addStep, chooseStrategy, renderEditor } from '@test/support/psetEditor';

test('Industrial mode shows the fields that Assembly mode hides', async () => {
  await renderEditor(1);
  expect(screen.queryByLabelText('Final speed')).toBeNull();

  await selectRadio('Industrial');

  expect(screen.getByLabelText('Final speed')).toHaveDisplayValue('50');
});

test('Assembly mode says that a hidden value is custom', async () => {
  await renderEditor(1);
  await selectRadio('Industrial');
  await fillField('Final speed', '80');

  await selectRadio('Assembly');

  expect(screen.getByText('1 hidden value is custom')).toBeVisible();
});

test('Assembly mode reveals an invalid hidden field', async () => {
  await renderEditor(1);

  await fillField('Torque target', '4');

  expect(screen.getByText('Must be below the final target of 4.0 N·m.')).toBeVisible();
});

test('a revealed field stays visible once it is corrected', async () => {
  await renderEditor(1);
  await fillField('Torque target', '4');

  await fillField('Threshold torque', '2');

  expect(screen.getByLabelText('Threshold torque')).toHaveDisplayValue('2');
});

test('selects the name on focus, without the Android prop that selects again while typing', async () => {
  const setSelection = jest.fn();
  Object.assign(TextInput.prototype, { setSelection });
  await renderEditor(1);

  fireEvent(screen.getByLabelText('Name'), 'focus');

  expect(setSelection.mock.calls).toEqual([[0, 8]]);
  expect(screen.getByLabelText('Name')).toHaveProp('selectTextOnFocus', false);
});

test('shows an error in the Pset’s units', async () => {
  await renderEditor(1);
  await pressButton(/^Common Settings/);
  await selectRadio('ft·lb');

  await fillField('Torque max', '14');

  expect(screen.getByText('Can’t be above the tool maximum of 13.28 ft·lb.')).toBeVisible();
});

test('warns of a target below the rated minimum', async () => {
  await renderEditor(6);

  await fillField('Torque target', '2');

  expect(screen.getByText(/^Below 3.6 N·m, the tool’s rated minimum/)).toBeVisible();
});

test('a warning does not block Write', async () => {
  const { tool } = await renderEditor(6);
  await fillField('Torque target', '2');

  await pressButton('Write');

  expect(tool.findPset(6)).toMatchObject({ torqueTarget: 2 });
});

test('Use suggested values replaces stored limits after a confirmation', async () => {
  await renderEditor(1);
  await fillField('Torque target', '10');

  await pressButton('More actions');
  await pressButton(/^Use suggested values/);
  await pressButton('Use these values');

  expect(screen.getByLabelText('Torque max')).toHaveDisplayValue('11.0');
});

test('the prevailing drawing follows the window', async () => {
  await renderEditor(4);

  await fillField('Window end', '720');

  expect(screen.getByRole('img', { name: /From 360° to 720°/ })).toBeVisible();
});

describe('multi-step', () => {
  async function renderClosedStepWithError() {
    await renderEditor(5);
    await pressButton(/^2 · Delay/);
    await fillField('Step 2 · Delay', '10001');
    await pressButton(/^3 · Angle/);
  }

  test('refuses to write fewer than two steps', async () => {
    await renderEditor(6);
    await chooseStrategy(/^Multi-step/);

    await pressButton('Write');

    expect(screen.getByText('A multi-step Pset needs at least 2 steps.')).toBeVisible();
  });

  test('offers no ninth step', async () => {
    await renderEditor(5);

    for (let stepCount = 3; stepCount < 8; stepCount++) {
      await addStep('Angle');
    }

    expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
  });

  test('moves a step', async () => {
    await renderEditor(5);

    await pressButton(/^2 · Delay/);
    await pressButton('Move up step 2');

    expect(screen.getByRole('img', { name: /500 ms; 6.0 N·m; 90°/ })).toBeVisible();
  });

  test('deletes a step after a confirmation', async () => {
    await renderEditor(5);

    await pressButton(/^2 · Delay/);
    await pressButton('Delete step 2');
    await pressButton('Delete');

    expect(screen.getByRole('img', { name: /: 6.0 N·m; 90°/ })).toBeVisible();
  });

  test('keeps a moved step open after it is written', async () => {
    await renderEditor(5);
    await pressButton(/^2 · Delay/);
    await pressButton('Move up step 2');

    await pressButton('Write');
    await pressButton('Overwrite');

    expect(screen.getByLabelText('Step 1 · Delay')).toBeVisible();
  });

  test('marks a closed step that has an error', async () => {
    await renderClosedStepWithError();

    expect(screen.getByRole('img', { name: 'Has an error' })).toBeVisible();
  });

  test('Write opens a closed step at its error', async () => {
    await renderClosedStepWithError();

    await pressButton('Write');

    expect(screen.getByText('Can’t be above 10,000 ms.')).toBeVisible();
  });
});
