import type { ErrorCode, ErrorCodeList } from '@/domain/errorCode';
import type { Language } from '@/domain/language';

import type { SqlExecutor } from './Database';
import { replaceRow } from './insertRow';

/** Each code's translation, or its English row if the translation is missing or older. */
const SELECT_IN_LANGUAGE = `
  SELECT selected.*
  FROM error_codes AS english
  LEFT JOIN error_codes AS translation
    ON translation.code = english.code
    AND translation.lang = ?
    AND translation.sourceVersion >= english.sourceVersion
  JOIN error_codes AS selected ON selected.rowid = coalesce(translation.rowid, english.rowid)
  WHERE english.lang = 'en'`;

export function listErrorCodes(executor: SqlExecutor, language: Language): Promise<ErrorCode[]> {
  const sql = `${SELECT_IN_LANGUAGE} ORDER BY length(english.code), english.code`;
  return executor.execute<ErrorCode>(sql, [language]);
}

export async function findErrorCode(
  executor: SqlExecutor,
  language: Language,
  code: string,
): Promise<ErrorCode | null> {
  const sql = `${SELECT_IN_LANGUAGE} AND english.code = ?`;
  const [errorCode] = await executor.execute<ErrorCode>(sql, [language, code]);
  return errorCode ?? null;
}

/** Returns 0 if the next sync of `language` must fetch every code. */
export async function getErrorCodeVersion(
  executor: SqlExecutor,
  language: Language,
): Promise<number> {
  const sql = 'SELECT version FROM error_code_versions WHERE lang = ?';
  const [row] = await executor.execute<{ version: number }>(sql, [language]);
  return row?.version ?? 0;
}

/** Ignores the English fallbacks in another language's `codes`: the English list has them too. */
export async function saveErrorCodes(
  executor: SqlExecutor,
  language: Language,
  { version, codes }: ErrorCodeList,
): Promise<void> {
  // One statement for all rows, because each statement is a round trip to the native library.
  await executor.execute(
    `REPLACE INTO error_codes (code, lang, severity, title, cause, remedy, sourceVersion)
    SELECT value ->> 'code', value ->> 'lang', value ->> 'severity', value ->> 'title',
      value ->> 'cause', value ->> 'remedy', value ->> 'sourceVersion'
    FROM json_each(?)`,
    [JSON.stringify(codes.filter(errorCode => errorCode.lang === language))],
  );
  await replaceRow(executor, 'error_code_versions', { lang: language, version });
}

/**
 * Follows a full fetch from a server that was restored to `version`. A newer translation would hide
 * the English text that was just fetched, so it is deleted. English rows stay, so no code is lost.
 */
export async function rollBackTranslations(executor: SqlExecutor, version: number): Promise<void> {
  await executor.execute(
    `DELETE FROM error_codes
    WHERE sourceVersion > ?
      AND code IN (SELECT code FROM error_codes WHERE lang = 'en' AND sourceVersion <= ?)`,
    [version, version],
  );
  await executor.execute('DELETE FROM error_code_versions WHERE version > ?', [version]);
}
