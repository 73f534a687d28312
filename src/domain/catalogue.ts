/** A package in the server's firmware listing. */
export interface ListedFirmware {
  model: string;
  version: string;
  /** Absolute. Its origin may differ from the API's. */
  url: string;
  /** Of the whole package, in lowercase hexadecimal. */
  sha256: string;
}

/** A summary of the two catalogues stored on this device. */
export interface CatalogueStatus {
  errorCodeVersion: number;
  errorCodeCount: number;
  listedFirmwareCount: number;
  lastSyncAt: number | null;
}
