import { hash } from 'node:crypto';
import { joinLines } from '../../../core/cues/tokens.ts';
import type { Cue, FrameRange, FrameRate, Segment } from '../../../core/model.ts';
import { splitSentences } from '../../../core/sentences.ts';
import { getSpan, sortByStartFrame } from '../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../core/word-joining.ts';
import { listCueChunks } from '../engines/translation/cue-chunks.ts';
import { splitWhere } from '../engines/translation/partition.ts';

export const TEXT_COLLECTION_NAMES = ['segments', 'cues'] as const;
export type TextCollectionName = (typeof TEXT_COLLECTION_NAMES)[number];

const FINGERPRINT_LENGTH = 16;

/** The paragraphs and cues of the spoken language. */
export interface Source {
  sourceLanguage: string;
  frameRate: FrameRate;
  segments: readonly Segment[];
  cues: readonly Cue[];
}

/** A sentence or a cue of the source. Each becomes one translated row. */
export interface SourceUnit extends FrameRange {
  /** The id of a cue, or `getSentenceKey` of a sentence. */
  key: string;
  text: string;
}

/** Frames that a passage occupies. */
export interface PassageRange extends FrameRange {
  /** A hash of the keys and texts of the passage's units. */
  fingerprint: string;
}

/** Units that are translated together: one sentence, or the cues that share sentences. */
export interface Passage extends PassageRange {
  units: SourceUnit[];
}

export function getSentenceKey({ startFrame }: FrameRange, text: string): string {
  return `${startFrame} ${text}`;
}

function createUnit(key: string, text: string, { startFrame, endFrame }: FrameRange): SourceUnit {
  return { key, text, startFrame, endFrame };
}

function createPassage(units: SourceUnit[]): Passage {
  const content = JSON.stringify(units.map(({ key, text }) => [key, text]));
  const fingerprint = hash('sha256', content, 'base64url').slice(0, FINGERPRINT_LENGTH);
  return { ...getSpan(units), units, fingerprint };
}

export function listSentencePassages(segments: readonly Segment[]): Passage[] {
  return segments.flatMap(({ words, language }) =>
    splitSentences(words, language).map((sentence) => {
      const text = joinWords(sentence, language);
      const span = getSpan(sentence);
      return createPassage([createUnit(getSentenceKey(span, text), text, span)]);
    }),
  );
}

export function listCuePassages(source: Source): Passage[] {
  const continuingCues = new Set(
    listCueChunks(source.cues, source).flatMap(({ parts }) => parts.slice(1).map(({ cue }) => cue)),
  );
  return splitWhere(sortByStartFrame(source.cues), (_cue, next) => !continuingCues.has(next)).map(
    (cues) =>
      createPassage(cues.map((cue) => createUnit(cue.id, joinLines(cue.text, cue.language), cue))),
  );
}

export function listUnits(passages: readonly Passage[]): SourceUnit[] {
  return passages.flatMap(({ units }) => units);
}

export function listFingerprints(passages: readonly PassageRange[]): string[] {
  return passages.map(({ fingerprint }) => fingerprint);
}
