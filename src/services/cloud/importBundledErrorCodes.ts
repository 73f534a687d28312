import de from '@/assets/errorCodes/de.json';
import en from '@/assets/errorCodes/en.json';
import es from '@/assets/errorCodes/es.json';
import fr from '@/assets/errorCodes/fr.json';
import zh from '@/assets/errorCodes/zh.json';
import { getCatalogueState, saveBundledVersion } from '@/database/catalogueStateRepository';
import type { Database } from '@/database/Database';
import { getErrorCodeVersion, saveErrorCodes } from '@/database/errorCodeRepository';
import { type ErrorCodeList, errorCodeSchema } from '@/domain/errorCode';
import { type Language, LANGUAGES } from '@/domain/language';

const BUNDLED_FILES = { en, de, es, fr, zh };

export function getBundledErrorCodes(language: Language): ErrorCodeList {
  const { version, codes } = BUNDLED_FILES[language];
  const origin = { lang: language, sourceVersion: version };
  return { version, codes: codes.map(entry => errorCodeSchema.parse({ ...entry, ...origin })) };
}

/** Runs once per bundled version, and skips each language that a sync has already taken further. */
export async function importBundledErrorCodes(database: Database): Promise<void> {
  const { bundledVersion: importedVersion } = await getCatalogueState(database);
  if (importedVersion >= en.version) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const language of LANGUAGES) {
      if ((await getErrorCodeVersion(transaction, language)) < en.version) {
        await saveErrorCodes(transaction, language, getBundledErrorCodes(language));
      }
    }
    await saveBundledVersion(transaction, en.version);
  });
}
