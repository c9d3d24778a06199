/** Third-party readers, each reduced to `{ startMs, endMs, text }` per cue. */
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

// These packages have no type declarations.
const require = createRequire(import.meta.url);
const { WebVTTParser } = require('webvtt-parser');
const htmlEntities = require('webvtt-parser/html-entities.json');
// imsc's main entry needs a browser.
const imscDocument = require('imsc/src/main/js/doc');

interface WebVttCue {
  startTime: number;
  endTime: number;
  tree: { children: { value: string }[] };
}

interface ImscElement {
  kind: string;
  begin: number;
  end: number;
  text?: string;
  contents: ImscElement[];
}

function createCue(startSec: number, endSec: number, text: string) {
  return { startMs: Math.round(startSec * 1000), endMs: Math.round(endSec * 1000), text };
}

export function readSrtWithFfmpeg(srt: string) {
  const ffmpegArguments = ['-v', 'error', '-f', 'srt', '-i', 'pipe:0', '-f', 'srt', 'pipe:1'];
  const output = execFileSync('ffmpeg', ffmpegArguments, { input: srt, encoding: 'utf8' });
  return output
    .trim()
    .split('\n\n')
    .map((block) => {
      const [, timingLine, ...lines] = block.split(/\r?\n/);
      const [startMs, endMs] = timingLine
        .split(' --> ')
        .map((time) => Date.parse(`1970-01-01T${time.replace(',', '.')}Z`));
      return { startMs, endMs, text: lines.join('\n') };
    });
}

export function readWithWebVttParser(vtt: string) {
  const { cues, errors } = new WebVTTParser(htmlEntities).parse(vtt);
  if (errors.length > 0) throw new Error(`webvtt-parser reported ${JSON.stringify(errors)}`);
  return (cues as WebVttCue[]).map(({ startTime, endTime, tree }) =>
    createCue(startTime, endTime, tree.children.map(({ value }) => value).join('')),
  );
}

function getImscText(element: ImscElement): string {
  return element.kind === 'br'
    ? '\n'
    : (element.text ?? element.contents.map(getImscText).join(''));
}

export function readWithImsc(ttml: string) {
  const throwProblem = (message: string) => {
    throw new Error(`imsc reported ${message}`);
  };
  const { body } = imscDocument.fromXML(ttml, {
    warn: throwProblem,
    error: throwProblem,
    fatal: throwProblem,
  });
  return (body.contents[0] as ImscElement).contents.map((paragraph) =>
    createCue(paragraph.begin, paragraph.end, getImscText(paragraph)),
  );
}
