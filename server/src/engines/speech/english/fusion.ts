/** Shallow fusion: the Conformer, which follows the sound more closely, scores Whisper's text. */
import type { TextScorer } from '../whisper/text-scorer.ts';
import type { WhisperTokenizer } from '../whisper/tokenizer.ts';
import { getMeanConfidence, type RecognizedWord } from '../words.ts';
import type { CtcHypothesis } from './conformer.ts';
import { spellText, WILDCARD, WORD_START_MARK } from './ctc-vocabulary.ts';

/** Music and noise impair the Conformer more than Whisper, so its weight falls with confidence. */
const CONFIDENCE_EXPONENT = 4;
/** Without it, "the" would score as well as "there", of which it is a prefix. */
const UNFINISHED_WORD_PENALTY = 4;
/** The Conformer spells a name by ear, so the correct spelling can lose this much a letter. */
const TERM_TOLERANCE_PER_LETTER = 1.5;
/** Replaces the score of -Infinity, which a text with more pieces than there are steps has. */
const MIN_SCORE = -10_000;

/** Returns the spellings at Whisper's token boundaries in `words`, such as "▁fall" in "fallacy". */
function listUnfinishedWords(
  tokenizer: WhisperTokenizer,
  words: readonly RecognizedWord[],
): string[] {
  return words.flatMap(({ text }) => {
    const tokens = tokenizer.encodeText(` ${text}`);
    return tokens.map((_, count) => spellText(tokenizer.decodeTokens(tokens.slice(0, count))));
  });
}

export function createConformerScorer(
  tokenizer: WhisperTokenizer,
  { words, lattice }: CtcHypothesis,
): TextScorer {
  const weight = words.length > 0 ? getMeanConfidence(words) ** CONFIDENCE_EXPONENT : 0;
  const expectedUnfinishedWords = new Set(listUnfinishedWords(tokenizer, words));

  const scoreComplete = (spelling: string): number =>
    Math.max(MIN_SCORE, lattice.scoreComplete(spelling));
  const scoreFinishedWords = (spelling: string): number =>
    Math.max(scoreComplete(spelling), lattice.scorePrefix(spelling + WORD_START_MARK));
  const scorePartial = (spelling: string): number => {
    const lastWord = spelling.slice(spelling.lastIndexOf(WORD_START_MARK));
    const penalty = expectedUnfinishedWords.has(lastWord) ? 0 : UNFINISHED_WORD_PENALTY;
    return Math.max(scoreFinishedWords(spelling), lattice.scorePrefix(spelling) - penalty);
  };

  return {
    scoreComplete: (text) => weight * scoreComplete(spellText(text)),
    scoreContinuation(text, continuation) {
      const [head, spelling] = [text, text + continuation].map(spellText);
      const hasKnownSound = spelling !== head && !spelling.endsWith(WILDCARD);
      return hasKnownSound ? weight * scorePartial(spelling) : null;
    },
    measureSupport(text, continuation) {
      const [head, spelling] = [text, text + continuation].map(spellText);
      if (spelling.endsWith(WILDCARD)) return 0;
      const tolerance = TERM_TOLERANCE_PER_LETTER * (spelling.length - head.length);
      return weight * (tolerance + scoreFinishedWords(spelling) - scorePartial(head));
    },
  };
}
