import { removeDisfluencies } from '../../../../core/cues/disfluencies.ts';
import type { SegmentContent } from '../../../../core/model.ts';
import { splitSentences } from '../../../../core/sentences.ts';
import { getSpan, sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import { listCueChunks, selectLinkedChunks, type SourceCue } from './cue-chunks.ts';
import { distributeTokens, type TargetContext } from './cue-distribution.ts';
import { splitChunks } from './sentence-chunks.ts';
import { tokenizeTranslation, type TargetToken } from './target-tokens.ts';
import { translateChunks, type TranslationOptions } from './translate-chunks.ts';
import { buildTranslatedCues, createTranslatedCue, type TranslatedCue } from './translated-cues.ts';
import { createWordTimer, type TranscriptChunk } from './word-timing.ts';

export interface SourceSelection {
  sentenceStartFrames: ReadonlySet<number>;
  /** The other cues of their sentences are translated too. */
  cueIds: ReadonlySet<string>;
}

export interface TranscriptTranslationRequest extends TranslationOptions, TargetContext {
  segments: readonly SegmentContent[];
  cues: readonly SourceCue[];
  /** The part of `segments` and `cues` to translate; by default, all of them. */
  selection?: SourceSelection;
}

interface TranslatedSegment extends SegmentContent {
  /** `joinWords` of the source sentence, whose frames and speaker this segment has. */
  sourceText: string;
}

/** Both lists are sorted by `startFrame`. */
export interface TranslatedTranscript {
  segments: TranslatedSegment[];
  cues: TranslatedCue[];
}

interface SourceSentence extends Omit<TranslatedSegment, 'words'> {
  chunks: TranscriptChunk[];
}

/** The chunks omit fillers as generated cues do, so that both share one translation. */
function listSentences({ speaker, words }: SegmentContent, language: string): SourceSentence[] {
  return splitSentences(words, language).map((sentenceWords) => {
    const fluentWords = removeDisfluencies(sentenceWords, language);
    const chunks = splitChunks(fluentWords.length > 0 ? fluentWords : sentenceWords, language);
    return {
      speaker,
      ...getSpan(sentenceWords),
      sourceText: joinWords(sentenceWords, language),
      chunks: chunks.map((chunk) => ({ ...getSpan(chunk), text: joinWords(chunk, language) })),
    };
  });
}

function selectSource(request: TranscriptTranslationRequest): {
  sentences: SourceSentence[];
  cues: readonly SourceCue[];
} {
  const { segments, cues, sourceLanguage, selection } = request;
  const sentences = sortByStartFrame(
    segments.flatMap((segment) => listSentences(segment, sourceLanguage)),
  );
  if (!selection) return { sentences, cues };
  return {
    sentences: sentences.filter(({ startFrame }) => selection.sentenceStartFrames.has(startFrame)),
    cues: cues.filter(({ id }) => selection.cueIds.has(id)),
  };
}

/**
 * Translates a transcript sentence by sentence. Cues are translated from their own text, which can
 * differ from the transcript's, and keep their times.
 */
export async function translateTranscript(
  request: TranscriptTranslationRequest,
): Promise<TranslatedTranscript> {
  const { sentences, cues } = selectSource(request);
  const cueChunks = selectLinkedChunks(listCueChunks(request.cues, request), new Set(cues));
  const chunkTexts = [...cueChunks, ...sentences.flatMap(({ chunks }) => chunks)].map(
    ({ text }) => text,
  );
  const getTranslation = await translateChunks(chunkTexts, request);
  const getTokens = (chunkText: string): TargetToken[] =>
    tokenizeTranslation(getTranslation(chunkText), request.targetLanguage);

  const cueTokens = cueChunks.flatMap((chunk) =>
    getTokens(chunk.text).map((token) => ({ ...token, chunk })),
  );
  const tokensByCue = distributeTokens(cueTokens, request);
  const emptyCues = cues
    .filter((cue) => !tokensByCue.has(cue))
    .map((cue) => createTranslatedCue(cue, ''));
  const timeWords = createWordTimer(cueChunks, tokensByCue, request.targetLanguage);
  return {
    segments: sentences.map(({ chunks, ...sentence }) => ({
      ...sentence,
      words: chunks.flatMap((chunk) => timeWords(chunk, getTokens(chunk.text))),
    })),
    cues: sortByStartFrame([...buildTranslatedCues(tokensByCue, request), ...emptyCues]),
  };
}
