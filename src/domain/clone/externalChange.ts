import type { AuditDetail } from '@/domain/audit';
import type { Backup } from '@/domain/backup';
import { FACTORY_CONFIGURATION, type ToolConfiguration } from '@/domain/configuration';
import type { Pset, SlottedPset } from '@/domain/pset';
import { getToolConfiguration, type ToolState } from '@/domain/tool';
import { verifyWrite } from '@/domain/verifyWrite';

/** The configuration that this phone expects a tool to have. */
interface Baseline {
  snapshotId: string;
  snapshotCreatedAt: number;
  /** The snapshot's payload, with this phone's later writes applied. */
  previous: ToolConfiguration;
}

/** What changed on a tool between connections, apart from this phone's own writes. */
export interface ExternalChange extends Baseline {
  toolSerial: string;
  next: ToolConfiguration;
}

export function createBaseline({ id, createdAt, payload }: Backup): Baseline {
  return { snapshotId: id, snapshotCreatedAt: createdAt, previous: payload };
}

/** `unconfirmedWrites` are missing from `baseline`, and may have reached the tool. */
export function compareWithBaseline(
  baseline: Baseline,
  unconfirmedWrites: AuditDetail[],
  tool: ToolState,
): ExternalChange {
  const previous = unconfirmedWrites
    .filter(detail => verifyWrite(detail, tool))
    .reduce(applyWrite, baseline.previous);
  return { ...baseline, toolSerial: tool.info.serial, previous, next: getToolConfiguration(tool) };
}

/** Applies a verified write to both sides, so that the values it replaced no longer differ. */
export function excludeOwnWrite(change: ExternalChange, detail: AuditDetail): ExternalChange {
  const { previous, next } = change;
  return { ...change, previous: applyWrite(previous, detail), next: applyWrite(next, detail) };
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
      return { ...detail.next, wifi: detail.restoredWifi ?? configuration.wifi };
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
