import { describe, expect, it } from 'vitest';
import { FPS_25, FPS_29_97 } from './support/documents.ts';
import { createFcpxml, createProject, readClips, readRanges } from './support/packages.ts';

describe('FCPXML clips', () => {
  it('keeps what an export needs to relink a browser clip', () => {
    const xml = createFcpxml('<asset-clip ref="camera" name="Take 1"/>');

    expect(readClips(xml)).toEqual([
      {
        sourceClipRef: {
          clipName: 'Take 1',
          fileName: 'camera.mov',
          mediaUrl: 'file:///media/camera.mov',
          assetUid: 'C1',
          assetStart: '0s',
          reelName: null,
          timebase: { frameRate: FPS_25, isDropFrame: false, startTimecodeFrame: 0 },
          ranges: [{ startFrame: 0, endFrame: 2500 }],
        },
        mediaDurationSec: 100,
        selects: [],
        markers: [],
      },
    ]);
  });

  it('groups cuts by clip name and merges those that touch', () => {
    const xml = createFcpxml(
      createProject(`
      <asset-clip ref="camera" name="A" offset="0s" start="10s" duration="2s"/>
      <asset-clip ref="camera" name="B" offset="2s" start="50s" duration="1s"/>
      <asset-clip ref="camera" name="A" offset="3s" start="12s" duration="1s"/>
      <asset-clip ref="camera" name="A" offset="4s" start="1s" duration="1s"/>`),
    );

    expect(readRanges(xml)).toEqual({ A: ['25-50', '250-325'], B: ['1250-1275'] });
  });

  it.each([
    ['file:///media/Cafe%CC%81%20bar.mov', 'Café bar.mov'],
    ['file:///media/100%.mov', '100%.mov'],
  ])('decodes the file name in the version 1.8 URL %s', (url, expectedName) => {
    const xml = createFcpxml(
      '<asset-clip ref="old"/>',
      `<asset id="old" src="${url}" duration="1s" hasAudio="1"/>`,
    );

    expect(readClips(xml)[0].sourceClipRef.fileName).toBe(expectedName);
  });

  it("reads the reel from the clip's metadata", () => {
    const xml = createFcpxml(`<asset-clip ref="camera">
      <metadata><md key="com.apple.proapps.studio.reel" value="A001"/></metadata>
    </asset-clip>`);

    expect(readClips(xml)[0].sourceClipRef.reelName).toBe('A001');
  });

  it('reads a drop-frame start timecode', () => {
    const xml = createFcpxml(
      '<asset-clip ref="news" tcFormat="DF"/>',
      '<asset id="news" src="a.mov" format="ntsc" start="107999892/30000s" duration="9s" hasAudio="1"/>',
    );

    expect(readClips(xml)[0].sourceClipRef.timebase).toEqual({
      frameRate: FPS_29_97,
      isDropFrame: true,
      startTimecodeFrame: 107_892,
    });
  });

  it("counts a sound file's frames from its start, at the project's rate", () => {
    const xml = createFcpxml(
      createProject('<asset-clip ref="recorder" start="3602s" duration="1s"/>', 'film'),
    );

    expect(readRanges(xml)).toEqual({ Recorder: ['48-72'] });
  });

  it.each(['1/960s', '2s'])("counts frames of %s at the project's rate", (frameDuration) => {
    const xml = createFcpxml(
      createProject('<asset-clip ref="shot" name="Shot" duration="2s"/>'),
      `<format id="unusual" frameDuration="${frameDuration}"/>
      <asset id="shot" src="shot.mov" format="unusual" hasAudio="1"/>`,
    );

    expect(readRanges(xml)).toEqual({ Shot: ['0-50'] });
  });

  it('clamps a cut to the media', () => {
    const xml = createFcpxml('<asset-clip ref="camera" start="99s" duration="5s"/>');

    expect(readRanges(xml)).toEqual({ Camera: ['2475-2500'] });
  });

  it('includes the sound of a split edit', () => {
    const xml = createFcpxml(
      '<asset-clip ref="camera" start="10s" duration="2s" audioStart="9s" audioDuration="5s"/>',
    );

    expect(readRanges(xml)).toEqual({ Camera: ['225-350'] });
  });

  it.each([
    ['frame for frame', '', '0-240'],
    ['at its own speed', 'scaleEnabled="0"', '0-250'],
  ])('plays 25 fps media in a 24 fps timeline %s', (_, attribute, expectedRange) => {
    const conformRate = `<conform-rate srcFrameRate="25" ${attribute}/>`;
    const xml = createFcpxml(
      createProject(`<asset-clip ref="camera" duration="10s">${conformRate}</asset-clip>`, 'film'),
    );

    expect(readRanges(xml)).toEqual({ Camera: [expectedRange] });
  });

  it('follows a time map that plays in reverse at double speed', () => {
    const xml = createFcpxml(`<asset-clip ref="camera" start="5s" duration="5s">
      <timeMap><timept time="0s" value="100s"/><timept time="50s" value="0s"/></timeMap>
    </asset-clip>`);

    expect(readRanges(xml)).toEqual({ Camera: ['2000-2250'] });
  });
});

