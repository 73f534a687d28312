import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Backup, NamedBackup } from '@/domain/backup';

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

/** For each tool other than `spareSerial`, the snapshot that a replacement starts from. */
export function useReplacementSnapshots(spareSerial: string): UseQueryResult<Backup[]> {
  const { snapshotService } = useServices();
  return useQuery({
    queryKey: ['backups', 'replacements'],
    queryFn: () => snapshotService.listReplacementSnapshots(),
    select: snapshots => snapshots.filter(snapshot => snapshot.sourceSerial !== spareSerial),
  });
}
