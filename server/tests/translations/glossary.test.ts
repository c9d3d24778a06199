import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer } from '../support/test-server.ts';
import { TestProject } from './support.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const KEPT_TERM = { term: 'stop' };
const SPANISH_TERM = { term: 'stop', language: 'es', translation: 'para' };
const FRENCH_TERM = { term: 'stop', language: 'fr', translation: 'cesse' };

let project: TestProject;

beforeEach(async () => {
  project = await TestProject.create(server);
});

describe('saving an entry', () => {
  it('normalises the spaces of its term', async () => {
    await project.saveGlossaryEntry({ term: ' rough \n cut ' });
    const { body } = await project.owner.api.get(`${project.path}/glossary`);
    expect(body.entries).toMatchObject([{ term: 'rough cut' }]);
  });

  it('refuses a second entry for one term and language', async () => {
    await project.saveGlossaryEntry(KEPT_TERM);
    const { body } = await project.saveGlossaryEntry(KEPT_TERM);
    expect(body.error.code).toBe('glossary_term_exists');
  });

  it('refuses a language without a translation', async () => {
    const { status } = await project.saveGlossaryEntry({ term: 'stop', language: 'es' });
    expect(status).toBe(400);
  });
});

describe('a translation', () => {
  it.each([
    ['keeps a term', [KEPT_TERM], 'stop'],
    ['uses a fixed translation', [SPANISH_TERM], 'para'],
    ['prefers a fixed translation to keeping the term', [SPANISH_TERM, KEPT_TERM], 'para'],
    ["ignores another language's entry", [FRENCH_TERM], 'stop-es'],
  ])('%s', async (_name, entries, expectedWord) => {
    for (const entry of entries) await project.saveGlossaryEntry(entry).expect(204);
    await project.translateInto('es');
    expect((await project.listSpanishTexts('cues'))[2]).toBe(
      `¿Does-es it-es ever-es ${expectedWord}?`,
    );
  });
});

describe('a glossary change', () => {
  it('marks the text that contains an added term', async () => {
    await project.translateInto('es');
    await project.saveGlossaryEntry({ term: 'sounds' });
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [0, 3], cues: [0, 3] });
  });

  it('marks the text that contains a deleted term', async () => {
    const entryId = randomUUID();
    await project.saveGlossaryEntry(SPANISH_TERM, entryId);
    await project.translateInto('es');
    await project.owner.api.delete(`${project.path}/glossary/${entryId}`).expect(204);
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [2], cues: [2] });
  });

  it('marks nothing for a term that is only part of a word', async () => {
    await project.translateInto('es');
    await project.saveGlossaryEntry({ term: 'sound' }).expect(204);
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [], cues: [] });
  });

  it('marks every cue of a sentence that contains the term', async () => {
    await project.translateInto('es');
    await project.saveGlossaryEntry({ term: 'winter' });
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [4], cues: [4, 5] });
  });

  it('marks a cue that was moved after it was translated', async () => {
    await project.translateInto('es');
    await project.updateCue('en', 2, { startFrame: 450, endFrame: 490, isTimingEdited: true });
    await project.saveGlossaryEntry(SPANISH_TERM);
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [2], cues: [5] });
  });

  it('marks nothing in another language', async () => {
    await project.translateInto('es');
    await project.saveGlossaryEntry(FRENCH_TERM).expect(204);
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [], cues: [] });
  });

  it('keeps its marks when an earlier correction is undone', async () => {
    await project.translateInto('es');
    const undoEdit = await project.correctText('ever', 'never');
    await project.saveGlossaryEntry(SPANISH_TERM);
    await undoEdit();
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [2], cues: [2] });
  });
});
