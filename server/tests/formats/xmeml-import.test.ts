import { describe, expect, it } from 'vitest';
import { FPS_29_97 } from './support/documents.ts';
import { readClips, readRanges } from './support/packages.ts';

const RATE_25 = '<rate><timebase>25</timebase><ntsc>FALSE</ntsc></rate>';
const RATE_29_97 = '<rate><timebase>30</timebase><ntsc>TRUE</ntsc></rate>';
const RATE_50 = '<rate><timebase>50</timebase><ntsc>FALSE</ntsc></rate>';

function createFile(details = RATE_25, media = '<video/><audio/>') {
  return `<file id="file-1">
    <pathurl>file://localhost/D%3a/media/take%201.mov</pathurl>${details}<media>${media}</media>
  </file>`;
}

function createClipItem(start: number, inFrame: number, outFrame: number, content = createFile()) {
  return `<clipitem>
    <name>Take</name><start>${start}</start><in>${inFrame}</in><out>${outFrame}</out>${content}
  </clipitem>`;
}

function createSequence(id: string, clipItems: string, markers = '') {
  return `<sequence id="${id}">
    ${RATE_25}<media><video><track>${clipItems}</track></video></media>${markers}
  </sequence>`;
}

function createXmeml(clipItems: string, markers = '') {
  return `<xmeml version="4">${createSequence('main', clipItems, markers)}</xmeml>`;
}

describe('xmeml import', () => {
  it('resolves a file that is referenced by id', () => {
    const xml = createXmeml(
      createClipItem(0, 10, 20) + createClipItem(10, 50, 60, '<file id="file-1"/>'),
    );

    expect(readRanges(xml)).toEqual({ Take: ['10-20', '50-60'] });
  });

  it('decodes the file name in a Windows URL', () => {
    const xml = createXmeml(createClipItem(0, 10, 20));

    expect(readClips(xml)[0].sourceClipRef.fileName).toBe('take 1.mov');
  });

  it("converts in and out to the file's rate", () => {
    const xml = createXmeml(createClipItem(0, 10, 20, createFile(RATE_50)));

    expect(readRanges(xml)).toEqual({ Take: ['20-40'] });
  });

  it("counts a sound file's frames at the sequence's rate", () => {
    const xml = createXmeml(createClipItem(0, 10, 20, createFile(RATE_29_97, '<audio/>')));

    expect(readRanges(xml)).toEqual({ Take: ['10-20'] });
  });

  it('reads a drop-frame start timecode that has no frame count', () => {
    const file = createFile(`${RATE_29_97}<timecode><string>01;00;00;00</string></timecode>`);

    const [clip] = readClips(createXmeml(createClipItem(0, 10, 20, file)));

    expect(clip.sourceClipRef.timebase).toEqual({
      frameRate: FPS_29_97,
      isDropFrame: true,
      startTimecodeFrame: 107_892,
    });
  });

  it('takes only the part of a nested sequence that is used', () => {
    const nestedSequence = createSequence('nested', createClipItem(100, 500, 600));

    expect(readRanges(createXmeml(createClipItem(0, 90, 130, nestedSequence)))).toEqual({
      Take: ['500-530'],
    });
  });

  it('starts a clip that follows a transition where the transition starts', () => {
    const transition = '<transitionitem><start>100</start><end>110</end></transitionitem>';
    const nestedSequence = createSequence('nested', transition + createClipItem(-1, 500, 600));

    expect(readRanges(createXmeml(createClipItem(0, 120, 130, nestedSequence)))).toEqual({
      Take: ['520-530'],
    });
  });

  it('follows a speed change', () => {
    const doubleSpeed = `<filter><effect><parameter><parameterid>graphdict</parameterid>
      <keyframe><when>0</when><value>0</value></keyframe>
      <keyframe><when>500</when><value>1000</value></keyframe>
    </parameter></effect></filter>`;

    expect(readRanges(createXmeml(createClipItem(0, 10, 20, createFile() + doubleSpeed)))).toEqual({
      Take: ['20-40'],
    });
  });

  it('takes the whole of a clip in a bin', () => {
    const xml = `<xmeml version="4"><bin><children><clip>
      <duration>300.0</duration>${RATE_25}<in>-1</in><out>-1</out>
      <media><video><track><clipitem><name>Take</name>${createFile()}</clipitem></track></video></media>
    </clip></children></bin></xmeml>`;

    expect(readRanges(xml)).toEqual({ Take: ['0-300'] });
  });

  it('moves a sequence marker onto the clip beneath it', () => {
    const xml = createXmeml(
      createClipItem(100, 500, 600),
      '<marker><name>Laugh</name><in>110</in><out>-1</out></marker>',
    );

    expect(readClips(xml)[0].markers).toEqual([{ frame: 510, label: 'Laugh' }]);
  });

  it.each([
    ['a sequence that contains itself', '<sequence id="main"/>', 'circular reference'],
    [
      'a file that is never defined',
      '<file id="lost"/>',
      '"lost", which this file doesn\'t describe',
    ],
    ['a malformed number', createFile('<duration>long</duration>'), '"long" in <duration>'],
  ])('rejects %s', (_, content, expectedMessage) => {
    const xml = createXmeml(createClipItem(0, 0, 10, content));

    expect(() => readClips(xml)).toThrow(expectedMessage);
  });
});
