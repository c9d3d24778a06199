import { formatTimecode } from '../../../../core/timecode.ts';
import { listSequentialCues } from '../content/cues.ts';
import type { SubtitleDocument } from '../export-document.ts';
import { joinBlocks, WORD_JOINER } from '../text.ts';

const BYTE_ORDER_MARK = '\uFEFF';
/** The first character of a section tag, or of a timecode that starts a line. */
const SYNTAX_START = /<(?=(?:begin|end) subtitles>)|^\d(?=\d(?:[:;]\d\d){3})/gi;

export function writeAvidSubCap({ cues, timebase }: SubtitleDocument): string {
  const blocks = listSequentialCues(cues).map((cue) => [
    `${formatTimecode(cue.startFrame, timebase)} ${formatTimecode(cue.endFrame, timebase)}`,
    ...cue.lines.map((line) => line.replace(SYNTAX_START, `$&${WORD_JOINER}`)),
  ]);
  return (
    BYTE_ORDER_MARK + joinBlocks([['<begin subtitles>'], ...blocks, ['<end subtitles>']], '\r\n')
  );
}
