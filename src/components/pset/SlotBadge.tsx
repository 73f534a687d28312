import type { ReactElement } from 'react';

import { NumberBadge } from '@/components/common/NumberBadge';
import { findToolPset, type ToolState } from '@/domain/tool';

/** A slot's number, drawn as empty, used or active. */
export function SlotBadge({ tool, slot }: { tool: ToolState; slot: number }): ReactElement {
  if (!findToolPset(tool, slot)) {
    return <NumberBadge number={slot} variant="emptySlot" />;
  }
  const isActive = slot === tool.status.activeSlot;
  return <NumberBadge number={slot} variant={isActive ? 'activeSlot' : 'usedSlot'} />;
}
