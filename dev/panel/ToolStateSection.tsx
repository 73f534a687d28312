import type { ReactElement } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListCard } from '@/components/common/ListCard';
import { ListRow } from '@/components/common/ListRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { alterPset } from '@dev/simulator/commands/faultyWrites';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { SimulatedUsb } from '@dev/simulator/SimulatedUsb';

import { ChipGroup } from './ChipGroup';
import { PanelSection } from './PanelSection';

const CONTROLLER_SERIAL = 'TC4-20981';

const BATTERY_OPTIONS = [
  { value: 100, label: '100%' },
  { value: 82, label: '82%' },
  { value: 49, label: '49%' },
  { value: 10, label: '10%' },
  { value: null, label: 'Unknown' },
];

const SENSOR_GAIN_OPTIONS = [
  { value: 0.85, label: '−15%' },
  { value: 0.97, label: '−3%' },
  { value: 0.985, label: '−1.5%' },
  { value: 1, label: 'None' },
  { value: 1.03, label: '+3%' },
];

interface ToolStateSectionProps {
  usb: SimulatedUsb;
  tool: SimulatedTool;
}

export function ToolStateSection({ usb, tool }: ToolStateSectionProps): ReactElement {
  const { batteryPercent, sensorGain, controllerSerial } = tool.memory;
  const { activeSlot } = tool.getConfiguration();
  const activePset = tool.findPset(activeSlot);

  function setRelayed(isRelayed: boolean): void {
    tool.setControllerSerial(isRelayed ? CONTROLLER_SERIAL : null);
    // The cable moves between the tool and the controller.
    if (usb.isToolAttached(tool)) {
      usb.attachTool(tool, { hasPermission: false });
    }
  }

  return (
    <PanelSection title="Tool state">
      <ChipGroup
        label="Battery"
        options={BATTERY_OPTIONS}
        value={batteryPercent}
        onChange={percent => tool.setBatteryPercent(percent)}
      />
      <ChipGroup
        label="Sensor gain error"
        options={SENSOR_GAIN_OPTIONS}
        value={sensorGain}
        onChange={gain => tool.setSensorGain(gain)}
      />
      <ListCard>
        <SwitchRow
          title="Hold the trigger"
          subtitle="The tool refuses writes as busy"
          value={tool.isTriggerHeld}
          onChange={isHeld => tool.setTriggerHeld(isHeld)}
        />
        <SwitchRow
          title="Controller relay"
          subtitle={`Plugs in through ${CONTROLLER_SERIAL}`}
          value={controllerSerial !== null}
          onChange={setRelayed}
        />
        {activeSlot !== null && activePset && (
          <ListRow
            title={`Edit Pset ${activeSlot} on another phone`}
            subtitle={`Turns reverse ${activePset.reverseAllowed ? 'off' : 'on'}`}
            trailing={<Icon name="pencil-outline" color="secondaryText" />}
            onPress={() => tool.writePsetElsewhere(activeSlot, alterPset(activePset))}
          />
        )}
      </ListCard>
    </PanelSection>
  );
}
