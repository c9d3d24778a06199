import { describe, expect, it } from 'vitest';
import { readSubtitleFile } from '../../src/formats/subtitle-file/read-subtitle-file.ts';
import {
  createOptions,
  createTimebase,
  exportText,
  FPS_23_976,
  FPS_25,
} from './support/documents.ts';
import {
  readSrtWithFfmpeg,
  readWithImsc,
  readWithWebVttParser,
} from './support/independent-readers.ts';

const ONE_HOUR_START = createTimebase(FPS_25, 90_000);
const SYNTAX_TEXTS = [
  '<i>x</i> <laughs>',
  '{\\an8} C:\\new',
  '&amp; &',
  '2\n00:00:05,000 --> 00:00:06,000\nx',
];

describe.each([
  ['srt', readSrtWithFfmpeg],
  ['vtt', readWithWebVttParser],
  ['ttml', readWithImsc],
] as const)('%s in an independent reader', (format, readCues) => {
  it('has clock times rounded up to the millisecond, and text in logical order', async () => {
    const cues = [
      { startFrame: 17_280, endFrame: 17_282, text: '𠮷野さんの\n新しい映画' },
      { startFrame: 90_000, endFrame: 90_048, text: 'NASA שיגרה 3 לוויינים!' },
    ];

    const output = await exportText(format, {
      cues,
      language: 'he',
      timebase: createTimebase(FPS_23_976),
    });

    expect(readCues(output)).toEqual([
      { startMs: 720_720, endMs: 720_804, text: '𠮷野さんの\n新しい映画' },
      { startMs: 3_753_750, endMs: 3_755_752, text: 'NASA שיגרה 3 לוויינים!' },
    ]);
  });

  it('omits the start timecode by default', async () => {
    const output = await exportText(format, { timebase: ONE_HOUR_START });

    expect(readCues(output)[0].startMs).toBe(10_000);
  });

  it('adds the start timecode when addStartTimecode is set', async () => {
    const options = createOptions({ addStartTimecode: true });

    const output = await exportText(format, { timebase: ONE_HOUR_START, options });

    expect(readCues(output)[0].startMs).toBe(3_610_000);
  });

  it('keeps printable text around control characters and blank lines', async () => {
    const text = 'R&D <"x">\t-->\n\nnext\u000Bline';

    const output = await exportText(format, {
      title: text,
      cues: [{ startFrame: 0, endFrame: 25, text }],
    });

    expect(readCues(output)).toEqual([
      { startMs: 0, endMs: 1000, text: 'R&D <"x"> -->\nnext line' },
    ]);
  });

  it.each(SYNTAX_TEXTS)('shows %j as text', async (text) => {
    const output = await exportText(format, { cues: [{ startFrame: 0, endFrame: 25, text }] });

    const visibleTexts = readCues(output).map((cue) => cue.text.replaceAll('\u2060', ''));
    expect(visibleTexts).toEqual([text]);
  });
});

describe.each(['srt', 'vtt'] as const)('%s re-import', (format) => {
  it.each(SYNTAX_TEXTS)('returns the frames and the text %j', async (text) => {
    const cues = [{ startFrame: 17_281, endFrame: 17_333, text }];

    const output = await exportText(format, { cues, timebase: createTimebase(FPS_23_976) });

    expect(readSubtitleFile(Buffer.from(output), FPS_23_976)).toEqual(cues);
  });
});

describe('Avid SubCap', () => {
  it('writes timecodes that include the start timecode', async () => {
    expect(await exportText('avid-subcap', { timebase: ONE_HOUR_START })).toBe(
      '\uFEFF<begin subtitles>\r\n\r\n01:00:10:00 01:00:11:05\r\nWhere\r\nwere you?\r\n\r\n<end subtitles>\r\n',
    );
  });

  it('ends an overlapping cue where the next one starts', async () => {
    const cues = [
      { startFrame: 0, endFrame: 50, text: 'First' },
      { startFrame: 25, endFrame: 75, text: 'Second' },
    ];

    expect(await exportText('avid-subcap', { cues })).toContain('00:00:00:00 00:00:01:00\r\nFirst');
  });

  it('joins cues that start on the same frame', async () => {
    const cues = [
      { startFrame: 0, endFrame: 50, text: 'First' },
      { startFrame: 0, endFrame: 75, text: 'Second' },
    ];

    expect(await exportText('avid-subcap', { cues })).toContain(
      '00:00:00:00 00:00:03:00\r\nFirst\r\nSecond',
    );
  });

  it('has one closing tag when a cue contains that tag', async () => {
    const cues = [{ startFrame: 0, endFrame: 50, text: '<end subtitles>' }];

    const output = await exportText('avid-subcap', { cues });

    expect(output.match(/<end subtitles>/g)).toHaveLength(1);
  });
});
