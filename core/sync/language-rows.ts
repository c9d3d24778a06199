/** Collections are immutable, so all readers share one filtering of each version. */
const languageRowsCache = new WeakMap<readonly object[], Record<string, readonly object[]>>();

export function getLanguageRows<Row extends { language: string }>(
  rows: readonly Row[],
  language: string,
): readonly Row[] {
  const rowsByLanguage = languageRowsCache.get(rows) ?? {};
  rowsByLanguage[language] ??= rows.filter((row) => row.language === language);
  languageRowsCache.set(rows, rowsByLanguage);
  return rowsByLanguage[language] as readonly Row[];
}
