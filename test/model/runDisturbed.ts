import type { AppErrorCode } from '@/domain/appError';

import { INTERRUPTIONS, TOOL_FAULTS } from './disturbances';
import type { Step } from './steps';
import { runTimersUntilSettled, type SystemUnderTest } from './SystemUnderTest';

/** What the user was told. `killed` means that the app ended first. */
export type ReportedOutcome = 'ok' | 'killed' | AppErrorCode;

/** Runs `runOperation` under the step's tool fault and interruption, until both have ended. */
export async function runDisturbed(
  system: SystemUnderTest,
  { toolIndex, slot, toolFault, interruption }: Step,
  runOperation: () => Promise<unknown>,
): Promise<ReportedOutcome> {
  const tool = system.tools[toolIndex]!;
  let reportOutcome!: (outcome: ReportedOutcome) => void;
  const outcome = new Promise<ReportedOutcome>(resolve => (reportOutcome = resolve));
  let remainingEventCount = interruption?.eventCount ?? Infinity;
  let interruptionTask: unknown;

  function handleEvent() {
    if (interruption && remainingEventCount-- === 0) {
      interruptionTask = INTERRUPTIONS[interruption.kind]({ system, tool, slot });
      if (interruption.kind === 'restart_app') {
        reportOutcome('killed');
      }
    }
  }

  if (toolFault) {
    TOOL_FAULTS[toolFault](tool);
  }
  // An interruption with an `eventCount` of 0 ends before the operation starts.
  handleEvent();
  await runTimersUntilSettled(Promise.resolve(interruptionTask));

  const unsubscribe = subscribeToEvents(system, handleEvent);
  runOperation().then(
    () => reportOutcome('ok'),
    error => reportOutcome(system.recordError(error)),
  );
  await runTimersUntilSettled(outcome);
  unsubscribe();
  await runTimersUntilSettled(Promise.resolve(interruptionTask));
  return outcome;
}

function subscribeToEvents({ phone, tools }: SystemUnderTest, handleEvent: () => void) {
  phone.onStatementExecuted = handleEvent;
  const subscriptions = tools.map(tool => tool.events.on('request', handleEvent));
  return () => {
    phone.onStatementExecuted = undefined;
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
