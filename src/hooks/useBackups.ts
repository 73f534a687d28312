import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { type Backup, groupByCompatibility, type NamedBackup } from '@/domain/backup';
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
    queryKey: ['backups', 'snapshots', toolSerial],
    queryFn: () => snapshotService.listSnapshots(toolSerial),
  });
}

/** For each other tool, the snapshot that a replacement starts from. Those that fit come first. */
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
    queryKey: ['backups', 'replacements'],
    queryFn: () => snapshotService.listReplacementSnapshots(),
    select: selectCandidates,
  });
}
