import { useStore } from 'zustand';

import type { ToolState } from '@/domain/tool';
import { useServices } from '@/hooks/useServices';
import type { ConnectionState } from '@/services/ConnectionService';

export function useConnectionStore<Selection>(
  selector: (state: ConnectionState) => Selection,
): Selection {
  return useStore(useServices().connectionService.store, selector);
}

/** For screens that also work with nothing plugged in. */
export function useToolIfConnected(): ToolState | null {
  return useConnectionStore(state => (state.phase === 'connected' ? state.tool : null));
}

/** For screens that exist only while a tool is connected. */
export function useConnectedTool(): ToolState {
  const tool = useConnectionStore(state => state.tool);
  if (!tool) {
    throw new Error('useConnectedTool was called before any tool was connected');
  }
  return tool;
}
