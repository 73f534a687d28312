import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Backup, NamedBackup } from '@/domain/backup';
import { groupByCompatibility } from '@/domain/clone/backupCompatibility';
import type { ExternalChange } from '@/domain/clone/externalChange';
import type { ToolInfo } from '@/domain/tool';

import { useServices } from './useServices';

/** The named backups, newest first. */
export function useBackups(): UseQueryResult<NamedBackup[]> {
  const { backupService } = useServices();
  return useQuery({ queryKey: ['backups', 'named'], queryFn: () => backupService.listBackups() });
}

/** The data is null if no backup or snapshot has this `id`. */
export function useBackup(id: string): UseQueryResult<Backup | null> {
  const { backupService } = useServices();
  return useQuery({ queryKey: ['backups', 'id', id], queryFn: () => backupService.findBackup(id) });
}

/** Newest first. */
export function useSnapshots(toolSerial: string): UseQueryResult<Backup[]> {
  const { snapshotService } = useServices();
  return useQuery({
    queryKey: ['snapshots', 'tool', toolSerial],
    queryFn: () => snapshotService.listSnapshots(toolSerial),
  });
}

/** For each other tool, the snapshot that a replacement starts from. Compatible ones first. */
export function useReplacementSnapshots(spareInfo: ToolInfo): UseQueryResult<Backup[]> {
  const { snapshotService } = useServices();
  const selectCandidates = useCallback(
    (snapshots: Backup[]) => {
      const candidates = snapshots.filter(snapshot => snapshot.sourceSerial !== spareInfo.serial);
      const { compatible, incompatible } = groupByCompatibility(candidates, spareInfo);
      return [...compatible, ...incompatible];
    },
    [spareInfo],
  );
  return useQuery({
    queryKey: ['snapshots', 'replacements'],
    queryFn: () => snapshotService.listReplacementSnapshots(),
    select: selectCandidates,
  });
}

/** The data is null unless the tool has a change that the user has not reviewed. */
export function useExternalChange(toolSerial: string): UseQueryResult<ExternalChange | null> {
  const { snapshotService } = useServices();
  return useQuery({
    queryKey: ['snapshots', 'externalChange', toolSerial],
    queryFn: () => snapshotService.findExternalChange(toolSerial),
  });
}
