import { splitLines } from '../../../../core/cues/tokens.ts';
import { countFrames, findLastStartedIndex } from '../../../../core/frames.ts';
import type { CueContent, FrameRange, FrameRate } from '../../../../core/model.ts';
import { splitWords } from '../../../../core/text-splitting.ts';
import { getMiddleFrame, sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { joinWords, type WordText } from '../../../../core/word-joining.ts';
import { splitWhere } from './partition.ts';
import { splitChunks } from './sentence-chunks.ts';

/** A longer gap between two cues ends a sentence that has no final punctuation. */
const MAX_GAP_SEC = 5;

/** A line that opens with a dialogue dash, speaker chevrons or a music note. */
const TURN_START_PATTERN = /^(?:[-–—](?!\d)|>>|[♪♫])/u;
const SOUND_DESCRIPTION_PATTERN = /^[[(].*[\])]$/u;
const LYRICS_END_PATTERN = /[♪♫]$/u;

export interface SourceCue extends CueContent {
  id: string;
}

/** The part of a chunk that one cue shows. Positions are fractions of the chunk's length. */
interface ChunkPart {
  cue: SourceCue;
  startPosition: number;
  endPosition: number;
}

export interface CueChunk {
  text: string;
  parts: ChunkPart[];
  /** True if the chunk opens a speaker's turn, a sound description or a line of lyrics. */
  isTurnStart: boolean;
}

/** A line or a word of `cue`. */
interface CueFragment extends WordText {
  cue: SourceCue;
}

interface SourceContext {
  sourceLanguage: string;
  segments: readonly FrameRange[];
  frameRate: FrameRate;
}

function listLines(cue: SourceCue): CueFragment[] {
  return splitLines(cue.text).map((text) => ({ cue, text }));
}

/** Partitions `lines` at the boundaries that no sentence crosses, whatever its punctuation. */
function splitTurns(lines: readonly CueFragment[], context: SourceContext): CueFragment[][] {
  const segments = sortByStartFrame(context.segments);
  const findSegmentIndex = (cue: SourceCue): number =>
    Math.max(0, findLastStartedIndex(segments, getMiddleFrame(cue)));
  return splitWhere(
    lines,
    (line, nextLine) =>
      findSegmentIndex(line.cue) !== findSegmentIndex(nextLine.cue) ||
      nextLine.cue.startFrame - line.cue.endFrame > countFrames(MAX_GAP_SEC, context.frameRate) ||
      TURN_START_PATTERN.test(nextLine.text) ||
      LYRICS_END_PATTERN.test(line.text) ||
      [line, nextLine].some(({ text }) => SOUND_DESCRIPTION_PATTERN.test(text)),
  );
}

function listParts(words: readonly CueFragment[], language: string): ChunkPart[] {
  const chunkLength = joinWords(words, language).length;
  const getPosition = (wordCount: number): number =>
    joinWords(words.slice(0, wordCount), language).length / chunkLength;
  return [...new Set(words.map((word) => word.cue))].map((cue) => ({
    cue,
    startPosition: getPosition(words.findIndex((word) => word.cue === cue)),
    endPosition: getPosition(words.findLastIndex((word) => word.cue === cue) + 1),
  }));
}

function listTurnChunks(turn: readonly CueFragment[], language: string): CueChunk[] {
  const turnWords = turn.flatMap((line) =>
    splitWords(line.text, language).map((word) => ({ ...word, cue: line.cue })),
  );
  return splitChunks(turnWords, language).map((words, index) => ({
    text: joinWords(words, language),
    parts: listParts(words, language),
    isTurnStart: index === 0,
  }));
}

/** Reassembles whole sentences from the text of `cues`. An empty cue belongs to no chunk. */
export function listCueChunks(cues: readonly SourceCue[], context: SourceContext): CueChunk[] {
  const turns = splitTurns(sortByStartFrame(cues).flatMap(listLines), context);
  return turns.flatMap((turn) => listTurnChunks(turn, context.sourceLanguage));
}

/** Returns the chunks that `cues` show, with every chunk that is linked to them by a shared cue. */
export function selectLinkedChunks(
  chunks: readonly CueChunk[],
  cues: ReadonlySet<SourceCue>,
): CueChunk[] {
  return splitWhere(chunks, (chunk, next) => chunk.parts.at(-1)?.cue !== next.parts[0].cue)
    .filter((group) => group.some(({ parts }) => parts.some(({ cue }) => cues.has(cue))))
    .flat();
}
