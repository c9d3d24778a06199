import { parseXml } from '@rgrove/parse-xml';
import { describe, expect, it } from 'vitest';
import { findDescendants } from '../../src/formats/xml/query-xml.ts';
import {
  createTimebase,
  exportText,
  FPS_23_976,
  FPS_25,
  FPS_29_97,
  IMPORTED_CLIP,
  VIDEO_MEDIA,
} from './support/documents.ts';
import { readClips, readRanges } from './support/packages.ts';

const START_FRAME = 1_078_921;
const TIMEBASES = Object.entries({
  '23.976': createTimebase(FPS_23_976, START_FRAME),
  '24': createTimebase({ numerator: 24, denominator: 1 }, START_FRAME),
  '25': createTimebase(FPS_25, START_FRAME),
  '29.97 drop-frame': createTimebase(FPS_29_97, START_FRAME, true),
  '29.97 non-drop': createTimebase(FPS_29_97, START_FRAME),
  '50': createTimebase({ numerator: 50, denominator: 1 }, START_FRAME),
  '59.94': createTimebase({ numerator: 60000, denominator: 1001 }, START_FRAME),
});
const SELECTS = [
  { startFrame: 80_001, endFrame: 80_302, label: 'Answer' },
  { startFrame: 1799, endFrame: 1800, label: 'Question' },
];

function findElements(xml: string, name: string) {
  return findDescendants(parseXml(xml).root!, name);
}

describe.each(['fcpxml', 'xmeml'] as const)('%s re-import', (format) => {
  describe.each(TIMEBASES)('at %s', (_, timebase) => {
    const project = { timebase, sourceClipRef: { ...IMPORTED_CLIP, timebase } };

    it('returns the frames of each select', async () => {
      const xml = await exportText(format, { ...project, selects: SELECTS });

      expect(readRanges(xml)).toMatchObject({
        'Take 1 - Answer': ['80001-80302'],
        'Take 1 - Question': ['1799-1800'],
      });
    });

    it('returns the frame of a bookmark', async () => {
      const bookmarks = [{ frame: 17_983, label: 'Laugh', authorName: 'Cleo' }];

      const xml = await exportText(format, { ...project, bookmarks });

      expect(readClips(xml)[0].markers).toEqual([{ frame: 17_983, label: 'Laugh' }]);
    });

    it("returns the imported clip's name, URL and timebase", async () => {
      const xml = await exportText(format, project);

      expect(readClips(xml)[0].sourceClipRef).toMatchObject({
        clipName: 'Take 1',
        mediaUrl: 'file:///Volumes/Media/A001%20C002.mov',
        timebase,
      });
    });
  });

  it("declares the file's own start timecode after the owner changed the project's", async () => {
    const media = { ...VIDEO_MEDIA, startTimecodeFrame: 500 };

    const xml = await exportText(format, { media, timebase: createTimebase(FPS_25, 90_000) });

    expect(readClips(xml)[0].sourceClipRef.timebase.startTimecodeFrame).toBe(500);
  });

  it('percent-encodes the name of an uploaded file', async () => {
    const xml = await exportText(format, { media: { ...VIDEO_MEDIA, fileName: 'Zoë #1.mov' } });

    expect(readClips(xml)[0].sourceClipRef.mediaUrl).toBe('file:///Zo%C3%AB%20%231.mov');
  });

  it.each([
    ['file://localhost/D%3a/take%201.mov', 'file://localhost/D%3a/take%201.mov'],
    ['file:///media/Zoë 100%.mov', 'file:///media/Zo%C3%AB%20100%25.mov'],
    ['/media/take #1.mov', 'file:///media/take%20%231.mov'],
    ['D:\\media\\take.mov', 'file:///D:/media/take.mov'],
  ])('writes the imported location %j as a percent-encoded URL', async (mediaUrl, expectedUrl) => {
    const xml = await exportText(format, { sourceClipRef: { ...IMPORTED_CLIP, mediaUrl } });

    expect(readClips(xml)[0].sourceClipRef.mediaUrl).toBe(expectedUrl);
  });

  it("declares the editor's picture and channels when only the sound was uploaded", async () => {
    const original = { pictureSize: { width: 3840, height: 2160 }, audioChannelCount: 4 };

    const xml = await exportText(format, {
      media: { ...VIDEO_MEDIA, pictureSize: null, audioChannelCount: 1 },
      sourceClipRef: { ...IMPORTED_CLIP, ...original },
    });

    expect(readClips(xml)[0].sourceClipRef).toMatchObject(original);
  });

  it('ends a select before the partial last frame of a sound file', async () => {
    const media = { ...VIDEO_MEDIA, pictureSize: null, durationSec: 10.02 };

    const xml = await exportText(format, {
      media,
      selects: [{ startFrame: 200, endFrame: 251, label: 'End' }],
    });

    expect(readRanges(xml)['interview.mov - End']).toEqual(['200-250']);
  });

  it('keeps printable text around markup and control characters', async () => {
    const text = 'R&D; <"x">\t--> ]]>\nnext\u000Bline';
    const cues = [{ startFrame: 0, endFrame: 25, text }];
    const bookmarks = [{ frame: 0, label: text, authorName: text }];

    const xml = await exportText(format, { title: text, cues, bookmarks });

    expect(readClips(xml)[0].markers[0].label).toBe('R&D; <"x"> --> ]]> next line');
  });
});

