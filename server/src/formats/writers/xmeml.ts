/** Two sequences for Premiere Pro: the uncut media with markers, and the selects. */
import type { Marker } from '../../../../core/markers.ts';
import { buildEditList, buildFullLengthList, type EditList } from '../content/edit-list.ts';
import { listMarkers } from '../content/markers.ts';
import { getSourceMedia, type SourceMedia } from '../content/source-media.ts';
import type { ExportDocument } from '../export-document.ts';
import { toSingleLine } from '../text.ts';
import { createNode, serializeXml, type XmlAttributes, type XmlNode } from '../xml/write-xml.ts';
import {
  buildAudioCharacteristics,
  buildFileDefinition,
  buildRate,
  buildTimecode,
  buildVideoCharacteristics,
  createFields,
  FILE_ID,
} from './xmeml-media.ts';

interface Track {
  mediaType: 'video' | 'audio';
  /** From 1, within the media type. */
  trackNumber: number;
  isStereoChannel: boolean;
}

interface Sequence {
  id: 'markers' | 'selects';
  editList: EditList;
  markers: Marker[];
  tracks: Track[];
  document: ExportDocument;
  source: SourceMedia;
}

const XMEML_VERSION = 4;
/** Each clip item links to those of every other track, so the size grows with the square. */
const MAX_AUDIO_TRACK_COUNT = 8;
const POINT_MARKER_OUT = -1;
const VIDEO_TRACK: Track = { mediaType: 'video', trackNumber: 1, isStereoChannel: false };

function listTracks({ pictureSize, audioChannelCount }: SourceMedia): Track[] {
  const audioTracks = Array.from(
    { length: Math.min(audioChannelCount, MAX_AUDIO_TRACK_COUNT) },
    (_, index): Track => ({
      mediaType: 'audio',
      trackNumber: index + 1,
      isStereoChannel: audioChannelCount === 2,
    }),
  );
  return pictureSize ? [VIDEO_TRACK, ...audioTracks] : audioTracks;
}

/** Premiere writes a stereo track as two with these attributes, and reads others as mono. */
function getTrackAttributes({ isStereoChannel, trackNumber }: Track): XmlAttributes {
  if (!isStereoChannel) return {};
  return {
    currentExplodedTrackIndex: trackNumber - 1,
    totalExplodedTrackCount: 2,
    premiereTrackType: 'Stereo',
  };
}

function getClipItemId(sequence: Sequence, track: Track, eventIndex: number): string {
  return `${sequence.id}-${track.mediaType}${track.trackNumber}-${eventIndex + 1}`;
}

function buildLink(sequence: Sequence, track: Track, eventIndex: number): XmlNode {
  const fields = createFields({
    linkclipref: getClipItemId(sequence, track, eventIndex),
    mediatype: track.mediaType,
    trackindex: track.trackNumber,
    clipindex: eventIndex + 1,
    ...(track.isStereoChannel && { groupindex: 1 }),
  });
  return createNode('link', {}, fields);
}

function buildClipItem(sequence: Sequence, track: Track, eventIndex: number): XmlNode {
  const { document, source, tracks } = sequence;
  const { clipName, startFrame, endFrame, record } = sequence.editList.events[eventIndex];
  const isFirstInDocument = sequence.id === 'markers' && track === tracks[0];
  const attributes = {
    id: getClipItemId(sequence, track, eventIndex),
    premiereChannelType: track.isStereoChannel ? 'stereo' : null,
  };
  return createNode('clipitem', attributes, [
    ...createFields({
      masterclipid: 'masterclip-1',
      name: clipName,
      enabled: 'TRUE',
      duration: source.frameCount,
    }),
    buildRate(source.timebase.frameRate),
    ...createFields({
      start: record.startFrame,
      end: record.endFrame,
      in: startFrame,
      out: endFrame,
    }),
    isFirstInDocument ? buildFileDefinition(document, source) : createNode('file', { id: FILE_ID }),
    createNode(
      'sourcetrack',
      {},
      createFields({ mediatype: track.mediaType, trackindex: track.trackNumber }),
    ),
    ...tracks.map((linkedTrack) => buildLink(sequence, linkedTrack, eventIndex)),
  ]);
}

function buildTrackGroup(
  sequence: Sequence,
  mediaType: Track['mediaType'],
  characteristics: XmlNode,
): XmlNode {
  const tracks = sequence.tracks
    .filter((track) => track.mediaType === mediaType)
    .map((track) => {
      const clipItems = sequence.editList.events.map((_, eventIndex) =>
        buildClipItem(sequence, track, eventIndex),
      );
      const routing = createFields(
        track.isStereoChannel ? { outputchannelindex: track.trackNumber } : {},
      );
      return createNode('track', getTrackAttributes(track), [...clipItems, ...routing]);
    });
  return createNode(mediaType, {}, [createNode('format', {}, [characteristics]), ...tracks]);
}

function buildMarker({ startFrame, endFrame, name, comment }: Marker): XmlNode {
  const out = endFrame === startFrame + 1 ? POINT_MARKER_OUT : endFrame;
  return createNode('marker', {}, createFields({ name, comment, in: startFrame, out }));
}

function buildSequence(sequence: Sequence): XmlNode {
  const { id, document, editList } = sequence;
  return createNode('sequence', { id, explodedTracks: 'true' }, [
    ...createFields({
      name: `${toSingleLine(document.title)} - ${id}`,
      duration: editList.frameCount,
    }),
    buildRate(editList.timebase.frameRate),
    buildTimecode(editList.timebase, null),
    createNode('media', {}, [
      buildTrackGroup(sequence, 'video', buildVideoCharacteristics(sequence.source)),
      buildTrackGroup(sequence, 'audio', buildAudioCharacteristics(document)),
    ]),
    ...sequence.markers.map(buildMarker),
  ]);
}

export function writeXmeml(document: ExportDocument): string {
  const source = getSourceMedia(document);
  const common = { document, source, tracks: listTracks(source) };
  const sequences = [
    buildSequence({
      ...common,
      id: 'markers',
      editList: buildFullLengthList(document, source),
      markers: listMarkers(document),
    }),
    buildSequence({
      ...common,
      id: 'selects',
      editList: buildEditList(document, source),
      markers: [],
    }),
  ];
  const project = createNode('project', {}, [
    ...createFields({ name: toSingleLine(document.title) }),
    createNode('children', {}, sequences),
  ]);
  return serializeXml(createNode('xmeml', { version: XMEML_VERSION }, [project]), {
    hasDoctype: true,
  });
}
