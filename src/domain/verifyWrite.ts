import isEqual from 'fast-deep-equal';

import type { AuditDetail } from './audit';
import { isClockInSync } from './clockOffset';
import { FACTORY_CONFIGURATION } from './configuration';
import { findToolPset, getToolConfiguration, type ToolState } from './tool';
import { compareVersions } from './version';

/** True if `tool`, read after the write, holds what `detail` describes. */
export function verifyWrite(detail: AuditDetail, tool: ToolState): boolean {
  switch (detail.kind) {
    case 'write_pset':
      return isEqual(findToolPset(tool, detail.slot)?.pset, detail.next);
    case 'clear_slot':
      return findToolPset(tool, detail.slot) === null;
    case 'set_active_slot':
      return tool.status.activeSlot === detail.slot;
    case 'write_setup':
      return isEqual(tool.setup, detail.next);
    case 'set_clock':
      return isClockInSync(tool.clockOffsetMs);
    case 'unlock':
      return !tool.status.isLocked;
    case 'record_service':
      return tool.status.lastService?.at === detail.servicedAt;
    case 'write_wifi':
      return isEqual(tool.wifi, detail.next) && tool.wifiRevision > detail.previousWifiRevision;
    case 'restore':
      return (
        isEqual(getToolConfiguration(tool), detail.next) &&
        tool.status.configurationRevision > detail.previousConfigurationRevision
      );
    case 'reset':
      return isEqual(getToolConfiguration(tool), FACTORY_CONFIGURATION);
    case 'calibrate':
      return (
        tool.calibration.calibrationFactor === detail.newFactor &&
        tool.calibration.lastCalibratedAt === detail.calibratedAt
      );
    case 'upgrade':
      // A reinstall that never started would also show the expected version.
      return (
        detail.sentPercent === 100 &&
        compareVersions(tool.info.firmwareVersion, detail.version) === 0
      );
  }
}
