/**
 * Word times in any language, from the decoder's cross-attention to its own text fed back one
 * character at a time (Yeh, Meng and Tang, "Whisper Has an Internal Word Aligner", 2025).
 */
import { usesWordSpaces } from '../../../../../core/languages.ts';
import type { AnchoredWord } from '../audio/word-edges.ts';
import { calculateNorm, calculateSum, sumVectors } from '../vectors.ts';
import { normalizeText, type RecognizedWord } from '../words.ts';
import type { TokenDecoder } from './decoder.ts';
import { findRowStarts } from './dynamic-time-warping.ts';
import { POSITION_SEC, type WeightedPosition } from './encoder-positions.ts';
import { listTaskTokens, type WhisperVocabulary } from './text-decoding.ts';

const ALIGNMENT_HEAD_COUNT = 5;
/**
 * The rows of a word's space and first letter also cover any pause before it. The row after them
 * is the reliable one, and starts this long after the word does.
 */
const ONSET_ROW_OFFSET = 2;
const ONSET_ROW_DELAY_SEC = 0.06;

type Matrix = Float32Array[];

interface AlignmentOptions {
  language: string;
  durationSec: number;
  /** One for each column of the attention. */
  positions: readonly WeightedPosition[];
}

/**
 * Returns the tokens of each word: its characters if all fit `maxTokenCount`, else ordinary ones.
 */
function tokenizeWords(
  { tokenizer }: WhisperVocabulary,
  words: readonly RecognizedWord[],
  language: string,
  maxTokenCount: number,
): number[][] {
  const separator = usesWordSpaces(language) ? ' ' : '';
  const texts = words.map(({ text }) => separator + (normalizeText(text) || text));
  const characterTokens = texts.map((text) =>
    [...text].flatMap((character) => tokenizer.encodeText(character)),
  );
  if (characterTokens.flat().length <= maxTokenCount) return characterTokens;
  return texts.map((text) => tokenizer.encodeText(text));
}

function calculateColumnNorms(matrix: Matrix): Float32Array {
  const sums = new Float32Array(matrix[0].length);
  for (const row of matrix) {
    for (let column = 0; column < row.length; column++) sums[column] += row[column] * row[column];
  }
  return sums.map(Math.sqrt);
}

/** A head that follows the speech concentrates its attention, which raises both kinds of norm. */
function scoreHead(head: Matrix): number {
  const rowNorms = head.map(calculateNorm);
  return calculateSum(rowNorms) + calculateSum(calculateColumnNorms(head));
}

/** Sums the best heads and normalises each column. */
function combineHeads(heads: readonly Matrix[]): Matrix {
  const bestHeads = heads
    .map((head) => ({ head, score: scoreHead(head) }))
    .sort((first, second) => second.score - first.score)
    .slice(0, ALIGNMENT_HEAD_COUNT);
  const sums = heads[0].map((_, rowIndex) =>
    sumVectors(bestHeads.map(({ head }) => head[rowIndex])),
  );
  const columnNorms = calculateColumnNorms(sums);
  return sums.map((row) => row.map((value, column) => value / (columnNorms[column] || 1)));
}

export async function alignWordsByAttention(
  vocabulary: WhisperVocabulary,
  decoder: TokenDecoder,
  words: readonly RecognizedWord[],
  { language, durationSec, positions }: AlignmentOptions,
): Promise<AnchoredWord[]> {
  const taskTokens = listTaskTokens(vocabulary.metadata, language);
  const maxTokenCount = vocabulary.metadata.maxTokenCount - taskTokens.length;
  const wordTokens = tokenizeWords(vocabulary, words, language, maxTokenCount);
  const heads = await decoder.computeCrossAttention([
    ...taskTokens,
    ...wordTokens.flat().slice(0, maxTokenCount),
  ]);

  const columnTimesSec = positions
    .map(({ position }) => position * POSITION_SEC)
    .filter((timeSec) => timeSec < durationSec);
  // Each row attends to the sound of the token that it predicts, which is the next one.
  const textHeads = heads.map((head) =>
    head.slice(taskTokens.length - 1).map((row) => row.subarray(0, columnTimesSec.length)),
  );
  const tokenStarts = findRowStarts(combineHeads(textHeads));
  const getStartSec = (tokenIndex: number): number =>
    columnTimesSec[tokenStarts[tokenIndex]] ?? durationSec;

  const [spaceToken] = vocabulary.tokenizer.encodeText(' ');
  let tokenIndex = 0;
  return words.map((word, wordIndex) => {
    const startSec =
      wordTokens[wordIndex][0] === spaceToken
        ? getStartSec(tokenIndex + ONSET_ROW_OFFSET) - ONSET_ROW_DELAY_SEC
        : getStartSec(tokenIndex);
    tokenIndex += wordTokens[wordIndex].length;
    return { ...word, startSec, lastSoundSec: getStartSec(tokenIndex) };
  });
}
