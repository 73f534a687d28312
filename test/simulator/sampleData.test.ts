import errorCatalogue from '@/assets/errorCodes/en.json';
import { validatePset } from '@/domain/psetValidation';
import { findToolModel } from '@/domain/toolModel';
import { TOOL_ERROR_CODES } from '@dev/simulator/errorCodes';
import { createScenario } from '@dev/simulator/scenarios';

const SCENARIO_PSETS = createScenario('fresh-install').tools.flatMap(({ memory }) =>
  memory.configuration.psets.map(({ pset }) => ({ model: memory.model, pset })),
);

test.each(SCENARIO_PSETS)('the app accepts $pset.name on a $model', ({ model, pset }) => {
  expect(validatePset(pset, findToolModel(model).ranges)).toEqual({ errors: [], warnings: [] });
});

test('the bundled catalogue explains every error code that the simulator raises', () => {
  const bundledCodes = errorCatalogue.codes.map(({ code }) => code);

  expect(bundledCodes).toEqual(expect.arrayContaining(Object.values(TOOL_ERROR_CODES)));
});
