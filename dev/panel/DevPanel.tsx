import { type ReactElement, type ReactNode, useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scenario } from '@dev/simulator/scenarios';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { LinkFaultSection } from './LinkFaultSection';
import { RundownSection } from './RundownSection';
import { ToolSection } from './ToolSection';
import { ToolStateSection } from './ToolStateSection';

/** A firmware transfer changes the scenario hundreds of times a second. */
const RENDER_INTERVAL_MS = 100;

interface DevPanelProps {
  scenario: Scenario;
  /** Further `PanelSection`s. */
  children?: ReactNode;
}

/** The controls of the simulated tools and their cable. */
export function DevPanel({ scenario, children }: DevPanelProps): ReactElement {
  const { usb, tools } = scenario;
  const [tool, setTool] = useState(
    () => tools.find(candidate => usb.isToolAttached(candidate)) ?? tools[0],
  );
  useScenarioUpdates(scenario);

  /** A phone has one socket, so the cable moves to the selected tool. */
  function selectTool(selectedTool: SimulatedTool): void {
    if (selectedTool !== tool && usb.isToolAttached(tool)) {
      usb.detachTool(tool);
      usb.attachTool(selectedTool, { hasPermission: false });
    }
    setTool(selectedTool);
  }

  return (
    <View style={styles.sections}>
      <ToolSection scenario={scenario} tool={tool} onSelectTool={selectTool} />
      <RundownSection tool={tool} />
      {children}
      <ToolStateSection usb={usb} tool={tool} />
      <LinkFaultSection usb={usb} tool={tool} />
    </View>
  );
}

/** Renders the caller again after the scenario's mutable state has changed. */
function useScenarioUpdates(scenario: Scenario): void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = scenario.onChange(() => {
      timer ??= setTimeout(() => {
        timer = undefined;
        forceRender();
      }, RENDER_INTERVAL_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [scenario]);
}

const styles = StyleSheet.create({ sections: { gap: 20 } });
