import type { RecognizedWord } from '../words.ts';
import { searchTokens, type SearchStart } from './beam-search.ts';
import type { TokenPredictor } from './decoder.ts';
import { createTokenProposer } from './draft.ts';
import { getWhisperLanguageCode, SCRIPT_PROMPTS, STYLE_PROMPTS } from './languages.ts';
import type { WhisperMetadata } from './metadata.ts';
import { findLoopStart } from './repetition.ts';
import { createTermBiaser } from './term-bias.ts';
import type { TextScorer } from './text-scorer.ts';
import type { WhisperTokenizer } from './tokenizer.ts';
import { groupTokensIntoWords } from './word-grouping.ts';

/** A style prompt can make Whisper ignore the audio, so a start without it competes in the beam. */
const UNPROMPTED_LOG_PROBABILITY = -2;

export interface WhisperVocabulary {
  metadata: WhisperMetadata;
  tokenizer: WhisperTokenizer;
}

interface DecodingOptions {
  language: string;
  terms: readonly string[];
  /** Another model's words for the same audio. They affect only the speed. */
  draftWords?: readonly RecognizedWord[];
  scorer?: TextScorer;
}

/** Returns the tokens that ask for a transcript in `language`, without timestamps. */
export function listTaskTokens(metadata: WhisperMetadata, language: string): number[] {
  const languageToken = metadata.languageTokens[getWhisperLanguageCode(language)];
  return [metadata.startToken, languageToken, metadata.transcribeToken, metadata.noTimestampsToken];
}

function listStarts({ metadata, tokenizer }: WhisperVocabulary, language: string): SearchStart[] {
  const createStart = (prompt: string | undefined, logProbability: number): SearchStart => ({
    initialTokens: [
      ...(prompt ? [metadata.promptToken, ...tokenizer.encodeText(prompt)] : []),
      ...listTaskTokens(metadata, language),
    ],
    logProbability,
  });
  const stylePrompt = STYLE_PROMPTS[language];
  if (!stylePrompt) return [createStart(SCRIPT_PROMPTS[language], 0)];
  return [createStart(stylePrompt, 0), createStart(undefined, UNPROMPTED_LOG_PROBABILITY)];
}

/** If the decoder loops, returns only the words before the repetition. */
export async function decodeWords(
  vocabulary: WhisperVocabulary,
  predictor: TokenPredictor,
  { language, terms, draftWords = [], scorer }: DecodingOptions,
): Promise<RecognizedWord[]> {
  const { metadata, tokenizer } = vocabulary;
  const nonSpeechTokens = new Set(metadata.nonSpeechTokens);
  const addTermBiases = createTermBiaser(tokenizer, terms, language, scorer);

  const { tokens, probabilities } = await searchTokens(predictor, {
    starts: listStarts(vocabulary, language),
    endToken: metadata.endToken,
    maxTokenCount: metadata.maxTokenCount,
    adjustCandidates(candidates, previousTokens) {
      const permitted = candidates.filter(
        ({ token }) => token <= metadata.endToken && !nonSpeechTokens.has(token),
      );
      if (permitted.length === 0) return [{ token: metadata.endToken, logit: 0 }];
      return addTermBiases(permitted, previousTokens);
    },
    scoreToken(previousTokens, token) {
      if (!scorer) return 0;
      const text = tokenizer.decodeTokens(previousTokens);
      return token === metadata.endToken
        ? scorer.scoreComplete(text)
        : scorer.scoreContinuation(text, tokenizer.decodeTokens([token]));
    },
    proposeTokens: createTokenProposer(tokenizer, draftWords),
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