describe('FCPXML export', () => {
  it('returns the imported asset uid', async () => {
    const xml = await exportText('fcpxml', { sourceClipRef: IMPORTED_CLIP });

    expect(findElements(xml, 'asset')[0].attributes.uid).toBe('0123ABCD');
  });

  it.each(['caption', 'title'])("places a %s in its clip's local time", async (elementName) => {
    const xml = await exportText('fcpxml', { sourceClipRef: IMPORTED_CLIP });

    expect(findElements(xml, elementName)[0].attributes).toMatchObject({
      offset: '36010s',
      duration: '6/5s',
    });
  });

  it("lays the selects end to end in the user's order, from the timeline's one-hour start", async () => {
    const xml = await exportText('fcpxml', { selects: SELECTS });

    const clips = findDescendants(findElements(xml, 'spine')[0], 'asset-clip');
    expect(clips.map(({ attributes }) => attributes.offset)).toEqual(['3600s', '90301/25s']);
  });

  it("starts the captions timeline at the project's start timecode", async () => {
    const xml = await exportText('fcpxml', { timebase: createTimebase(FPS_25, 180_000) });

    expect(findElements(xml, 'sequence')[1].attributes.tcStart).toBe('7200s');
  });

  it.each([
    ['one\ntwo', 'iTT?captionFormat=ITT.es'],
    ['one\ntwo\nthree', 'SRT?captionFormat=SRT.es'],
  ])('gives the caption %j the role %s', async (text, expectedRole) => {
    const xml = await exportText('fcpxml', {
      language: 'es',
      cues: [{ startFrame: 0, endFrame: 25, text }],
    });

    expect(findElements(xml, 'caption')[0].attributes.role).toBe(expectedRole);
  });

  it('writes a select as a keyword range with its words as the note', async () => {
    const xml = await exportText('fcpxml', {
      selects: [{ startFrame: 260, endFrame: 310, label: 'Key' }],
    });

    expect(findElements(xml, 'keyword')[0].attributes).toEqual({
      start: '52/5s',
      duration: '2s',
      value: 'Key',
      note: 'were you? At',
    });
  });

  it('counts from the exact start of a sound file that starts between frames', async () => {
    const sourceClipRef = { ...IMPORTED_CLIP, assetStart: '1728000007/48000s' };

    const xml = await exportText('fcpxml', { sourceClipRef });

    expect(findElements(xml, 'caption')[0].attributes.offset).toBe('1728480007/48000s');
  });
});

describe('xmeml export', () => {
  it.each([
    [1, undefined],
    [2, 'Stereo'],
    [4, undefined],
  ])(
    'gives the tracks of %i audio channels the type %s',
    async (audioChannelCount, expectedType) => {
      const xml = await exportText('xmeml', { media: { ...VIDEO_MEDIA, audioChannelCount } });

      expect(findElements(xml, 'track')[1].attributes.premiereTrackType).toBe(expectedType);
    },
  );

  it("lays the selects end to end in the user's order, on a video and two audio tracks", async () => {
    const xml = await exportText('xmeml', { selects: SELECTS });

    const startsByTrack = findDescendants(findElements(xml, 'sequence')[1], 'track').map((track) =>
      findDescendants(track, 'start').map(({ text }) => text),
    );
    expect(startsByTrack).toEqual([
      ['0', '301'],
      ['0', '301'],
      ['0', '301'],
    ]);
  });
});
