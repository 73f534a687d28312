import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/navigation/routes';

import { BackupImportPreview } from './components/BackupImportPreview';
import { PsetImportPreview } from './components/PsetImportPreview';

/** Shows what a checked file holds. Nothing is saved until the user confirms. */
export function ImportPreviewScreen({ route }: RootScreenProps<'ImportPreview'>): ReactElement {
  const { fileName, content } = route.params;
  return content.type === 'psets' ? (
    <PsetImportPreview fileName={fileName} psets={content.psets} />
  ) : (
    <BackupImportPreview fileName={fileName} backup={content.backup} />
  );
}
