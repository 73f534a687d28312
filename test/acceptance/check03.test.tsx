import { HINGE_PSET } from '@dev/simulator/samplePsets';
import { SimulatedTool } from '@dev/simulator/SimulatedTool';
import { runExternalEvent } from '@test/support/app';
import { listRowStatuses, openLiveResults } from '@test/support/resultScreens';

const RUNDOWNS = [
  { jointFault: undefined, status: 'OK' },
  { jointFault: 'trigger_released', status: 'Torque low' },
  { jointFault: 'seized_thread', status: 'Torque high' },
  { jointFault: 'oily_thread', status: 'Angle high' },
  { jointFault: undefined, status: 'OK' },
] as const;

test('check 3: Live Results lists 5 rundowns with their statuses, each within 1 s', async () => {
  const tool = new SimulatedTool({ configuration: { psets: [{ slot: 1, pset: HINGE_PSET }] } });
  await openLiveResults(tool);
  const expectedStatuses: string[] = [];

  for (const { jointFault, status } of RUNDOWNS) {
    // Advances the fake clock by 100 ms.
    await runExternalEvent(() => tool.runRundown(jointFault));

    expectedStatuses.unshift(status);
    expect(listRowStatuses()).toEqual(expectedStatuses);
  }
});
