import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteCue } from '../../../core/cues/editing.ts';
import type { Cue, RowChanges } from '../../../core/model.ts';
import { deleteSegment, splitSegment } from '../../../core/transcript/paragraphs.ts';
import { renameSpeaker } from '../../../core/transcript/speakers.ts';
import { payOrder, waitForTranscription } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { TestProject } from './support.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const NOTHING_OUTDATED = { sentences: [], cues: [] };

let project: TestProject;

beforeEach(async () => {
  project = await TestProject.create(server);
  await project.translateInto('es');
});

describe('a transcript edit', () => {
  it('marks only the corrected sentence and its cue', async () => {
    await project.correctText('harbour', 'pier');
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [1], cues: [1] });
  });

  it('marks every cue of a sentence that spans two', async () => {
    await project.correctText('crew', 'captain');
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [4], cues: [4, 5] });
  });

  it('clears the marks when it is undone', async () => {
    const undoEdit = await project.correctText('crew', 'captain');
    await undoEdit();
    expect(await project.getOutdatedIndexes()).toEqual(NOTHING_OUTDATED);
  });

  it('keeps the marks when one of two corrections is undone', async () => {
    await project.correctText('winter', 'summer');
    const undoEdit = await project.correctText('crew', 'captain');
    await undoEdit();
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [4], cues: [4, 5] });
  });

  it('marks the sentence when it is undone after a refresh', async () => {
    const undoEdit = await project.correctText('harbour', 'pier');
    await project.refreshSpanish();
    await undoEdit();
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [1], cues: [1] });
  });

  it('keeps the mark when an earlier edit of the translated sentence is undone', async () => {
    const undoEdit = await project.correctText('harbour-es', 'puerto', 'es');
    await project.correctText('harbour', 'pier');
    await undoEdit();
    expect((await project.getOutdatedIndexes()).sentences).toEqual([1]);
  });

  it('marks the sentences of a deleted paragraph', async () => {
    await project.editRows('segments', 'en', (rows) => deleteSegment(rows[1]));
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [2, 3], cues: [2, 3] });
  });

  it('marks nothing when a paragraph is split between sentences', async () => {
    await project.editRows('segments', 'en', (rows) => splitSegment(rows[0], 7, randomUUID));
    expect(await project.getOutdatedIndexes()).toEqual(NOTHING_OUTDATED);
  });

  it('reports the sentence and the cue of added speech as untranslated', async () => {
    await project.addSpeech('Good night.');
    expect((await project.listTranslations())[0].untranslatedFingerprints).toHaveLength(2);
  });

  it('reports nothing as untranslated once added speech is removed', async () => {
    const undoEdit = await project.addSpeech('Good night.');
    await undoEdit();
    expect((await project.listTranslations())[0].untranslatedFingerprints).toEqual([]);
  });

  it('carries a renamed speaker over', async () => {
    await project.editRows('segments', 'en', (rows) => renameSpeaker(rows, 'Speaker 1', 'Emo'));
    const speakers = (await project.listRows('segments', 'es')).map(({ speaker }) => speaker);
    expect(speakers).toEqual(['Emo', 'Emo', 'Speaker 2', 'Speaker 2', 'Emo']);
  });
});

describe('retiming a source cue', () => {
  it('retimes the translated cue without marking it', async () => {
    await project.updateCue('en', 0, { startFrame: 20 });
    expect((await project.listRows('cues', 'es'))[0]).toMatchObject({
      startFrame: 20,
      isOutdated: false,
    });
  });

  it('retimes and marks the translated cue when the edit also changes the text', async () => {
    await project.updateCue('en', 0, { startFrame: 20, text: 'Hear that.' });
    expect((await project.listRows('cues', 'es'))[0]).toMatchObject({
      startFrame: 20,
      isOutdated: true,
    });
  });

  it('leaves a translated cue whose timing was edited', async () => {
    await project.updateCue('es', 0, { isTimingEdited: true });
    await project.updateCue('en', 0, { startFrame: 20 });
    expect((await project.listRows('cues', 'es'))[0].startFrame).toBe(25);
  });
});

describe('a source cue edit', () => {
  const CUE_EDITS: [string, (cues: Cue[]) => RowChanges<Cue>, number[]][] = [
    [
      'a text edit',
      ([cue]) => ({ savedRows: [{ ...cue, text: 'Hear that.' }], deletedIds: [] }),
      [0],
    ],
    [
      'a new line break',
      ([cue]) => ({ savedRows: [{ ...cue, text: cue.text.replace(' ', '\n') }], deletedIds: [] }),
      [],
    ],
    [
      'a split',
      ([cue]) => ({
        savedRows: [
          { ...cue, endFrame: 55, text: 'Listen to the sounds' },
          { ...cue, id: randomUUID(), startFrame: 57, text: 'of the machine.' },
        ],
        deletedIds: [],
      }),
      [0],
    ],
    [
      'a merge',
      ([first, second]) => ({
        savedRows: [{ ...first, endFrame: second.endFrame, text: `${first.text}\n${second.text}` }],
        deletedIds: [second.id],
      }),
      [0, 1],
    ],
    ['a deletion', (cues) => deleteCue(cues[2]), [2]],
    [
      'an import',
      (cues) => ({
        savedRows: [
          { ...cues[0], id: randomUUID(), startFrame: 60, endFrame: 120, text: 'Hello.' },
        ],
        deletedIds: cues.map(({ id }) => id),
      }),
      [0, 1, 2, 3, 4, 5],
    ],
  ];

  it.each(CUE_EDITS)(
    'changes only the marks after %s',
    async (_name, buildChanges, expectedIndexes) => {
      const cues = await project.listRows('cues', 'es');
      await project.editRows('cues', 'en', buildChanges);
      expect(await project.listRows('cues', 'es')).toEqual(
        cues.map((cue, index) => ({ ...cue, isOutdated: expectedIndexes.includes(index) })),
      );
    },
  );

  it.each(CUE_EDITS)(
    'gives the source times after %s and a refresh',
    async (_name, buildChanges) => {
      await project.editRows('cues', 'en', buildChanges);
      await project.refreshSpanish();
      expect(await project.listCueTimes('es')).toEqual(await project.listCueTimes('en'));
    },
  );

  it('keeps the marks of a deletion when a later edit of the sentence is undone', async () => {
    await project.editRows('cues', 'en', (cues) => deleteCue(cues[5]));
    const undoEdit = await project.updateCue('en', 4, { text: 'Only in summer.' });
    await undoEdit();
    expect((await project.getOutdatedIndexes()).cues).toEqual([4, 5]);
  });
});

describe('transcribing again', () => {
  async function transcribeAgain(language: string) {
    await payOrder(project.owner, '/transcriptions', {
      projectIds: [project.id],
      language,
      replacesTranscript: true,
    });
    await waitForTranscription(project.owner, project.id);
  }

  it('keeps a translation, as outdated', async () => {
    await transcribeAgain('fr');
    expect(await project.getOutdatedIndexes()).toEqual({
      sentences: [0, 1, 2, 3, 4],
      cues: [0, 1, 2, 3, 4, 5],
    });
  });

  it('removes the translation into the new source language', async () => {
    await transcribeAgain('es');
    expect(await project.listTranslations()).toEqual([]);
    expect(await project.listRows('segments', 'es')).toHaveLength(3);
  });
});
