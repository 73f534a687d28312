import type { ReactElement, ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import type { Backup } from '@/domain/backup';

import { IncompatibilityTag } from './IncompatibilityTag';
import { useBackupMenu } from './useBackupMenu';
import { useBackupText } from './useBackupText';

interface BackupRowProps {
  backup: Backup;
  titleAccessory?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress(): void;
}

/** A backup or snapshot with its menu, tagged if it is incompatible with the connected tool. */
export function BackupRow({ backup, children, ...rowProps }: BackupRowProps): ReactElement {
  const getBackupText = useBackupText();
  const { openMenu, isBusy } = useBackupMenu(backup);
  return (
    <ListRow
      {...rowProps}
      {...getBackupText(backup)}
      leading={<IconTile icon={backup.name === null ? 'history' : 'content-copy'} tone="violet" />}
      trailing={isBusy && <Spinner />}
      aria-busy={isBusy}
      onOpenMenu={openMenu}
    >
      {children}
      <IncompatibilityTag backup={backup} />
    </ListRow>
  );
}
