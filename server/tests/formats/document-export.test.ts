import { strFromU8, unzipSync } from 'fflate';
import mammoth from 'mammoth';
import { describe, expect, it } from 'vitest';
import type { ExportDocument } from '../../src/formats/export-document.ts';
import { describeBurnedInFile, writeExportFile } from '../../src/formats/export-file.ts';
import { createDocument, createOptions, createSegment, exportText } from './support/documents.ts';

const NOTES = [{ startFrame: 260, endFrame: 270, body: 'Cut this', authorName: 'Cleo' }];
const OPTIONS_WITH_NOTES = createOptions({ includeNotes: true });

async function exportDocxParagraphs(overrides: Partial<ExportDocument>) {
  const { content } = await writeExportFile('docx', createDocument(overrides));
  const { value } = await mammoth.extractRawText({ buffer: content });
  return value.trim().split('\n\n');
}

describe('Word document', () => {
  it('has the title, speakers and timecodes, and no notes by default', async () => {
    expect(await exportDocxParagraphs({ notes: NOTES })).toEqual([
      'Interview',
      'English  ·  Length 01:00:00  ·  25 fps  ·  interview.mov',
      'Ana  00:00:10:00',
      'Where were you?',
      'Ben  00:00:12:00',
      'At sea.',
    ]);
  });

  it('puts a note after its paragraph when includeNotes is set', async () => {
    const paragraphs = await exportDocxParagraphs({ notes: NOTES, options: OPTIONS_WITH_NOTES });

    expect(paragraphs[4]).toMatch(/^Note by Cleo {2}00:00:10:10\s*Cut this$/);
  });

  it('keeps the printable text of a title with markup and control characters', async () => {
    const [title] = await exportDocxParagraphs({ title: 'R&D <"x">\t-->\nnext\u000Bline' });

    expect(title).toBe('R&D <"x"> --> next line');
  });

  it('marks a Hebrew paragraph and its Hebrew run, but not its Latin run, right-to-left', async () => {
    const document = createDocument({
      language: 'he',
      segments: [createSegment('Ana', 0, 'NASA שיגרה')],
    });

    const { content } = await writeExportFile('docx', document);

    expect(strFromU8(unzipSync(content)['word/document.xml'])).toMatch(
      /"Speech"\/><w:bidi\/>.*<w:rtl w:val="false"\/>.*NASA.*<w:rtl\/>.*שיגרה/,
    );
  });
});

describe('plain text', () => {
  it('has the title, speakers and timecodes, and no notes by default', async () => {
    expect(await exportText('txt', { notes: NOTES })).toBe(
      'Interview\n\n[00:00:10:00] Ana\nWhere were you?\n\n[00:00:12:00] Ben\nAt sea.\n',
    );
  });

  it('indents a note under its paragraph when includeNotes is set', async () => {
    expect(await exportText('txt', { notes: NOTES, options: OPTIONS_WITH_NOTES })).toContain(
      'Where were you?\n\n    [00:00:10:10] Note by Cleo\n    Cut this\n',
    );
  });

  it('joins Japanese words without spaces', async () => {
    const segments = [createSegment('Ana', 0, '新しい 映画')];

    expect(await exportText('txt', { language: 'ja', segments })).toContain('新しい映画');
  });
});

describe('export file name', () => {
  it.each([
    ['Entrevista à Zoë', 'Entrevista à Zoë.en.srt'],
    ['../../R&D: <"x">\r\n50%?', 'R&D x 50.en.srt'],
    ['gpj\u202E.', 'gpj.en.srt'],
    ['CON', 'CON_.en.srt'],
    ['???', 'Transcript.en.srt'],
    ['𠮷'.repeat(60), `${'𠮷'.repeat(45)}.en.srt`],
  ])('is safe for the title %j', async (title, expectedName) => {
    const { fileName } = await writeExportFile('srt', createDocument({ title }));

    expect(fileName).toBe(expectedName);
  });

  it('states the frame rate of an EDL', async () => {
    const { fileName } = await writeExportFile('resolve-markers', createDocument());

    expect(fileName).toBe('Interview Resolve markers 25fps.en.edl');
  });

  it('marks a burned-in video as subtitled', () => {
    expect(describeBurnedInFile(createDocument()).fileName).toBe('Interview subtitled.en.mp4');
  });
});
