import { describe, expect, it } from 'vitest';
import { probeMedia } from '../../src/ffmpeg/probe.ts';
import { createProxy, needsProxy } from '../../src/ffmpeg/proxy.ts';
import { computeWaveform } from '../../src/ffmpeg/waveform.ts';
import { replaceCodecTag } from '../support/media-fixtures.ts';
import {
  createTemporaryPath,
  generateMedia,
  readFirstFrameColor,
  readFrameBrightness,
} from './media-files.ts';

const PICTURE = 'color=s=64x48:d=1';
const TONE = 'sine=r=48000:d=1';
/** 48 frames at 23.976 fps, white from frame 30. */
const BLACK_THEN_WHITE = "color=s=64x48:r=24000/1001,trim=end_frame=48,negate=enable='gte(n,30)'";

async function generateProxy(...mediaArguments: Parameters<typeof generateMedia>) {
  const source = await generateMedia(...mediaArguments);
  const path = createTemporaryPath('proxy');
  await createProxy(source.path, source.media, path);
  return { path, media: await probeMedia(path) };
}

async function countBlackAndWhiteFrames(path: string) {
  const brightness = await readFrameBrightness(path);
  const blackCount = brightness.findIndex((value) => value > 128);
  return [blackCount, brightness.length - blackCount];
}

describe('needsProxy', () => {
  it.each([
    [false, 'h264.mp4', `${PICTURE};${TONE}`, []],
    [false, 'aac.m4a', TONE, []],
    [false, '16-bit.wav', TONE, []],
    [true, 'prores.mov', `${PICTURE};${TONE}`, ['-c:v', 'prores']],
    [true, 'h264-422.mp4', `${PICTURE};${TONE}`, ['-pix_fmt', 'yuv422p']],
    [true, 'interlaced.mp4', `${PICTURE};${TONE}`, ['-flags', '+ildct']],
    [true, 'h264.mkv', `${PICTURE};${TONE}`, []],
    [true, 'two-tracks.mp4', `${PICTURE};${TONE};${TONE}`, []],
    [true, 'six-channels.wav', TONE, ['-ac', '6']],
    [true, 'vorbis.ogg', TONE, []],
    [true, 'pcm.aiff', TONE, []],
  ])('is %s for %s', async (expected, fileName, filterGraph, outputArguments) => {
    const { media } = await generateMedia(fileName, filterGraph, ...outputArguments);

    expect(needsProxy(media)).toBe(expected);
  });
});

describe('createProxy', () => {
  it.each([
    ['prores.mov', `${PICTURE};${TONE}`, ['-c:v', 'prores']],
    ['vorbis.ogg', TONE, []],
    ['ten-channels.wav', 'aevalsrc=0|0|0|0|0|0|0|0|0|0.1:d=1', []],
  ])('makes a playable file from %s', async (fileName, filterGraph, outputArguments) => {
    const proxy = await generateProxy(fileName, filterGraph, ...outputArguments);

    expect(needsProxy(proxy.media)).toBe(false);
  });

  it.each([
    ['prores.mov', 'prores'],
    ['mpeg2.mxf', 'mpeg2video'],
    ['late-start.ts', 'libx264'],
    ['millisecond-timestamps.mkv', 'libx264'],
  ])('keeps every frame of %s at its number', async (fileName, codecName) => {
    const proxy = await generateProxy(
      fileName,
      `${BLACK_THEN_WHITE};sine=r=48000:d=2.002`,
      '-c:v',
      codecName,
    );

    expect(await countBlackAndWhiteFrames(proxy.path)).toEqual([30, 18]);
  });

  it('mixes in a delayed second track at its time', async () => {
    const filterGraph = `color=s=64x48:d=3;anullsrc=d=3;${TONE},asetpts=PTS+2.005/TB`;

    const proxy = await generateProxy('tracks.mkv', filterGraph, '-c:a', 'pcm_s16le');

    const peaks = await computeWaveform(proxy.path, proxy.media);
    expect(peaks.findIndex((peak) => peak > 50)).toBe(200);
  });

  it.each(['arib-std-b67', 'smpte2084'])(
    'keeps red saturated in %s HDR video',
    async (transfer) => {
      const hdrPicture = [
        'color=0x800000:s=64x48:d=0.2,format=gbrp',
        `zscale=tin=bt709:pin=bt709:t=${transfer}:p=bt2020:m=bt2020nc:r=limited:npl=203`,
        'format=yuv422p10le',
      ].join(',');

      const proxy = await generateProxy('hdr.mov', `${hdrPicture};${TONE}`, '-c:v', 'prores');

      const { red, green } = await readFirstFrameColor(proxy.path);
      expect(green / red).toBeLessThan(0.2);
    },
  );

  it('keeps the sound of video that FFmpeg cannot decode', async () => {
    const { path } = await generateMedia('raw.mov', `${PICTURE};${TONE}`, '-c:v', 'prores');
    await replaceCodecTag(path, 'apcn', 'brxq');
    const proxyPath = createTemporaryPath('proxy');

    await createProxy(path, await probeMedia(path), proxyPath);

    expect(await probeMedia(proxyPath)).toMatchObject({
      video: null,
      audioStreams: [{ codecName: 'aac' }],
    });
  });

  it('scales anamorphic video to square pixels', async () => {
    const proxy = await generateProxy('hdv.mkv', `color=s=1440x1080:d=0.2:sar=4/3;${TONE}`);

    expect(proxy.media.video).toMatchObject({ width: 960, height: 540 });
  });
});
