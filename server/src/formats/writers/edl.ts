import { buildEditList, type EditEvent } from '../content/edit-list.ts';
import { getSourceMedia, type SourceMedia } from '../content/source-media.ts';
import type { ExportDocument } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { formatEdl, formatEventLine, formatTimecodePair } from './cmx3600.ts';

const MAX_EVENT_COUNT = 999;
const VALID_REEL = /^\w{1,8}$/;
/** The "auxiliary source" reel, which editors link by the FROM CLIP NAME comment. */
const DEFAULT_REEL = 'AX';

function getChannels({ pictureSize, audioChannelCount }: SourceMedia): string {
  if (audioChannelCount === 1) return pictureSize ? 'B' : 'A';
  return pictureSize ? 'AA/V' : 'AA';
}

/** Returns one EDL or, past 999 events, several whose record timecodes follow each other. */
export function writeEdl(document: ExportDocument): string | string[] {
  const source = getSourceMedia(document);
  // An EDL links by timecode alone, and the owner sets that of a copy that lost its original's.
  const sourceTimebase = document.sourceClipRef ? source.timebase : document.timebase;
  // One FCM line covers both pairs of timecodes, so the record's format is the source's.
  const { events, timebase: recordTimebase } = buildEditList(
    { ...document, timebase: sourceTimebase },
    source,
  );

  const formatEvent = (event: EditEvent, index: number): string[] => [
    formatEventLine({
      eventNumber: index + 1,
      reel: source.reelName && VALID_REEL.test(source.reelName) ? source.reelName : DEFAULT_REEL,
      channels: getChannels(source),
      sourceTimecodes: formatTimecodePair(event, sourceTimebase),
      recordTimecodes: formatTimecodePair(event.record, recordTimebase),
    }),
    `* FROM CLIP NAME: ${toSingleLine(source.fileName)}`,
    ...(event.label ? [`* COMMENT: ${event.label}`] : []),
  ];

  const partCount = Math.ceil(events.length / MAX_EVENT_COUNT);
  if (partCount <= 1) return formatEdl(document.title, recordTimebase, events.map(formatEvent));
  return Array.from({ length: partCount }, (_, partIndex) => {
    const partEvents = events.slice(partIndex * MAX_EVENT_COUNT, (partIndex + 1) * MAX_EVENT_COUNT);
    const title = `Part ${partIndex + 1} of ${partCount} - ${document.title}`;
    return formatEdl(title, recordTimebase, partEvents.map(formatEvent));
  });
}
