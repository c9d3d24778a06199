/** One event: the logged browser clip, and a timeline each of selects, captions and titles. */
import { DEFAULT_SELECT_NAME, type Marker } from '../../../../core/markers.ts';
import type { Timebase } from '../../../../core/model.ts';
import { listSequentialCues } from '../content/cues.ts';
import {
  buildEditList,
  buildFullLengthList,
  type EditEvent,
  type EditList,
} from '../content/edit-list.ts';
import { listMarkers } from '../content/markers.ts';
import {
  DEFAULT_PICTURE_SIZE,
  getSourceMedia,
  trimToMedia,
  type SourceMedia,
} from '../content/source-media.ts';
import type { ExportDocument, ExportMedia } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { createNode, serializeXml, type XmlAttributes, type XmlNode } from '../xml/write-xml.ts';
import { buildCaptions, buildTitles, TITLE_EFFECT } from './fcpxml-subtitles.ts';
import { formatFrameCount, formatSourceRange } from './fcpxml-time.ts';

/** The last version that is a single file, which both Final Cut Pro and Resolve import. */
const FCPXML_VERSION = '1.9';
const FORMAT_ID = 'r1';
const ASSET_ID = 'r2';

function getTimecodeFormat({ isDropFrame }: Timebase): string {
  return isDropFrame ? 'DF' : 'NDF';
}

function buildResources(media: ExportMedia, source: SourceMedia): XmlNode {
  const { width, height } = source.pictureSize ?? DEFAULT_PICTURE_SIZE;
  const assetAttributes = {
    id: ASSET_ID,
    name: source.clipName,
    uid: source.assetUid,
    ...formatSourceRange({ startFrame: 0, endFrame: source.frameCount }, source),
    ...(source.pictureSize && { hasVideo: 1, format: FORMAT_ID }),
    hasAudio: 1,
    audioSources: 1,
    audioChannels: source.audioChannelCount,
    audioRate: media.audioSampleRate,
  };
  return createNode('resources', {}, [
    createNode('format', {
      id: FORMAT_ID,
      frameDuration: formatFrameCount(1, source),
      width,
      height,
    }),
    createNode('asset', assetAttributes, [
      createNode('media-rep', { kind: 'original-media', src: source.mediaUrl }),
    ]),
    TITLE_EFFECT,
  ]);
}

function buildClipAttributes(event: EditEvent, source: SourceMedia): XmlAttributes {
  return {
    ref: ASSET_ID,
    name: event.clipName,
    ...formatSourceRange(event, source),
    format: FORMAT_ID,
    tcFormat: getTimecodeFormat(source.timebase),
  };
}

/** Commas in a label separate keywords, as they did if the label was imported. */
function buildKeyword(event: EditEvent, source: SourceMedia): XmlNode {
  const value = event.label || DEFAULT_SELECT_NAME;
  return createNode('keyword', {
    ...formatSourceRange(event, source),
    value,
    note: event.text || null,
  });
}

/** Final Cut Pro's markers last one frame. */
function buildMarker({ startFrame, name, comment }: Marker, source: SourceMedia): XmlNode {
  const range = formatSourceRange({ startFrame, endFrame: startFrame + 1 }, source);
  return createNode('marker', { ...range, value: name, note: comment || null });
}

function buildProject(
  name: string,
  editList: EditList,
  source: SourceMedia,
  connectedItems: XmlNode[],
): XmlNode {
  const { startTimecodeFrame } = editList.timebase;
  const clips = editList.events.map((event) => {
    const offset = formatFrameCount(startTimecodeFrame + event.record.startFrame, source);
    const notes = event.text ? [createNode('note', {}, [event.text])] : [];
    return createNode('asset-clip', { offset, ...buildClipAttributes(event, source) }, [
      ...notes,
      ...connectedItems,
    ]);
  });
  const sequenceAttributes = {
    format: FORMAT_ID,
    duration: formatFrameCount(editList.frameCount, source),
    tcStart: formatFrameCount(startTimecodeFrame, source),
    tcFormat: getTimecodeFormat(editList.timebase),
  };
  return createNode('project', { name }, [
    createNode('sequence', sequenceAttributes, [createNode('spine', {}, clips)]),
  ]);
}

export function writeFcpxml(document: ExportDocument): string {
  const title = toSingleLine(document.title);
  const source = getSourceMedia(document);
  const selectsList = buildEditList(document, source);
  const fullLengthList = buildFullLengthList(document, source);
  const cues = trimToMedia(listSequentialCues(document.cues), source);
  const captions = buildCaptions(cues, source, document.language);
  const keywords = selectsList.events.map((event) => buildKeyword(event, source));
  const markers = trimToMedia(listMarkers(document), source).map((marker) =>
    buildMarker(marker, source),
  );

  const event = createNode('event', { name: title }, [
    createNode('asset-clip', buildClipAttributes(fullLengthList.events[0], source), [
      ...keywords,
      ...markers,
    ]),
    buildProject(`${title} - selects`, selectsList, source, []),
    buildProject(`${title} - captions`, fullLengthList, source, [...captions, ...markers]),
    buildProject(`${title} - titles`, fullLengthList, source, buildTitles(cues, source)),
  ]);
  const root = createNode('fcpxml', { version: FCPXML_VERSION }, [
    buildResources(document.media, source),
    createNode('library', {}, [event]),
  ]);
  return serializeXml(root, { hasDoctype: true });
}
