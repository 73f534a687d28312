import { getVirtualDraftKey } from '@/domain/psetDraft';
import { FakePhone } from '@test/fakes/FakePhone';
import { HINGE } from '@test/fixtures/library';
import { startServices } from '@test/support/services';

test('keeps the name of a copy if only another model has it', async () => {
  const { virtualPsetService } = await startServices(await FakePhone.create());
  await virtualPsetService.saveVirtualPset({ ...HINGE, targetModel: 'CA-60R' });

  const copy = await virtualPsetService.saveCopy(HINGE);

  expect(copy.pset.name).toBe('Hinge M8');
});

test('discards the draft of a deleted virtual Pset', async () => {
  const { virtualPsetService, draftService } = await startServices(await FakePhone.create());
  const { id } = await virtualPsetService.saveVirtualPset(HINGE);
  draftService.saveDraft(getVirtualDraftKey({ virtualPsetId: id }), {});

  await virtualPsetService.deleteVirtualPset(id);

  expect(draftService.store.getState().drafts).toEqual([]);
});
