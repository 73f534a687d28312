import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { AppError } from '@/domain/appError';
import { findBackupIncompatibility } from '@/domain/clone/backupCompatibility';
import { createRestoreDetail, type RestorePlan } from '@/domain/clone/restorePlan';
import type { ToolClient } from '@/protocol/ToolClient';
import type { ServiceContext } from '@/services/ServiceContext';

export interface RestoreProgress {
  stage: 'writing' | 'verifying';
  stagedPsetCount: number;
  psetCount: number;
}

/** Stages a backup or snapshot on a tool, and commits it in one atomic write. */
export class RestoreService {
  /** Null while no restore is running. */
  readonly progressStore = createStore<RestoreProgress | null>(() => null);

  constructor(private readonly context: ServiceContext) {}

  /** Audits the attempt as refused if the backup is incompatible. Resolves to true if so. */
  async refuseIfIncompatible(plan: RestorePlan): Promise<boolean> {
    if (findBackupIncompatibility(plan.backup, plan.toolInfo) === null) {
      return false;
    }
    const target = { toolSerial: plan.toolInfo.serial, detail: createRestoreDetail(plan) };
    await this.context.toolWriteService.recordRefusal(target, 'incompatible_tool');
    return true;
  }

  /** `wifiPassword` goes to the tool and nowhere else, and only if the plan restores Wi-Fi. */
  async runRestore(plan: RestorePlan, wifiPassword: string): Promise<void> {
    const toolSerial = plan.toolInfo.serial;
    if (await this.refuseIfIncompatible(plan)) {
      const message = `Backup ${plan.backup.id} is incompatible with tool ${toolSerial}`;
      throw new AppError('incompatible_tool', message);
    }
    try {
      await this.context.toolWriteService.runAuditedWrite({
        toolSerial,
        detail: createRestoreDetail(plan),
        send: client => this.sendPlan(client, plan, wifiPassword),
      });
    } finally {
      this.progressStore.setState(null);
    }
  }

  private async sendPlan(
    client: ToolClient,
    { next, previousConfigurationRevision, restoredWifi }: RestorePlan,
    wifiPassword: string,
  ): Promise<void> {
    const restoreId = createUuid();
    const psetCount = next.psets.length;
    this.progressStore.setState({ stage: 'writing', stagedPsetCount: 0, psetCount });
    await client.sendWrite('begin_restore', { restoreId });
    await Promise.all(
      next.psets.map(async ({ slot, pset }) => {
        await client.sendRequest('stage_pset', { restoreId, slot, pset });
        this.countStagedPset();
      }),
    );
    await client.sendWrite('commit_restore', {
      restoreId,
      expectedConfigurationRevision: previousConfigurationRevision,
      stagedSlots: next.psets.map(({ slot }) => slot),
      activeSlot: next.activeSlot,
      setup: next.setup,
      wifi: restoredWifi && {
        settings: restoredWifi,
        password: restoredWifi.wifiSecurity === 'open' ? null : wifiPassword,
      },
    });
    this.progressStore.setState({ stage: 'verifying', stagedPsetCount: psetCount, psetCount });
  }

  private countStagedPset(): void {
    // Replies can still arrive after one rejected Pset has ended the restore.
    this.progressStore.setState(
      progress => progress && { ...progress, stagedPsetCount: progress.stagedPsetCount + 1 },
    );
  }
}
