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

const FILE_OF_1000_FRAMES = createFile(`${RATE_25}<duration>1000</duration>`);
const SUBCLIP_OF_600_TO_900 =
  '<subclipinfo><startoffset>600</startoffset><endoffset>100</endoffset></subclipinfo>';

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

  it("counts a 960 fps file's frames at the sequence's rate", () => {
    const file = createFile('<rate><timebase>960</timebase></rate>');

    expect(readRanges(createXmeml(createClipItem(0, 10, 20, file)))).toEqual({ Take: ['10-20'] });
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

  it('takes only the active angle of a multiclip', () => {
    const createAngle = (name: string, flag: string) =>
      `<angle>${flag}<clip><name>${name}</name>${createFile()}</clip></angle>`;
    const multiclip = `<multiclip id="interview">
      ${createAngle('Wide', '')}${createAngle('Close', '<activeaudioangle>TRUE</activeaudioangle>')}
    </multiclip>`;

    expect(readRanges(createXmeml(createClipItem(0, 10, 20, multiclip)))).toEqual({
      Close: ['10-20'],
    });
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

describe('an xmeml subclip', () => {
  it('counts in and out from its start offset', () => {
    const clipItem = createClipItem(0, 10, 20, createFile() + SUBCLIP_OF_600_TO_900);

    expect(readRanges(createXmeml(clipItem))).toEqual({ Take: ['610-620'] });
  });

  it('counts a marker from its start offset', () => {
    const marker = '<marker><name>Laugh</name><in>15</in></marker>';
    const clipItem = createClipItem(0, 10, 20, createFile() + SUBCLIP_OF_600_TO_900 + marker);

    expect(readClips(createXmeml(clipItem))[0].markers).toEqual([{ frame: 615, label: 'Laugh' }]);
  });
});

describe('a clip in an xmeml bin', () => {
  const MARKS = '<in>200</in><out>250</out>';

  it.each([
    ['no marks', '<in>-1</in><out>-1</out>', '', '0-300'],
    ['marks', MARKS, '', '200-250'],
    ['marks that its item repeats', MARKS, MARKS, '200-250'],
    ['subclip offsets', SUBCLIP_OF_600_TO_900, '', '600-900'],
    ['offsets that its item repeats', SUBCLIP_OF_600_TO_900, SUBCLIP_OF_600_TO_900, '600-900'],
  ])('is read with %s', (_, clipDetails, itemDetails, expectedRange) => {
    const clipItem = `<clipitem><name>Take</name>${itemDetails}${createFile()}</clipitem>`;
    const xml = `<xmeml version="4"><bin><children><clip>
      <duration>300.0</duration>${RATE_25}${clipDetails}
      <media><video><track>${clipItem}</track></video></media>
    </clip></children></bin></xmeml>`;

    expect(readRanges(xml)).toEqual({ Take: [expectedRange] });
  });
});

describe('a retimed xmeml clip', () => {
  function createParameter(id: string, value: string | number, details = '') {
    return `<parameter><parameterid>${id}</parameterid><value>${value}</value>${details}</parameter>`;
  }

  function createSpeedGraph(keyframes: [when: number, value: number][]) {
    const elements = keyframes.map(
      ([when, value]) => `<keyframe><when>${when}</when><value>${value}</value></keyframe>`,
    );
    const graph = createParameter('graphdict', 0, `<valuemax>1000</valuemax>${elements.join('')}`);
    return createParameter('variablespeed', 1) + createParameter('speed', 100) + graph;
  }

  /** Returns the file's frames that the clip's frames 10 to 20 play. */
  function readRetimedRanges(parameters: string, subclipInfo = '') {
    const filter = `<filter><effect><effectid>timeremap</effectid>${parameters}</effect></filter>`;
    const clipItem = createClipItem(0, 10, 20, FILE_OF_1000_FRAMES + subclipInfo + filter);
    return readRanges(createXmeml(clipItem)).Take;
  }

  const REVERSE = createParameter('speed', 100) + createParameter('reverse', 'TRUE');

  it('follows a constant speed that has no graph', () => {
    expect(readRetimedRanges(createParameter('speed', 200))).toEqual(['20-40']);
  });

  it("counts back from the file's end in reverse", () => {
    expect(readRetimedRanges(REVERSE)).toEqual(['980-990']);
  });

  it("counts back from a subclip's end in reverse", () => {
    expect(readRetimedRanges(REVERSE, SUBCLIP_OF_600_TO_900)).toEqual(['880-890']);
  });

  it('follows the graph of a variable speed', () => {
    const graph = createSpeedGraph([
      [0, 0],
      [10, 10],
      [340, 1000],
    ]);

    expect(readRetimedRanges(graph)).toEqual(['10-40']);
  });

  it("ignores a keyframe outside the graph's bounds", () => {
    const graph = createSpeedGraph([
      [0, 0],
      [20, -2_000_000_000],
      [500, 1000],
    ]);

    expect(readRetimedRanges(graph)).toEqual(['20-40']);
  });
});
