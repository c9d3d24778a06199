import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { convertSecondsToFrame, countFrames, mergeRanges } from '../../../core/frames.ts';
import type { FrameRange } from '../../../core/model.ts';
import { listEditPackageClips } from '../../src/formats/edit-package/read-edit-package.ts';
import { toFrameRate } from '../../src/formats/frame-rate.ts';
import { readSubtitleFile } from '../../src/formats/subtitle-file/read-subtitle-file.ts';
import { getReferencePath, hasReferenceData } from '../support/optional-resources.ts';
import { FPS_25 } from './support/documents.ts';

/** An entry of expected.json, which is model-labelled. Numbers are fractions such as "25/1". */
interface LabeledMedia {
  url: string;
  hasAudio: boolean;
  frameRate: string | null;
  usedRanges: { start: string; end: string }[];
}

function readSample(samplePath: string) {
  return readFileSync(getReferencePath('interchange', samplePath));
}

function parseFraction(fraction: string) {
  const [numerator, denominator] = fraction.split('/').map(Number);
  return numerator / denominator;
}

/** Sound files are labelled without a rate; in every sample they take that of the video. */
function getExpectedRangesByUrl(mediaFiles: LabeledMedia[]) {
  const videoRate = mediaFiles.find((media) => media.frameRate)?.frameRate;
  const usedSoundFiles = mediaFiles.filter(
    (media) => media.hasAudio && media.usedRanges.length > 0,
  );
  return new Map(
    usedSoundFiles.map((media) => {
      const frameRate = toFrameRate(parseFraction(media.frameRate ?? videoRate!));
      const ranges = media.usedRanges.map(({ start, end }) => ({
        startFrame: convertSecondsToFrame(parseFraction(start), frameRate),
        endFrame: countFrames(parseFraction(end), frameRate),
      }));
      return [media.url, ranges];
    }),
  );
}

function readRangesByUrl(samplePath: string) {
  const rangesByUrl = new Map<string, FrameRange[]>();
  for (const { sourceClipRef } of listEditPackageClips(readSample(samplePath))) {
    const { mediaUrl, ranges } = sourceClipRef;
    rangesByUrl.set(mediaUrl, mergeRanges([...(rangesByUrl.get(mediaUrl) ?? []), ...ranges]));
  }
  return rangesByUrl;
}

const labeledPackages: Record<string, { media: LabeledMedia[] }> = hasReferenceData()
  ? JSON.parse(readSample('expected.json').toString()).files
  : {};

describe.runIf(hasReferenceData())('files from other tools', () => {
  it.each(Object.keys(labeledPackages))('finds the sound files and ranges of %s', (samplePath) => {
    const expectedRanges = getExpectedRangesByUrl(labeledPackages[samplePath].media);

    expect(readRangesByUrl(samplePath)).toEqual(expectedRanges);
  });

  it.each([
    ['srt/styled.srt', 10],
    ['srt/carriage-return.srt', 3],
    ['srt/utf16-persian.srt', 1],
    ['vtt/entities.vtt', 25],
    ['vtt/newlines.vtt', 4],
    ['vtt/regions-comments.vtt', 6],
  ])('reads %s as %i cues', (samplePath, expectedCount) => {
    expect(readSubtitleFile(readSample(samplePath), FPS_25)).toHaveLength(expectedCount);
  });
});
