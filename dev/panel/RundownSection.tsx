import { type ReactElement, useEffect, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Card } from '@/components/common/Card';
import { FigureStrip } from '@/components/common/FigureStrip';
import { ListCard } from '@/components/common/ListCard';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ResultStatusTag } from '@/components/result/ResultStatusTag';
import type { JointFault } from '@dev/simulator/rundown/jointFaults';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { ChipGroup } from './ChipGroup';
import { PanelSection } from './PanelSection';

const AUTOMATIC_INTERVAL_MS = 2000;

const FAULT_OPTIONS: { value: JointFault; label: string }[] = [
  { value: 'trigger_released', label: 'Early release' },
  { value: 'seized_thread', label: 'Seized' },
  { value: 'stripped_thread', label: 'Stripped' },
  { value: 'oily_thread', label: 'Oily' },
  { value: 'cross_thread', label: 'Cross-thread' },
  { value: 'bottomed_out', label: 'Bottomed out' },
  { value: 'rehit', label: 'Re-hit' },
  { value: 'worn_lock_nut', label: 'Worn lock nut' },
  { value: 'damaged_thread', label: 'Damaged thread' },
  { value: 'motor_stall', label: 'Stall' },
  { value: 'transducer_fault', label: 'Transducer' },
  { value: 'angle_sensor_fault', label: 'Angle sensor' },
  { value: 'motor_hot', label: 'Motor hot' },
  { value: 'voltage_collapse', label: 'Voltage collapse' },
];

export function RundownSection({ tool }: { tool: SimulatedTool }): ReactElement {
  const [jointFault, setJointFault] = useState<JointFault>('trigger_released');
  const [isAutomatic, setIsAutomatic] = useState(false);
  const { activeSlot } = tool.getConfiguration();
  const refusalReason = getRefusalReason(tool);
  const isRefused = refusalReason !== null;

  useEffect(() => {
    if (!isAutomatic || isRefused) {
      return undefined;
    }
    const timer = setInterval(() => tool.runRundown(), AUTOMATIC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [tool, isAutomatic, isRefused]);

  return (
    <PanelSection
      title="Rundowns"
      detail={refusalReason ?? `Pset ${activeSlot} · ${tool.findPset(activeSlot)?.name}`}
    >
      <LastRundownCard tool={tool} />
      <ButtonRow>
        <Button
          label="Run OK"
          icon="play"
          isDisabled={isRefused}
          onPress={() => tool.runRundown()}
        />
        <Button
          label="Run with fault"
          icon="flash-alert-outline"
          variant="secondary"
          isDisabled={isRefused}
          onPress={() => tool.runRundown(jointFault)}
        />
      </ButtonRow>
      <ListCard>
        <SwitchRow
          title="Run automatically"
          subtitle={`One rundown every ${AUTOMATIC_INTERVAL_MS / 1000} s`}
          value={isAutomatic}
          onChange={setIsAutomatic}
        />
      </ListCard>
      <ChipGroup
        label="Fault (not every strategy detects every fault)"
        options={FAULT_OPTIONS}
        value={jointFault}
        onChange={setJointFault}
      />
    </PanelSection>
  );
}

function LastRundownCard({ tool }: { tool: SimulatedTool }): ReactElement {
  const rundown = tool.memory.rundowns.at(-1);
  if (!rundown) {
    return (
      <Card>
        <AppText color="secondaryText">
          Run the tool to see its result and the reference transducer’s reading.
        </AppText>
      </Card>
    );
  }
  const { result, referenceTorqueNm } = rundown;
  return (
    <Card>
      <SectionHeader
        title={`Cycle ${result.cycleNumber.toLocaleString('en')}`}
        trailing={<ResultStatusTag status={result.status} />}
      />
      <FigureStrip
        figures={[
          { label: 'Tool, N·m', value: result.torque.toFixed(2) },
          { label: 'Reference, N·m', value: referenceTorqueNm.toFixed(3), color: 'info' },
          { label: 'Angle', value: `${result.angle}°` },
        ]}
      />
    </Card>
  );
}

function getRefusalReason({ memory }: SimulatedTool): string | null {
  if (memory.mode === 'bootloader') {
    return 'In the bootloader';
  }
  if (memory.isLocked) {
    return 'Locked after a NOK';
  }
  return memory.configuration.activeSlot === null ? 'No active Pset' : null;
}
