import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/common/ListCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import type { SimulatedTool } from '@dev/simulator/SimulatedTool';
import type { SimulatedUsb } from '@dev/simulator/SimulatedUsb';

import { PanelSection } from './PanelSection';

interface LinkFaultSectionProps {
  usb: SimulatedUsb;
  tool: SimulatedTool;
}

export function LinkFaultSection({ usb, tool }: LinkFaultSectionProps): ReactElement {
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);
  const [areRepliesStopped, setAreRepliesStopped] = useState(false);

  function handlePermissionChange(isDenied: boolean): void {
    setIsPermissionDenied(isDenied);
    usb.faults.denyPermission(isDenied ? Infinity : 0);
    // Only a replug revokes a permission that is already held.
    if (isDenied && usb.isToolAttached(tool)) {
      usb.attachTool(tool, { hasPermission: false });
    }
  }

  function handleRepliesChange(areStopped: boolean): void {
    setAreRepliesStopped(areStopped);
    usb.faults.suppressReplies(areStopped);
  }

  return (
    <PanelSection title="Link faults">
      <ListCard>
        <SwitchRow
          title="Deny permission"
          subtitle="Answers each USB prompt with Cancel"
          value={isPermissionDenied}
          onChange={handlePermissionChange}
        />
        <SwitchRow
          title="Stop replies"
          subtitle="Nothing from the tool reaches the app"
          value={areRepliesStopped}
          onChange={handleRepliesChange}
        />
      </ListCard>
    </PanelSection>
  );
}
