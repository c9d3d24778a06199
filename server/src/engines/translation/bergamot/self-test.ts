const SAMPLE_DATES = ['2019-03-14', '2015-07-21', '2012-11-05'];
const MAX_TRANSLATION_LENGTH = 60;

/** Returns written-out dates, because ICU can supply them in every language. */
export function buildSelfTestSentences(language: string): string[] {
  const dateFormat = new Intl.DateTimeFormat(language, {
    dateStyle: 'long',
    calendar: 'gregory',
    numberingSystem: 'latn',
    timeZone: 'UTC',
  });
  return SAMPLE_DATES.map((date) => dateFormat.format(new Date(date)));
}

/** A working model keeps a date's four-digit year, in the digits of any script. */
export function assertSelfTestPassed(modelName: string, translations: readonly string[]): void {
  const isDate = (text: string): boolean =>
    text.length <= MAX_TRANSLATION_LENGTH && /\p{Nd}{4}/u.test(text);
  if (!translations.some(isDate)) {
    throw new Error(
      `Model ${modelName} failed its self-test: expected dates, received ${JSON.stringify(translations)}`,
    );
  }
}
