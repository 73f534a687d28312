import { type TurboModule, TurboModuleRegistry } from 'react-native';

type FileMetadata = { name: string | null; byteCount: number | null };

export interface Spec extends TurboModule {
  /**
   * Removes `uri` from the activity's intent and describes its file. Resolves to null if `uri` is
   * not a content URI or was already claimed.
   */
  claimFile(uri: string): Promise<FileMetadata | null>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('NativeIncomingFile');
