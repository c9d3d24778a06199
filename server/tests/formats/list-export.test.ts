import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { writeExportFile } from '../../src/formats/export-file.ts';
import {
  createDocument,
  createOptions,
  createTimebase,
  exportText,
  FPS_25,
  FPS_29_97,
  IMPORTED_CLIP,
} from './support/documents.ts';

describe('CMX3600 EDL', () => {
  it("lays the selects end to end in the user's order", async () => {
    const selects = [
      { startFrame: 36_000, endFrame: 36_300, label: 'Answer\nin full' },
      { startFrame: 30, endFrame: 45, label: '' },
    ];

    const output = await exportText('edl', { selects, timebase: createTimebase(FPS_29_97) });

    expect(output.split('\r\n')).toEqual([
      'TITLE: Interview',
      'FCM: NON-DROP FRAME',
      '',
      '001  AX       AA/V  C        00:20:00:00 00:20:10:00 01:00:00:00 01:00:10:00',
      '* FROM CLIP NAME: interview.mov',
      '* COMMENT: Answer in full',
      '',
      '002  AX       AA/V  C        00:00:01:00 00:00:01:15 01:00:10:00 01:00:10:15',
      '* FROM CLIP NAME: interview.mov',
      '',
    ]);
  });

  it('uses the paragraphs when there are no selects', async () => {
    expect(await exportText('edl')).toContain('00:00:12:00 00:00:12:20 01:00:01:05 01:00:02:00');
  });

  it('declares and writes drop-frame timecode', async () => {
    const selects = [{ startFrame: 1799, endFrame: 1800, label: '' }];

    const output = await exportText('edl', {
      selects,
      timebase: createTimebase(FPS_29_97, 0, true),
    });

    expect(output).toMatch(
      /FCM: DROP FRAME\s+001 .* 00:00:59;29 00:01:00;02 01:00:00;00 01:00:00;01/,
    );
  });

  it("declares an imported clip's drop-frame format after the owner changed the project's", async () => {
    const output = await exportText('edl', {
      timebase: createTimebase(FPS_29_97),
      sourceClipRef: { ...IMPORTED_CLIP, timebase: createTimebase(FPS_29_97, 0, true) },
    });

    expect(output).toContain('FCM: DROP FRAME');
  });

  it("uses an imported clip's reel and timecode", async () => {
    const output = await exportText('edl', {
      sourceClipRef: { ...IMPORTED_CLIP, reelName: 'A001' },
    });

    expect(output).toContain('001  A001     AA/V  C        10:00:10:00');
  });

  it('has a long file name, and no path, as the only comment on its source', async () => {
    const sourceClipRef = {
      ...IMPORTED_CLIP,
      fileName: 'Harbour master interview, second day.mov',
    };
    const selects = [{ startFrame: 0, endFrame: 25, label: '' }];

    const output = await exportText('edl', { sourceClipRef, selects });

    expect(output.match(/^\*.*/gm)).toEqual([
      '* FROM CLIP NAME: Harbour master interview, second day.mov',
    ]);
  });

  it('continues in a second file of a ZIP after 999 events', async () => {
    const selects = Array.from({ length: 1000 }, () => ({
      startFrame: 0,
      endFrame: 25,
      label: '',
    }));

    const { content } = await writeExportFile('edl', createDocument({ selects }));

    expect(strFromU8(unzipSync(content)['Interview part 2 25fps.en.edl'])).toContain(
      '001  AX       AA/V  C        00:00:00:00 00:00:01:00 01:16:39:00 01:16:40:00',
    );
  });
});

describe('marker lists', () => {
  const annotations = {
    timebase: createTimebase(FPS_25, 90_000),
    bookmarks: [{ frame: 250, label: 'Question', authorName: 'Cleo' }],
    notes: [{ startFrame: 300, endFrame: 348, body: '2 takes |D:9\tuse\nlast', authorName: 'Dev' }],
  };

  it('writes a one-frame Resolve event for each bookmark and note', async () => {
    const output = await exportText('resolve-markers', annotations);

    expect(output.split('\r\n').slice(3)).toEqual([
      '001  001      V     C        01:00:10:00 01:00:10:01 01:00:10:00 01:00:10:01',
      ' |C:ResolveColorBlue |M:Question |D:1',
      '',
      '002  001      V     C        01:00:12:00 01:00:12:01 01:00:12:00 01:00:12:01',
      '- 2 takes ¦D:9 use last |C:ResolveColorYellow |M:Note by Dev |D:48',
      '',
    ]);
  });

  it('writes six Avid fields for each bookmark and note', async () => {
    const output = await exportText('avid-markers', annotations);

    expect(output.split('\n')).toEqual([
      'Cleo\t01:00:10:00\tV1\tblue\tQuestion\t1',
      'Dev\t01:00:12:00\tV1\tyellow\tNote by Dev: 2 takes |D:9 use last\t48',
      '',
    ]);
  });

  it('adds paragraphs when includeParagraphMarkers is set', async () => {
    const output = await exportText('avid-markers', {
      options: createOptions({ includeParagraphMarkers: true }),
    });

    expect(output).toContain('Ben\t00:00:12:00\tV1\tgreen\tBen: At sea.\t20');
  });

  it('merges markers that start on the same frame', async () => {
    const bookmarks = [
      { frame: 0, label: 'Start', authorName: 'Cleo' },
      { frame: 0, label: 'Slate', authorName: 'Cleo' },
    ];

    expect(await exportText('avid-markers', { bookmarks })).toBe(
      'Cleo\t00:00:00:00\tV1\tblue\tStart / Slate\t1\n',
    );
  });
});
