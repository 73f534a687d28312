import { getVirtualDraftKey } from '@/domain/psetDraft';
import { FakePhone } from '@test/fakes/FakePhone';
import { HINGE, REVISED_HINGE } from '@test/fixtures/library';
import { startServices } from '@test/support/services';

test('numbers the name of a second Pset with the same model and name', async () => {
  const { virtualPsetService } = await startServices(await FakePhone.create());
  await virtualPsetService.saveVirtualPset(HINGE);

  const { pset } = await virtualPsetService.saveVirtualPset(REVISED_HINGE);

  expect(pset.name).toBe('Hinge M8 (2)');
});

test('keeps the name of an edited Pset', async () => {
  const { virtualPsetService } = await startServices(await FakePhone.create());
  const { id } = await virtualPsetService.saveVirtualPset(HINGE);

  const { pset } = await virtualPsetService.saveVirtualPset({ ...REVISED_HINGE, id });

  expect(pset.name).toBe('Hinge M8');
});

test('keeps the name of a copy if only another model has it', async () => {
  const { virtualPsetService } = await startServices(await FakePhone.create());
  await virtualPsetService.saveVirtualPset({ ...HINGE, targetModel: 'CA-60R' });

  const copy = await virtualPsetService.saveVirtualPset(HINGE);

  expect(copy.pset.name).toBe('Hinge M8');
});

test('discards the draft of a deleted virtual Pset', async () => {
  const { virtualPsetService, draftService } = await startServices(await FakePhone.create());
  const { id } = await virtualPsetService.saveVirtualPset(HINGE);
  draftService.saveDraft(getVirtualDraftKey({ virtualPsetId: id }), {});

  await virtualPsetService.deleteVirtualPset(id);

  expect(draftService.store.getState().drafts).toEqual([]);
});
