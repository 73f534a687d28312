import { fillField, pressButton } from '@test/support/app';
import { addStep, chooseStrategy, renderEditor } from '@test/support/psetEditor';
import { readAuditEntries } from '@test/support/services';

test('check 5: the tool receives torque, delay and angle steps in order, and the write is audited', async () => {
  const { phone, tool } = await renderEditor(6);
  await chooseStrategy(/^Multi-step/);

  await addStep('Torque');
  await addStep('Delay');
  await fillField('Step 2 · Delay', '500');
  await addStep('Angle');
  await pressButton('Write');

  expect(tool.findPset(6)).toMatchObject({
    steps: [{ type: 'torque' }, { type: 'delay', delayMs: 500 }, { type: 'angle' }],
  });
  expect(await readAuditEntries(phone)).toMatchObject([{ action: 'write_pset', result: 'ok' }]);
});
