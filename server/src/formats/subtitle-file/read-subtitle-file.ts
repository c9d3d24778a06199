/**
 * Reads SRT and WebVTT. Cues are found by their timing lines, because the numbers and blank
 * lines around them are unreliable in real files.
 */
import { InvalidInputError } from '../../../../core/errors.ts';
import { MAX_SUBTITLE_FILE_SIZE_BYTES } from '../../../../core/limits.ts';
import type { CueContent, FrameRate } from '../../../../core/model.ts';
import { sortByStartFrame } from '../../../../core/transcript/word-timing.ts';
import { assertFileSize, decodeText, quoteExcerpt } from '../input-file.ts';
import { LINE_BREAK, toPrintableLines, toSingleLine } from '../text.ts';
import { removeSrtMarkup, removeWebVttMarkup } from './cue-markup.ts';
import { isTimingLine, parseTimingLine } from './timing-line.ts';

interface Line {
  text: string;
  lineNumber: number;
  /** True for the first line of the file and for a line after a blank one. */
  startsBlock: boolean;
  isTiming: boolean;
}

interface CueLines {
  timingLine: Line;
  textLines: string[];
}

const CUE_NUMBER = /^#?-?\d+\.?$/;
const WEBVTT_SIGNATURE = /^WEBVTT\b/i;
const WEBVTT_METADATA = /^(?:WEBVTT|NOTE|STYLE|REGION)(?:\s|$)/;

function splitNonBlankLines(fileText: string): Line[] {
  return fileText
    .split(LINE_BREAK)
    .map(toSingleLine)
    .flatMap((text, index, texts) =>
      text === ''
        ? []
        : {
            text,
            lineNumber: index + 1,
            startsBlock: !texts[index - 1],
            isTiming: isTimingLine(text),
          },
    );
}

/** Removes the header, and the comments and style sheets between cues. */
function removeWebVttMetadata(lines: Line[]): Line[] {
  let isInMetadata = false;
  return lines.slice(lines.findIndex((line) => line.isTiming)).filter((line) => {
    if (line.startsBlock || line.isTiming) isInMetadata = WEBVTT_METADATA.test(line.text);
    return !isInMetadata;
  });
}

/**
 * Returns the lines that number or name the next cue. A number before a timing line can also be
 * the previous cue's text, such as "42", so the blank lines around it decide.
 */
function findCueIdentifiers(lines: Line[], isWebVtt: boolean): Set<Line> {
  const firstTimingIndex = lines.findIndex((line) => line.isTiming);
  const isFileNumbered = CUE_NUMBER.test(lines[firstTimingIndex - 1]?.text ?? '');

  const identifiers = lines.filter((line, index) => {
    const nextLine = lines.at(index + 1);
    if (line.isTiming || !nextLine?.isTiming) return false;

    const isNumber = CUE_NUMBER.test(line.text);
    const isOnlyTextOfCue = index > 0 && lines[index - 1].isTiming;
    if (nextLine.startsBlock) return isNumber && line.startsBlock && !isOnlyTextOfCue;
    return line.startsBlock ? isNumber || isWebVtt : isNumber && isFileNumbered;
  });
  return new Set(identifiers);
}

function groupCueLines(lines: Line[]): CueLines[] {
  const cues: CueLines[] = [];
  for (const line of lines) {
    if (line.isTiming) {
      cues.push({ timingLine: line, textLines: [] });
      continue;
    }

    const cue = cues.at(-1);
    const startsNumberedBlock = line.startsBlock && CUE_NUMBER.test(line.text);
    if (!cue || (startsNumberedBlock && cue.textLines.length > 0)) {
      throw new InvalidInputError(
        `Line ${line.lineNumber} starts a subtitle that has no times: ${quoteExcerpt(line.text)}.`,
      );
    }
    cue.textLines.push(line.text);
  }
  return cues;
}

/** Returns every cue of an SRT or WebVTT file as plain text, sorted by `startFrame`. */
export function readSubtitleFile(bytes: Uint8Array, frameRate: FrameRate): CueContent[] {
  assertFileSize(bytes.length, MAX_SUBTITLE_FILE_SIZE_BYTES, 'This subtitle file');
  const lines = splitNonBlankLines(decodeText(bytes));
  if (!lines.some((line) => line.isTiming)) {
    throw new InvalidInputError(
      'This file has no SRT or WebVTT subtitles: no line has times like 00:01:02,500 --> 00:01:04,000.',
    );
  }

  const isWebVtt = WEBVTT_SIGNATURE.test(lines[0].text);
  const identifiers = findCueIdentifiers(lines, isWebVtt);
  const cueLines = (isWebVtt ? removeWebVttMetadata(lines) : lines).filter(
    (line) => !identifiers.has(line),
  );
  const removeMarkup = isWebVtt ? removeWebVttMarkup : removeSrtMarkup;
  const cues = groupCueLines(cueLines).map(({ timingLine, textLines }) => ({
    ...parseTimingLine(timingLine.text, timingLine.lineNumber, frameRate),
    text: toPrintableLines(removeMarkup(textLines.join('\n'))).join('\n'),
  }));
  return sortByStartFrame(cues);
}
