import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { Translation } from '../../../core/model.ts';
import { readEditPackage } from '../../src/formats/edit-package/read-edit-package.ts';
import { acquireProjectLock } from '../../src/projects/queries.ts';
import { writeRows } from '../../src/sync/write-rows.ts';
import { createSegment } from '../formats/support/documents.ts';
import { createRow } from '../support/row-edits.ts';
import { createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';
import { createInvalidCue, exportFile, requestExport } from './support.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const ONE_HOUR_FRAMES = 90_000;

let owner: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await createUser(server);
  projectId = await server.createReadyProject(owner.id, { mediaPath: await getTestMediaPath() });
});

function insertSpanishTranslation(status: Translation['status']) {
  const translation = {
    id: 'es',
    language: 'es',
    status,
    progress: 1,
    failureReason: null,
    isRefreshing: false,
    untranslatedFingerprints: [],
  };
  const sentences = [
    createSegment('Speaker 1', 25, 'Escucha la máquina.'),
    createSegment('Speaker 1', 81, 'Lleva años funcionando.'),
    createSegment('Speaker 2', 175, '¿Nunca se detiene?'),
  ].map((sentence, index) => ({
    ...sentence,
    id: `es-${index}`,
    language: 'es',
    sourceText: '',
    isOutdated: false,
  }));
  return server.dependencies.database.runTransaction(async (transaction) => {
    await acquireProjectLock(transaction, projectId);
    await writeRows(transaction, projectId, 'segments', { savedRows: sentences, deletedIds: [] });
    await writeRows(transaction, projectId, 'translations', {
      savedRows: [translation],
      deletedIds: [],
    });
  });
}

describe('annotations', () => {
  const NOTE = { startFrame: 30, endFrame: 40, body: 'Check this with legal' };

  it('omits notes from a document by default', async () => {
    await createRow(owner, projectId, 'notes', NOTE);

    const text = await exportFile(owner, projectId, { format: 'txt' });

    expect(text).not.toContain('legal');
  });

  it('prints notes in a document with includeNotes', async () => {
    await createRow(owner, projectId, 'notes', NOTE);

    const text = await exportFile(owner, projectId, {
      format: 'txt',
      options: { includeNotes: true },
    });

    expect(text).toContain('    [00:00:01:05] Note by Maya\n    Check this with legal');
  });

  it('writes bookmarks to a marker list', async () => {
    await createRow(owner, projectId, 'bookmarks', { frame: 50, label: 'Good take' });

    const text = await exportFile(owner, projectId, { format: 'avid-markers' });

    expect(text).toBe('Maya\t00:00:02:00\tTC1\tblue\tGood take\t1\n');
  });

  it("writes selects to an edit list in the user's order", async () => {
    const earlySelect = { startFrame: 25, endFrame: 50, label: '', position: 2 };
    const lateSelect = { startFrame: 200, endFrame: 250, label: '', position: 1 };
    await createRow(owner, projectId, 'ranges', earlySelect);
    await createRow(owner, projectId, 'ranges', lateSelect);

    const text = await exportFile(owner, projectId, { format: 'edl' });

    expect(text.match(/00:00:\d\d:00 00:00:\d\d:00/g)).toEqual([
      '00:00:08:00 00:00:10:00',
      '00:00:01:00 00:00:02:00',
    ]);
  });
});

describe('a start timecode that the owner has set', () => {
  beforeEach(async () => {
    const update = { startTimecodeFrame: ONE_HOUR_FRAMES };
    await owner.api.patch(`/projects/${projectId}`).send(update).expect(200);
  });

  it('labels the paragraphs of a document', async () => {
    const text = await exportFile(owner, projectId, { format: 'txt' });

    expect(text).toContain('[01:00:01:00] Speaker 1');
  });

  it('is not added to SRT times by default', async () => {
    const text = await exportFile(owner, projectId, { format: 'srt' });

    expect(text).toContain('00:00:01,000 --> ');
  });

  it("does not replace the media file's own timecode, by which editors relink", async () => {
    const xml = await exportFile(owner, projectId, { format: 'xmeml' });

    const [clip] = readEditPackage(Buffer.from(xml)).clips;
    expect(clip.sourceClipRef.timebase.startTimecodeFrame).toBe(0);
  });
});

describe('translations', () => {
  it("groups translated sentences into the source's paragraphs", async () => {
    await insertSpanishTranslation('ready');

    const text = await exportFile(owner, projectId, { format: 'txt', language: 'es' });

    expect(text.trim().split('\n\n')).toEqual([
      'Harbour interview',
      '[00:00:01:00] Speaker 1\nEscucha la máquina. Lleva años funcionando.',
      '[00:00:07:00] Speaker 2\n¿Nunca se detiene?',
    ]);
  });

  it('returns 422 for an unfinished translation', async () => {
    await insertSpanishTranslation('translating');

    const { body } = await requestExport(owner, projectId, { language: 'es' }).expect(422);

    expect(body.error.code).toBe('language_not_in_project');
  });
});

describe('cue errors', () => {
  beforeEach(async () => {
    await createInvalidCue(owner, projectId);
  });

  it.each(['srt', 'vtt', 'ttml', 'fcpxml', 'avid-subcap'] as const)('block %s', async (format) => {
    const { body } = await requestExport(owner, projectId, { format }).expect(409);

    expect(body.error).toMatchObject({ code: 'cue_errors', details: { count: 1 } });
  });

  it('do not block a format without cues', async () => {
    const response = await requestExport(owner, projectId, { format: 'docx' });

    expect(response.status).toBe(200);
  });

  it('do not block another language', async () => {
    await insertSpanishTranslation('ready');

    const response = await requestExport(owner, projectId, { language: 'es' });

    expect(response.status).toBe(200);
  });

  it('are exported with overridesCueErrors', async () => {
    const text = await exportFile(owner, projectId, { overridesCueErrors: true });

    expect(text).toContain('x'.repeat(50));
  });
});
