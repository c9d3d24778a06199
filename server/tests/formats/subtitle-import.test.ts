import { describe, expect, it } from 'vitest';
import { readSubtitleFile } from '../../src/formats/subtitle-file/read-subtitle-file.ts';
import { FPS_25 } from './support/documents.ts';

const SRT = `1
00:00:01,000 --> 00:00:02,520
Où étais-tu ?
Hier.

2
00:01:00,000 --> 00:01:02,000
En mer.
`;
const WEBVTT = `WEBVTT\n\n${SRT.replaceAll(',', '.')}`;
const EXPECTED_CUES = [
  { startFrame: 25, endFrame: 63, text: 'Où étais-tu ?\nHier.' },
  { startFrame: 1500, endFrame: 1550, text: 'En mer.' },
];

function readCues(content: string | Buffer) {
  return readSubtitleFile(Buffer.from(content), FPS_25);
}

describe('readSubtitleFile', () => {
  it.each([
    ['clean SRT', SRT],
    ['a byte order mark', `\uFEFF${SRT}`],
    ['UTF-16LE', Buffer.from(`\uFEFF${SRT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${SRT}`, 'utf16le').swap16()],
    ['CRLF line ends', SRT.replaceAll('\n', '\r\n')],
    ['CR line ends', SRT.replaceAll('\n', '\r')],
    ['doubled line ends', SRT.replaceAll('\n', '\r\r\n')],
    ['no blank lines', SRT.replace('\n\n', '\n')],
    ['padded lines', SRT.replaceAll('\n', ' \t\n ')],
    ['missing numbers', SRT.replace(/^\d\n/gm, '')],
    ['wrong numbers', SRT.replace(/^\d$/gm, '7')],
    ['a full stop for the comma', SRT.replaceAll(',', '.')],
    ['unpadded times', SRT.replace('00:00:02,520', '0:0:2,52')],
    ['an autocorrected arrow', SRT.replaceAll('-->', '–>')],
    ['display coordinates', SRT.replace('520', '520  X1:40 X2:600 Y1:20 Y2:50')],
    ['tags', SRT.replace('En mer.', '{\\an8}<font color="red"><I>En</I> mer.</font>')],
    ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
    ['clean WebVTT', WEBVTT],
    ['WebVTT without hours', WEBVTT.replace(/00:(\d\d:)/g, '$1')],
    ['WebVTT cue names', WEBVTT.replace(/^\d$/gm, 'scene one')],
    ['WebVTT cue settings', WEBVTT.replace('520', '520 align:left line:10%')],
    ['WebVTT comments', WEBVTT.replaceAll('\n\n', '\n\nNOTE check\nthis\n\n')],
    ['WebVTT tags', WEBVTT.replace('En mer.', '<v Ben>En <00:01:01.000><c.loud>mer.</c>')],
    ['WebVTT character references', WEBVTT.replace('Où é', 'O&ugrave; &#233;')],
  ])('reads %s', (_, content) => {
    expect(readCues(content)).toEqual(EXPECTED_CUES);
  });

  it.each([
    '1984',
    'a < b and c > d',
    '<laughs>',
    'left --> right',
    '10:30 -> 11:45',
    '1:23.456',
    'R&amp;D',
  ])('keeps the SRT text %j', (text) => {
    expect(readCues(SRT.replace('Où étais-tu ?\nHier.', text))[0].text).toBe(text);
  });

  it('keeps a numeric last line in a file without cue numbers', () => {
    const content = SRT.replace(/^\d\n/gm, '').replace('Hier.', '1984');

    expect(readCues(content)[0].text).toBe('Où étais-tu ?\n1984');
  });

  it('keeps a cue that has no text', () => {
    const cues = readCues(SRT.replace('Où étais-tu ?\nHier.\n', ''));

    expect(cues.map(({ text }) => text)).toEqual(['', 'En mer.']);
  });

  it('gives a cue shorter than a frame one frame', () => {
    expect(readCues('00:00:01,001 --> 00:00:01,009\nOh')).toEqual([
      { startFrame: 25, endFrame: 26, text: 'Oh' },
    ]);
  });

  it.each([
    ['an empty file', '\n', 'is empty'],
    ['prose', 'Dear Ana,\nhello.', 'no SRT or WebVTT subtitles'],
    ['Windows-1252', Buffer.from(SRT, 'latin1'), "Line 3 isn't valid Unicode"],
    ['a letter in a time', SRT.replace('00:01:00', '00:O1:00'), 'Line 7 has times'],
    ['61 seconds', SRT.replace('00:01:02', '00:01:61'), 'Line 7 has times'],
    ['a missing arrow', SRT.replace(' --> 00:01', ' 00:01'), 'Line 7 has times'],
    ['a file cut off in a time', SRT.slice(0, SRT.indexOf(':02,000')), 'Line 7 has times'],
    [
      'a missing timing line',
      SRT.replace(/00:01:00.*\n/, ''),
      'Line 6 starts a subtitle that has no times',
    ],
    [
      'reversed times',
      SRT.replace('00:01:02', '00:00:59'),
      'Line 7 has a subtitle that ends before',
    ],
    ['a number on the timing line', SRT.replace('2\n00:01', '2 00:01'), 'Line 6 has times'],
    ['a file over 10 MB', Buffer.alloc(10_000_001), 'larger than 10 MB'],
  ])('rejects %s and names the cause', (_, content, expectedMessage) => {
    expect(() => readCues(content)).toThrow(expectedMessage);
  });
});
