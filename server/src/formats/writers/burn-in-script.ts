/**
 * The ASS script that libass draws onto a video. ASS times are centiseconds, too coarse for
 * frames, so this script counts one centisecond per frame and `burnInSubtitles` does the same.
 */
import {
  isRightToLeft,
  LEFT_TO_RIGHT_MARK,
  RIGHT_TO_LEFT_MARK,
} from '../../../../core/languages.ts';
import type { CueContent } from '../../../../core/model.ts';
import { formatClockTime, listPrintableCues } from '../content/cues.ts';
import { joinBlocks, WORD_JOINER } from '../text.ts';

export const SCRIPT_MS_PER_FRAME = 10;

const FONT_SIZE_PER_HEIGHT = 0.056;
/** Keeps a full line inside a portrait picture. */
const FONT_SIZE_PER_WIDTH = 0.052;
const OUTLINE_PER_FONT_SIZE = 0.06;
const MARGIN_FRACTION = 0.05;

function formatScriptTime(frame: number): string {
  return formatClockTime(frame * SCRIPT_MS_PER_FRAME).slice(0, -1);
}

/** libass has escapes for braces, which enclose overrides, but none for a backslash. */
function escapeLine(line: string): string {
  return line.replaceAll('\\', `\\${WORD_JOINER}`).replace(/[{}]/g, '\\$&');
}

function buildStyle(width: number, height: number): Record<string, string | number> {
  const fontSize = Math.min(height * FONT_SIZE_PER_HEIGHT, width * FONT_SIZE_PER_WIDTH);
  return {
    Name: 'Default',
    Fontname: 'sans-serif',
    Fontsize: fontSize.toFixed(1),
    PrimaryColour: '&H00FFFFFF',
    OutlineColour: '&H00000000',
    BorderStyle: 1,
    Outline: (fontSize * OUTLINE_PER_FONT_SIZE).toFixed(1),
    // Bottom centre.
    Alignment: 2,
    MarginL: Math.round(width * MARGIN_FRACTION),
    MarginR: Math.round(width * MARGIN_FRACTION),
    MarginV: Math.round(height * MARGIN_FRACTION),
    // Makes libass take a line's direction from its leading direction mark.
    Encoding: -1,
  };
}

export function writeBurnInScript(
  cues: readonly CueContent[],
  language: string,
  { width, height }: { width: number; height: number },
): string {
  const style = buildStyle(width, height);
  const directionMark = isRightToLeft(language) ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK;
  const events = listPrintableCues(cues).map(({ startFrame, endFrame, lines }) => {
    const text = lines.map((line) => directionMark + escapeLine(line)).join('\\N');
    return `Dialogue: ${formatScriptTime(startFrame)},${formatScriptTime(endFrame)},Default,${text}`;
  });
  return joinBlocks(
    [
      ['[Script Info]', 'ScriptType: v4.00+', `PlayResX: ${width}`, `PlayResY: ${height}`],
      [
        '[V4+ Styles]',
        `Format: ${Object.keys(style).join()}`,
        `Style: ${Object.values(style).join()}`,
      ],
      ['[Events]', 'Format: Start,End,Style,Text', ...events],
    ],
    '\n',
  );
}
