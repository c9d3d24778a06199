import { splitSentences } from '../../../../../core/sentences.ts';
import { normalizeText, splitPunctuation, type RecognizedWord } from '../words.ts';
import { createTokenProposer } from './draft.ts';
import { searchGreedily, type TokenSequence } from './greedy-search.ts';
import { getWhisperLanguageCode, PUNCTUATION_PROMPTS, SCRIPT_PROMPTS } from './languages.ts';
import type { WhisperMetadata } from './metadata.ts';
import { findLoopStart } from './repetition.ts';
import { createTermBiaser } from './term-bias.ts';
import type { WhisperTokenizer } from './tokenizer.ts';
import { groupTokensIntoWords } from './word-grouping.ts';

const MAX_SENTENCE_WORD_COUNT = 35;
const MIN_CONFIRMED_FRACTION = 0.85;

export interface WhisperVocabulary {
  metadata: WhisperMetadata;
  tokenizer: WhisperTokenizer;
}

interface DecodingOptions {
  language: string;
  terms: readonly string[];
  /** Another recogniser's words for the same audio, or none. They affect only the speed. */
  draftWords: readonly RecognizedWord[];
}

/** Returns the tokens that ask for a transcript in `language`, without timestamps. */
export function listTaskTokens(metadata: WhisperMetadata, language: string): number[] {
  const languageToken = metadata.languageTokens[getWhisperLanguageCode(language)];
  return [metadata.startToken, languageToken, metadata.transcribeToken, metadata.noTimestampsToken];
}

/** Whisper sometimes falls into a style with capitals but almost no punctuation. */
function isUnpunctuated(words: readonly RecognizedWord[], language: string): boolean {
  const hasFinalPunctuation = splitPunctuation(words.at(-1)?.text ?? '').suffix !== '';
  const sentences = splitSentences(words, language);
  return !hasFinalPunctuation && sentences.some(({ length }) => length > MAX_SENTENCE_WORD_COUNT);
}

/** A prompt can make Whisper ignore the audio, so a prompted result must confirm a plain one. */
function confirmsWords(
  promptedWords: readonly RecognizedWord[],
  words: readonly RecognizedWord[],
): boolean {
  const promptedKeys = new Set(promptedWords.map(({ text }) => normalizeText(text)));
  const confirmedWords = words.filter(({ text }) => promptedKeys.has(normalizeText(text)));
  return confirmedWords.length >= MIN_CONFIRMED_FRACTION * words.length;
}

/** If the decoder loops, returns only the words before the repetition. */
async function decodeAfterPrompt(
  { metadata, tokenizer }: WhisperVocabulary,
  sequence: TokenSequence,
  prompt: string | undefined,
  { language, terms, draftWords }: DecodingOptions,
): Promise<RecognizedWord[]> {
  const promptTokens = prompt ? [metadata.promptToken, ...tokenizer.encodeText(prompt)] : [];
  const initialTokens = [...promptTokens, ...listTaskTokens(metadata, language)];
  const getTermBiases = createTermBiaser(tokenizer, terms, language);
  const draftText = draftWords.map(({ text }) => ` ${text}`).join('');

  const { tokens, probabilities } = await searchGreedily(sequence, {
    initialTokens,
    endToken: metadata.endToken,
    maxTokenCount: metadata.maxTokenCount - initialTokens.length,
    adjustLogits(logits, previousTokens) {
      for (const [token, bias] of getTermBiases(previousTokens)) logits[token] += bias;
      for (const token of metadata.nonSpeechTokens) logits[token] = -Infinity;
    },
    proposeTokens: createTokenProposer(tokenizer, draftText),
    shouldStop: (previousTokens) => findLoopStart(previousTokens) !== null,
  });

  const decodedTokens = tokens
    .slice(0, findLoopStart(tokens) ?? tokens.length)
    .map((token, index) => ({
      bytes: tokenizer.getBytes(token),
      probability: probabilities[index],
    }));
  return groupTokensIntoWords(decodedTokens, language);
}

/** Decodes the audio of `createSequence`, and does so again if the result lacks punctuation. */
export async function decodeWords(
  vocabulary: WhisperVocabulary,
  createSequence: () => TokenSequence,
  options: DecodingOptions,
): Promise<RecognizedWord[]> {
  const { language } = options;
  const words = await decodeAfterPrompt(
    vocabulary,
    createSequence(),
    SCRIPT_PROMPTS[language],
    options,
  );

  const prompt = PUNCTUATION_PROMPTS[language];
  if (!prompt || !isUnpunctuated(words, language)) return words;
  const promptedWords = await decodeAfterPrompt(vocabulary, createSequence(), prompt, {
    ...options,
    draftWords: words,
  });
  return confirmsWords(promptedWords, words) ? promptedWords : words;
}
