import { getCatalogueState } from '@/database/catalogueStateRepository';
import type { Database } from '@/database/Database';
import { findErrorCode, listErrorCodes } from '@/database/errorCodeRepository';
import { getFirmwareListing } from '@/database/firmwareListingRepository';
import type { CatalogueStatus, ListedFirmware } from '@/domain/catalogue';
import type { ErrorCode } from '@/domain/errorCode';
import type { Language } from '@/domain/language';
import type { ServiceContext } from '@/services/ServiceContext';

import { importBundledErrorCodes } from './importBundledErrorCodes';

/** Reads the error codes and the firmware listing that are stored on this device. */
export class CatalogueService {
  private constructor(private readonly database: Database) {}

  static async load({ database }: ServiceContext): Promise<CatalogueService> {
    await importBundledErrorCodes(database);
    return new CatalogueService(database);
  }

  listErrorCodes(language: Language): Promise<ErrorCode[]> {
    return listErrorCodes(this.database, language);
  }

  findErrorCode(language: Language, code: string): Promise<ErrorCode | null> {
    return findErrorCode(this.database, language, code);
  }

  getFirmwareListing(): Promise<ListedFirmware[]> {
    return getFirmwareListing(this.database);
  }

  getStatus(): Promise<CatalogueStatus> {
    return getCatalogueState(this.database);
  }
}
