import isEqual from 'fast-deep-equal';

import type { AuditDetail } from '@/domain/audit';
import type { Backup } from '@/domain/backup';
import { FACTORY_CONFIGURATION, type ToolConfiguration } from '@/domain/configuration';
import type { Pset, SlottedPset } from '@/domain/pset';
import { getToolConfiguration, type ToolState } from '@/domain/tool';
import { verifyWrite } from '@/domain/verifyWrite';

/** What changed on a tool between two connections, apart from this phone's own writes. */
export interface ExternalChange {
  /** The last snapshot of the earlier connection. */
  snapshot: Backup;
  previous: ToolConfiguration;
  next: ToolConfiguration;
}

/** `unconfirmedWrites` were sent after `snapshot` was taken, and may have reached the tool. */
export function findExternalChange(
  snapshot: Backup,
  unconfirmedWrites: AuditDetail[],
  tool: ToolState,
): ExternalChange | null {
  const previous = unconfirmedWrites
    .filter(detail => verifyWrite(detail, tool))
    .reduce(applyWrite, snapshot.payload);
  const next = getToolConfiguration(tool);
  return isEqual(previous, next) ? null : { snapshot, previous, next };
}

function applyWrite(configuration: ToolConfiguration, detail: AuditDetail): ToolConfiguration {
  const { psets } = configuration;
  switch (detail.kind) {
    case 'write_pset':
      return { ...configuration, psets: replaceSlot(psets, detail.slot, detail.next) };
    case 'clear_slot':
      return { ...configuration, psets: replaceSlot(psets, detail.slot, null) };
    case 'set_active_slot':
      return { ...configuration, activeSlot: detail.slot };
    case 'write_setup':
      return { ...configuration, setup: detail.next };
    case 'write_wifi':
      return { ...configuration, wifi: detail.next };
    case 'restore':
      return detail.next;
    case 'reset':
      return FACTORY_CONFIGURATION;
    case 'set_clock':
    case 'unlock':
    case 'record_service':
    case 'calibrate':
    case 'upgrade':
      return configuration;
  }
}

function replaceSlot(psets: SlottedPset[], slot: number, pset: Pset | null): SlottedPset[] {
  return [
    ...psets.filter(other => other.slot < slot),
    ...(pset ? [{ slot, pset }] : []),
    ...psets.filter(other => other.slot > slot),
  ];
}
