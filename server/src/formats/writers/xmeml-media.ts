/** The xmeml elements that describe rates, timecodes and the media file. */
import { isNtscFrameRate } from '../../../../core/frames.ts';
import type { FrameRate, Timebase } from '../../../../core/model.ts';
import { formatTimecode, getNominalFrameRate } from '../../../../core/timecode.ts';
import { DEFAULT_PICTURE_SIZE, type SourceMedia } from '../content/source-media.ts';
import type { ExportDocument } from '../export-document.ts';
import { createNode, type XmlNode } from '../xml/write-xml.ts';

export const FILE_ID = 'file-1';
const AUDIO_BIT_DEPTH = 16;

/** xmeml keeps values in child elements: `{ in: 5 }` becomes `<in>5</in>`. */
export function createFields(values: Record<string, string | number>): XmlNode[] {
  return Object.entries(values).map(([name, value]) => createNode(name, {}, [String(value)]));
}

export function buildRate(frameRate: FrameRate): XmlNode {
  const ntsc = isNtscFrameRate(frameRate) ? 'TRUE' : 'FALSE';
  return createNode('rate', {}, createFields({ timebase: getNominalFrameRate(frameRate), ntsc }));
}

export function buildTimecode(timebase: Timebase, reelName: string | null): XmlNode {
  return createNode('timecode', {}, [
    buildRate(timebase.frameRate),
    ...createFields({
      string: formatTimecode(0, timebase),
      frame: timebase.startTimecodeFrame,
      displayformat: timebase.isDropFrame ? 'DF' : 'NDF',
    }),
    ...(reelName ? [createNode('reel', {}, createFields({ name: reelName }))] : []),
  ]);
}

export function buildVideoCharacteristics({ pictureSize, timebase }: SourceMedia): XmlNode {
  const { width, height } = pictureSize ?? DEFAULT_PICTURE_SIZE;
  return createNode('samplecharacteristics', {}, [
    buildRate(timebase.frameRate),
    ...createFields({ width, height, pixelaspectratio: 'square' }),
  ]);
}

export function buildAudioCharacteristics({ media }: ExportDocument): XmlNode {
  const fields = createFields({ depth: AUDIO_BIT_DEPTH, samplerate: media.audioSampleRate });
  return createNode('samplecharacteristics', {}, fields);
}

export function buildFileDefinition(document: ExportDocument, source: SourceMedia): XmlNode {
  const video = createNode('video', {}, [buildVideoCharacteristics(source)]);
  const audio = createNode('audio', {}, [
    buildAudioCharacteristics(document),
    ...createFields({ channelcount: source.audioChannelCount }),
  ]);
  return createNode('file', { id: FILE_ID }, [
    ...createFields({ name: source.fileName, pathurl: source.mediaUrl }),
    buildRate(source.timebase.frameRate),
    ...createFields({ duration: source.frameCount }),
    buildTimecode(source.timebase, source.reelName),
    createNode('media', {}, source.pictureSize ? [video, audio] : [audio]),
  ]);
}
