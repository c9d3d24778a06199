import { appendFile, readFile, stat, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { InvalidInputError } from '../../../core/errors.ts';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { determineFrameRate } from '../../src/ffmpeg/probe-frame-rate.ts';
import type { StreamHeader } from '../../src/ffmpeg/probe-headers.ts';
import { getMediaTimebase, probeMedia } from '../../src/ffmpeg/probe.ts';
import {
  generateNoise,
  generatePicture,
  replaceCodecTag,
  useMediaFixtures,
} from '../support/media-fixtures.ts';

const { directory, createMedia } = useMediaFixtures();

function createVideo(fileName: string, frameRate: string, options: string[] = []) {
  return createMedia(fileName, generatePicture(4, frameRate), generateNoise(4), options);
}

describe('probeMedia', () => {
  it('describes a video', async () => {
    const mediaPath = await createVideo('plain.mov', '25', ['-c:v', 'mpeg4', '-c:a', 'pcm_s16le']);

    expect(await probeMedia(mediaPath)).toMatchObject({
      durationSec: 4,
      video: { codecName: 'mpeg4', pixelFormat: 'yuv420p', width: 64, height: 48 },
      audioStreams: [{ index: 1, codecName: 'pcm_s16le', channelCount: 1, sampleRate: 48_000 }],
    });
  });

  it.each(['mp4', 'mkv', 'ts', 'avi', 'mxf'])('reads 23.976 fps from %s', async (extension) => {
    const { video } = await probeMedia(await createVideo(`film.${extension}`, '24000/1001'));

    expect(video?.frameRate).toEqual({ numerator: 24_000, denominator: 1001 });
  });

  it('gives variable-rate video the standard rate of most of its frames', async () => {
    const options = ['-vf', "select='lt(t,2)+not(mod(n,2))'", '-fps_mode', 'passthrough'];

    const { video } = await probeMedia(await createVideo('variable.mp4', '30', options));

    expect(video?.frameRate).toEqual({ numerator: 30, denominator: 1 });
  });

  it.each([
    ['1', { numerator: 24_000, denominator: 1001 }],
    ['480', { numerator: 240, denominator: 1 }],
  ])('gives video at %s fps the nearest standard rate', async (frameRate, expectedRate) => {
    const { video } = await probeMedia(await createVideo(`${frameRate}-fps.mp4`, frameRate));

    expect(video?.frameRate).toEqual(expectedRate);
  });

  it('reports the displayed size of anamorphic video', async () => {
    const { video } = await probeMedia(await createVideo('wide.mp4', '25', ['-vf', 'setsar=3/2']));

    expect(video).toMatchObject({ width: 96, height: 48 });
  });

  it('omits an audio track that FFmpeg identifies but cannot decode', async () => {
    const options = ['-map', '0', '-map', '0', '-c:a:1', 'pcm_s16le'];
    const mediaPath = await createMedia('spatial.mov', generateNoise(1), options);
    await replaceCodecTag(mediaPath, 'sowt', 'mhm1');

    const { audioStreams } = await probeMedia(mediaPath);

    expect(audioStreams).toMatchObject([{ codecName: 'aac' }]);
  });

  it('accepts a trimmed copy whose timecode track keeps the full length', async () => {
    const sourcePath = await createVideo('full.mov', '25', ['-timecode', '01:00:00:00']);
    const options = ['-map', '0', '-t', '1', '-c', 'copy'];

    const media = await probeMedia(await createMedia('trimmed.mov', ['-i', sourcePath], options));

    expect(media.durationSec).toBeCloseTo(1, 0);
  });

  it.each(['joined.ts', 'joined.opus'])(
    'rejects %s, whose timestamps restart',
    async (fileName) => {
      const mediaPath = await createMedia(fileName, generateNoise(5));
      await appendFile(mediaPath, await readFile(mediaPath));

      await expect(probeMedia(mediaPath)).rejects.toThrow('several recordings joined together');
    },
  );

  it('treats an MP3 with cover art as audio at the fallback rate', async () => {
    const options = ['-map', '0', '-map', '1', '-disposition:v', 'attached_pic'];
    const mediaPath = await createMedia(
      'cover.mp3',
      generateNoise(2),
      generatePicture(1, '1'),
      options,
    );

    const media = await probeMedia(mediaPath);

    expect(media.video).toBeNull();
    expect(getMediaTimebase(media, DEFAULT_FRAME_RATE).frameRate).toEqual({
      numerator: 25,
      denominator: 1,
    });
  });

  it.each([
    ['headerless.mp3', ['-af', "volume='gt(t,15)':eval=frame", '-q:a', '0', '-write_xing', '0']],
    ['streamed.webm', ['-live', '1']],
    ['late-start.ts', ['-output_ts_offset', '1000']],
  ])('measures the duration of %s', async (fileName, options) => {
    const media = await probeMedia(await createMedia(fileName, generateNoise(20), options));

    expect(media.durationSec).toBeCloseTo(20, 0);
  });

  it('rejects a video without audio', async () => {
    const mediaPath = await createMedia('mute.mp4', generatePicture(1));

    await expect(probeMedia(mediaPath)).rejects.toThrow('This file has no audio track');
  });

  it.each([
    ['index-first.mp4', ['-movflags', 'faststart']],
    ['index-last.mp4', []],
    ['timecode.mov', ['-movflags', 'faststart', '-timecode', '01:00:00:00']],
    ['cut.mkv', []],
  ])('rejects the first half of %s as incomplete', async (fileName, options) => {
    const mediaPath = await createVideo(fileName, '25', options);
    await truncate(mediaPath, Math.floor((await stat(mediaPath)).size / 2));

    await expect(probeMedia(mediaPath)).rejects.toThrow('incomplete');
  });

  it.each([
    ['an empty file', ''],
    ['a concat playlist', 'ffconcat version 1.0\nfile other.ts\n'],
    ['an HLS playlist', '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nother.ts\n#EXT-X-ENDLIST\n'],
  ])('rejects %s', async (_description, content) => {
    await createMedia('other.ts', generateNoise(1));
    await writeFile(join(directory, 'upload.mp4'), content);

    await expect(probeMedia(join(directory, 'upload.mp4'))).rejects.toThrow(InvalidInputError);
  });

  it('reports a missing file as a system error', async () => {
    await expect(probeMedia(join(directory, 'missing.mp4'))).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });
});

it('counts frames, not fields, in video whose fields are coded alone', () => {
  const stream = { r_frame_rate: '50/1', avg_frame_rate: '25/1', field_order: 'tt' };

  const frameRate = determineFrameRate(stream as StreamHeader, [0, 0.02, 0.04, 0.06]);

  expect(frameRate).toEqual({ numerator: 25, denominator: 1 });
});

describe('getMediaTimebase', () => {
  it.each([
    ['start.mov', '25', '01:00:00:00', 90_000, false],
    ['start.mxf', '25', '10:00:00:05', 900_005, false],
    ['drop-frame.mov', '30000/1001', '01:00:00;00', 107_892, true],
    ['non-drop.mov', '30000/1001', '01:00:00:00', 108_000, false],
  ])(
    'reads the timecode of %s',
    async (fileName, frameRate, timecode, startTimecodeFrame, isDropFrame) => {
      const media = await probeMedia(
        await createVideo(fileName, frameRate, ['-timecode', timecode]),
      );

      expect(getMediaTimebase(media, DEFAULT_FRAME_RATE)).toMatchObject({
        startTimecodeFrame,
        isDropFrame,
      });
    },
  );

  it.each([1, 25])(
    'reads a Broadcast Wave time reference of %i h as 01:00:00:00',
    async (hours) => {
      const options = ['-write_bext', '1', '-metadata', `time_reference=${hours * 3600 * 48_000}`];
      const media = await probeMedia(await createMedia('field.wav', generateNoise(1), options));

      expect(getMediaTimebase(media, DEFAULT_FRAME_RATE).startTimecodeFrame).toBe(90_000);
    },
  );
});
