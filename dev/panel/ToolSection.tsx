import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListCard } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { Touchable } from '@/components/common/Touchable';
import { CONTROL_HEIGHT, RADII } from '@/theme/metrics';
import { createStylesHook } from '@/theme/usePalette';
import type { Scenario } from '@dev/simulator/scenarios';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';

import { PanelSection } from './PanelSection';

interface ToolSectionProps {
  scenario: Scenario;
  tool: SimulatedTool;
  onSelectTool(tool: SimulatedTool): void;
}

export function ToolSection({ scenario, tool, onSelectTool }: ToolSectionProps): ReactElement {
  const styles = useStyles();
  const { usb, tools } = scenario;
  const isAttached = usb.isToolAttached(tool);

  function setAttached(shouldAttach: boolean): void {
    if (shouldAttach) {
      usb.attachTool(tool, { hasPermission: false });
    } else {
      usb.detachTool(tool);
    }
  }

  return (
    <PanelSection title="Tool" detail={describeFirmware(tool)}>
      <View role="radiogroup" aria-label="Simulated tool" style={styles.options}>
        {tools.map(candidate => {
          const { model, serial } = candidate.memory;
          const isSelected = candidate === tool;
          return (
            <Touchable
              key={serial}
              role="radio"
              aria-label={`${model} ${serial}`}
              aria-checked={isSelected}
              onPress={() => onSelectTool(candidate)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {model}
              </AppText>
              <AppText variant="caption" color={isSelected ? 'onPrimary' : 'secondaryText'}>
                {serial}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <ListCard>
        <SwitchRow
          title="Plugged in"
          subtitle={tool.getConfiguration().setup.toolName || 'Unnamed tool'}
          leading={<IconTile icon="usb" tone={isAttached ? 'ok' : 'neutral'} />}
          value={isAttached}
          onChange={setAttached}
        />
      </ListCard>
    </PanelSection>
  );
}

function describeFirmware({ memory }: SimulatedTool): string {
  const { mode, firmwareVersion, storedImage } = memory;
  if (mode === 'application') {
    return `Firmware ${firmwareVersion}`;
  }
  const storedShare = storedImage ? storedImage.offset / storedImage.imageLength : 0;
  return `Bootloader · ${Math.floor(100 * storedShare)}% stored`;
}

const useStyles = createStylesHook(palette => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 4,
    borderRadius: RADII.tile,
    backgroundColor: palette.surface,
  },
  selectedOption: { backgroundColor: palette.primary },
}));
