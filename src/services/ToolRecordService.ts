import { listToolRecords, saveToolRecord } from '@/database/toolRepository';
import { createToolRecord, type ToolRecord, type ToolState } from '@/domain/tool';

import type { ServiceContext } from './ServiceContext';
import { runInBackground } from './serviceEvents';

/** Remembers every tool that has been connected. */
export class ToolRecordService {
  constructor(private readonly context: ServiceContext) {
    context.connectionService.store.subscribe(({ tool }, previousState) => {
      if (tool && tool !== previousState.tool) {
        runInBackground(context.events, this.saveTool(tool));
      }
    });
  }

  listTools(): Promise<ToolRecord[]> {
    return listToolRecords(this.context.database);
  }

  private async saveTool(tool: ToolState): Promise<void> {
    await saveToolRecord(this.context.database, createToolRecord(tool, Date.now()));
    this.context.events.emit('recordsChanged', 'tools');
  }
}
