const UPPER_CASE_RUN_PATTERN = /(?<![\p{L}\p{N}])\p{Lu}{2,}(?:[ ']\p{Lu}+)*(?![\p{L}\p{N}])/gu;

/** Shorter words in capitals, such as "US", "IT" and "WHO", are usually acronyms. */
const MIN_COMMON_WORD_LENGTH = 4;

const CURRENCY_CODE_BY_SIGN: Record<string, string> = { '£': 'GBP', '€': 'EUR' };

// A SentencePiece file marks the start of a word, and follows each piece with a protobuf field tag.
const WORD_START_MARKER = '\u2581';
const SCORE_FIELD_TAG = '\x15';

function hasPieceEnding(vocabularyFile: Buffer, ending: string): boolean {
  return vocabularyFile.includes(ending + SCORE_FIELD_TAG);
}

/** A vocabulary with a piece for each byte can encode any character. */
function canEncode(vocabularyFile: Buffer, character: string): boolean {
  return hasPieceEnding(vocabularyFile, character) || hasPieceEnding(vocabularyFile, '<0x00>');
}

/** Only a common word has a vocabulary piece of its own. */
function isCommonWord(word: string, vocabularyFile: Buffer): boolean {
  return (
    word.length >= MIN_COMMON_WORD_LENGTH &&
    hasPieceEnding(vocabularyFile, WORD_START_MARKER + word)
  );
}

/**
 * Rewrites what the models corrupt: typographic punctuation and currency signs, which some
 * vocabularies lack, and common words in capitals ("STOP" becomes "TSOP"). Acronyms are unchanged.
 */
export function normalizeSource(sentence: string, vocabularyFile: Buffer): string {
  return sentence
    .replace(/[‘’]/g, "'")
    .replace(/[“”„«»]/g, '"')
    .replace(/ ?— ?/g, ' - ')
    .replaceAll('–', '-')
    .replace(/[£€]/g, (sign) =>
      canEncode(vocabularyFile, sign) ? sign : ` ${CURRENCY_CODE_BY_SIGN[sign]} `,
    )
    .replace(UPPER_CASE_RUN_PATTERN, (run) => {
      const words = run.toLowerCase().split(' ');
      return words.some((word) => isCommonWord(word, vocabularyFile)) ? words.join(' ') : run;
    });
}