describe('FCPXML nesting', () => {
  it('takes only the part of a compound clip that is used', () => {
    const xml = createFcpxml(
      createProject('<ref-clip ref="compound" start="8s" duration="4s"/>'),
      `<media id="compound"><sequence format="pal"><spine>
        <asset-clip ref="camera" name="A" offset="0s" start="20s" duration="10s"/>
        <asset-clip ref="camera" name="B" offset="10s" start="60s" duration="10s"/>
        <asset-clip ref="camera" name="Unused" offset="20s" duration="10s"/>
      </spine></sequence></media>`,
    );

    expect(readRanges(xml)).toEqual({ A: ['700-750'], B: ['1500-1550'] });
  });

  it('takes only the active angle of a multicam clip', () => {
    const xml = createFcpxml(
      '<mc-clip ref="multi" start="5s" duration="2s"><mc-source angleID="b"/></mc-clip>',
      `<media id="multi"><multicam format="pal">
        <mc-angle angleID="a"><asset-clip ref="camera"/></mc-angle>
        <mc-angle angleID="b"><asset-clip ref="recorder" offset="1s" start="3600s"/></mc-angle>
      </multicam></media>`,
    );

    expect(readRanges(xml)).toEqual({ Recorder: ['100-150'] });
  });

  it('takes the separate sound of a synchronized clip', () => {
    const xml = createFcpxml(`<sync-clip start="10s" duration="2s">
      <asset-clip ref="camera"><asset-clip ref="recorder" lane="-1" offset="4s"/></asset-clip>
    </sync-clip>`);

    expect(readRanges(xml)).toEqual({ Camera: ['250-300'], Recorder: ['150-200'] });
  });

  it.each(['gap', 'title', 'live-drawing'])('does not trim a clip connected to a %s', (name) => {
    const connectedClip = '<asset-clip ref="camera" lane="1" duration="8s"/>';
    const xml = createFcpxml(createProject(`<${name} duration="1s">${connectedClip}</${name}>`));

    expect(readRanges(xml)).toEqual({ Camera: ['0-200'] });
  });

  it('names audio and video components after their clip', () => {
    const xml = createFcpxml(`<clip name="Take 2" duration="2s">
      <video ref="camera" name="v1"><audio ref="camera" lane="-1" name="a1"/></video>
    </clip>`);

    expect(readRanges(xml)).toEqual({ 'Take 2': ['0-50'] });
  });

  it("skips an audition's alternatives", () => {
    const xml = createFcpxml(`<audition>
      <asset-clip ref="camera" duration="1s"/><asset-clip ref="recorder"/>
    </audition>`);

    expect(readRanges(xml)).toEqual({ Camera: ['0-25'] });
  });
});

describe('FCPXML annotations', () => {
  it('makes selects of keywords and favourites, but not of rejected ranges', () => {
    const xml = createFcpxml(`<asset-clip ref="recorder">
      <rating start="3601s" duration="1s" value="favorite"/>
      <rating start="3603s" duration="1s" value="reject"/>
      <keyword start="3690s" duration="60s" value="Ending, Laughter"/>
    </asset-clip>`);

    expect(readClips(xml)[0].selects).toEqual([
      { startFrame: 25, endFrame: 50, label: 'Favourite' },
      { startFrame: 2250, endFrame: 2500, label: 'Ending, Laughter' },
    ]);
  });

  it('lists a marker once when several cuts repeat it', () => {
    const cut =
      '<asset-clip ref="camera" duration="5s"><marker start="2s" value="Door"/></asset-clip>';

    expect(readClips(createFcpxml(cut + cut))[0].markers).toEqual([{ frame: 50, label: 'Door' }]);
  });

  it("moves a synchronized clip's marker onto the file inside it", () => {
    const xml = createFcpxml(`<sync-clip duration="20s">
      <asset-clip ref="recorder" offset="4s"/><marker start="6s" value="Slate"/>
    </sync-clip>`);

    expect(readClips(xml)[0].markers).toEqual([{ frame: 50, label: 'Slate' }]);
  });

  it('truncates a label to 80 characters', () => {
    const xml = createFcpxml(
      `<asset-clip ref="camera"><marker start="0s" value="${'a'.repeat(99)}"/></asset-clip>`,
    );

    expect(readClips(xml)[0].markers[0].label).toHaveLength(80);
  });
});
