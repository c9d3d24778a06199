import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import { Command, Option } from 'commander';
import { DEFAULT_FRAME_RATE, formatFrameRate } from '../../../core/frames.ts';
import type { FrameRate } from '../../../core/model.ts';
import { toFrameRate } from '../formats/frame-rate.ts';

const SUBTITLE_WRITER_LOADERS = {
  srt: async () => (await import('../formats/writers/srt.ts')).writeSrt,
  vtt: async () => (await import('../formats/writers/webvtt.ts')).writeWebVtt,
  ttml: async () => (await import('../formats/writers/ttml.ts')).writeTtml,
  'avid-subcap': async () => (await import('../formats/writers/avid-subcap.ts')).writeAvidSubCap,
};

/** The BCP-47 tag for an undetermined language. */
const UNDETERMINED_LANGUAGE = 'und';

interface ConvertOptions {
  to: keyof typeof SUBTITLE_WRITER_LOADERS;
  frameRate: FrameRate;
}

/** Accepts a decimal such as "23.976" or a fraction such as "24000/1001". */
function parseFrameRate(value: string): FrameRate {
  const [numerator, denominator = 1] = value.split('/').map(Number);
  return toFrameRate(numerator / denominator);
}

async function inspectEditPackage(filePath: string): Promise<void> {
  const { listEditPackageClips } = await import('../formats/edit-package/read-edit-package.ts');
  const clips = listEditPackageClips(await readFile(filePath)).map(({ sourceClipRef }) => ({
    name: sourceClipRef.clipName,
    fileName: sourceClipRef.fileName,
    frameRate: sourceClipRef.timebase.frameRate,
    ranges: sourceClipRef.ranges,
  }));
  console.log(JSON.stringify({ clips }));
}

async function convertSubtitleFile(
  filePath: string,
  { to, frameRate }: ConvertOptions,
): Promise<void> {
  const { readSubtitleFile } = await import('../formats/subtitle-file/read-subtitle-file.ts');
  const writeSubtitles = await SUBTITLE_WRITER_LOADERS[to]();
  const output = writeSubtitles({
    title: parse(filePath).name,
    language: UNDETERMINED_LANGUAGE,
    timebase: { frameRate, isDropFrame: false, startTimecodeFrame: 0 },
    cues: readSubtitleFile(await readFile(filePath), frameRate),
    options: { addStartTimecode: false },
  });
  process.stdout.write(output);
}

export const formatCommands: Command[] = [
  new Command('inspect')
    .description('print the clips with sound in an edit package as JSON')
    .argument('<file>', 'FCPXML, a zipped FCPXML bundle, or xmeml')
    .action(inspectEditPackage),
  new Command('convert')
    .description('print a subtitle file in another format')
    .argument('<file>', 'SRT or WebVTT')
    .addOption(
      new Option('--to <format>', 'output format')
        .choices(Object.keys(SUBTITLE_WRITER_LOADERS))
        .makeOptionMandatory(),
    )
    .addOption(
      new Option('--frame-rate <rate>', 'rate whose frames the times are rounded to')
        .argParser(parseFrameRate)
        .default(DEFAULT_FRAME_RATE, formatFrameRate(DEFAULT_FRAME_RATE)),
    )
    .action(convertSubtitleFile),
];
