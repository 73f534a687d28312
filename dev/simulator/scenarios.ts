import { subDays } from 'date-fns/subDays';

import { FACTORY_CONFIGURATION, type GeneralSetup } from '@/domain/configuration';
import type { ToolCalibration } from '@/domain/tool';
import type { Unsubscribe } from '@/platform/unsubscribe';

import { recordDoorLineHistory } from './doorLineHistory';
import type { LinkOptions } from './link/LinkChannel';
import { CHASSIS_LINE_PSETS, DOOR_LINE_PSETS } from './samplePsets';
import { SimulatedTool, type SimulatedToolOptions } from './SimulatedTool';
import { SimulatedUsb } from './SimulatedUsb';
import type { ToolMemory } from './tool/toolMemory';

export type ScenarioName = 'default' | 'fresh-install';

interface ScenarioState {
  tools: { memory: ToolMemory; isAttached: boolean }[];
}

interface ScenarioOptions extends Pick<SimulatedToolOptions, 'seed' | 'getTime'> {
  /** Instant by default. */
  link?: LinkOptions;
  savedState?: ScenarioState;
}

export interface Scenario {
  usb: SimulatedUsb;
  /** The door line's CT-18P, a factory-fresh spare CT-18P, a CT-08P and a CA-60R. */
  tools: [SimulatedTool, SimulatedTool, SimulatedTool, SimulatedTool];
  /** The state refers to the tools' live memory, so store a structured clone of it at once. */
  getState(): ScenarioState;
  /** Reports every change of `getState()`, including each stored firmware block. */
  onChange(listener: () => void): Unsubscribe;
}

export function createScenario(name: ScenarioName, options: ScenarioOptions = {}): Scenario {
  const { link, savedState, getTime = () => Date.now() } = options;
  const usb = new SimulatedUsb(link);
  const tools = createTools(options, getTime());
  if (savedState) {
    tools
      .filter((_, index) => savedState.tools[index]?.isAttached)
      .forEach(tool => usb.attachTool(tool));
  } else if (name === 'default') {
    recordDoorLineHistory(tools[0].memory, getTime());
    usb.attachTool(tools[0]);
  }
  return {
    usb,
    tools,
    getState: () => ({
      tools: tools.map(tool => ({ memory: tool.memory, isAttached: usb.isToolAttached(tool) })),
    }),
    onChange(listener) {
      const subscriptions = [
        usb.onDevicesChanged(listener),
        ...tools.map(tool => tool.onChange(listener)),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

function createTools(
  { seed = 1, getTime, savedState }: ScenarioOptions,
  now: number,
): Scenario['tools'] {
  function createTool(index: number, options: SimulatedToolOptions): SimulatedTool {
    const memory = savedState?.tools[index]?.memory;
    return new SimulatedTool({ ...options, seed: seed + index, getTime, memory });
  }
  function createCalibration(calibrationFactor: number, ageInDays: number): ToolCalibration {
    return { calibrationFactor, lastCalibratedAt: subDays(now, ageInDays).getTime() };
  }
  return [
    createTool(0, {
      // The transducer has drifted since its calibration, so a new one has something to correct.
      sensorGain: 0.985,
      calibration: createCalibration(1, 117),
      configuration: {
        psets: DOOR_LINE_PSETS,
        activeSlot: 3,
        wifi: {
          wifiSsid: 'Plant-Assembly',
          wifiSecurity: 'wpa2',
          ipMode: 'dhcp',
          ipAddress: null,
          subnetMask: null,
          gateway: null,
        },
      },
    }),
    createTool(1, {
      serial: '24F01911',
      batteryPercent: 100,
      calibration: createCalibration(1.004, 21),
      configuration: FACTORY_CONFIGURATION,
    }),
    createTool(2, {
      model: 'CT-08P',
      serial: '23K00452',
      hardwareRev: 'B',
      batteryPercent: 64,
      calibration: createCalibration(0.997, 348),
      configuration: { setup: createSetup('Trim line 1') },
    }),
    createTool(3, {
      model: 'CA-60R',
      serial: '25B00317',
      batteryPercent: 91,
      calibration: createCalibration(1.002, 64),
      configuration: { setup: createSetup('Chassis line 2'), psets: CHASSIS_LINE_PSETS },
    }),
  ];
}

function createSetup(toolName: string): GeneralSetup {
  return { ...FACTORY_CONFIGURATION.setup, toolName };
}
