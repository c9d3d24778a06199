import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { deleteCue } from '../../../core/cues/editing.ts';
import { InvalidInputError } from '../../../core/errors.ts';
import { deleteSegment, splitSegment } from '../../../core/transcript/paragraphs.ts';
import { renameSpeaker } from '../../../core/transcript/speakers.ts';
import { getAccount } from '../support/test-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createInterceptingTranslator, TestProject } from './support.ts';

const translator = createInterceptingTranslator();
const server = await startTestServer({ translator });
afterAll(() => server.stop());

let project: TestProject;

beforeEach(async () => {
  project = await TestProject.create(server);
});

describe('a refresh after a correction', () => {
  beforeEach(async () => {
    await project.translateInto('es');
    await project.correctText('stop?', 'rest?');
  });

  it('translates only the outdated sentence', async () => {
    await project.refreshSpanish();
    expect(translator.requests.at(-1)?.sentences).toEqual(['Does it ever rest?']);
  });

  it.each(['segments', 'cues'] as const)('replaces the text in %s', async (collection) => {
    await project.refreshSpanish();
    expect((await project.listSpanishTexts(collection))[2]).toBe('¿Does-es it-es ever-es rest-es?');
  });

  it('leaves nothing outdated', async () => {
    await project.refreshSpanish();
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [], cues: [] });
  });

  it('is free', async () => {
    await project.refreshSpanish();
    expect((await getAccount(project.owner)).creditMinutes).toBe(14);
  });

  it('translates added speech', async () => {
    await project.addSpeech('Good night.');
    await project.refreshSpanish();
    expect((await project.listSpanishTexts('segments'))[5]).toBe('Good-es night-es.');
  });

  it('removes the translation of deleted speech', async () => {
    await project.editRows('segments', 'en', (rows) => deleteSegment(rows[0]));
    await project.refreshSpanish();
    expect(await project.listSpanishTexts('segments')).toHaveLength(3);
  });

  it('translates the cues of a sentence that a new paragraph divides', async () => {
    await project.editRows('segments', 'en', (rows) => splitSegment(rows[2], 3, randomUUID));
    await project.refreshSpanish();
    expect((await project.listSpanishTexts('cues'))[4]).toBe('Only-es in-es winter-es,');
  });

  it('translates a cue that has no duration', async () => {
    await project.updateCue('en', 5, { startFrame: 480, endFrame: 480, text: 'Good night.' });
    await project.refreshSpanish();
    expect(await project.listSpanishTexts('cues')).toContainEqual(
      expect.stringContaining('night-es.'),
    );
  });

  it('does not restore a translated cue that a user deleted', async () => {
    await project.editRows('cues', 'es', (cues) => deleteCue(cues[0]));
    await project.refreshSpanish();
    expect(await project.listSpanishTexts('cues')).toHaveLength(5);
  });

  it('keeps hand-edited text that is not outdated, without asking', async () => {
    await project.updateCue('es', 3, { text: 'Todo suena igual.', isTextEdited: true });
    await project.refreshSpanish();
    expect((await project.listSpanishTexts('cues'))[3]).toBe('Todo suena igual.');
  });

  it('keeps the edited times of an outdated cue', async () => {
    await project.updateCue('es', 2, { startFrame: 170, isTimingEdited: true });
    await project.refreshSpanish();
    expect((await project.listRows('cues', 'es'))[2]).toMatchObject({
      startFrame: 170,
      isTimingEdited: true,
      isOutdated: false,
    });
  });

  it('keeps text that is edited while it runs', async () => {
    translator.interceptNextRequest(() => project.correctText('ever-es', 'nunca', 'es'));
    await project.refreshSpanish('replace');
    expect((await project.listSpanishTexts('segments'))[2]).toBe('¿Does-es it-es nunca stop-es?');
  });

  it('leaves the translation ready when it fails', async () => {
    translator.interceptNextRequest(() => Promise.reject(new InvalidInputError('No model.')));
    expect(await project.refreshSpanish()).toMatchObject([
      { status: 'ready', failureReason: 'No model.' },
    ]);
  });

  describe('of a hand-edited sentence', () => {
    beforeEach(async () => {
      await project.correctText('ever-es', 'nunca', 'es');
    });

    it('returns 409 until the user chooses', async () => {
      const { body } = await project.requestSpanishRefresh().expect(409);
      expect(body.error).toMatchObject({
        code: 'edited_text',
        details: { sentenceCount: 1, cueCount: 1 },
      });
    });

    it.each([
      ['keep', '¿Does-es it-es nunca stop-es?'],
      ['replace', '¿Does-es it-es ever-es rest-es?'],
    ] as const)('can %s its text', async (editedText, expectedText) => {
      await project.refreshSpanish(editedText);
      expect((await project.listSpanishTexts('segments'))[2]).toBe(expectedText);
      expect((await project.listSpanishTexts('cues'))[2]).toBe(expectedText);
    });

    it('treats kept text as the translation of the corrected source', async () => {
      await project.refreshSpanish('keep');
      expect((await project.listRows('segments', 'es'))[2]).toMatchObject({
        sourceText: 'Does it ever rest?',
        isOutdated: false,
      });
    });
  });
});

describe('a change while the first translation runs', () => {
  it('leaves a corrected sentence outdated', async () => {
    translator.interceptNextRequest(() => project.correctText('harbour', 'pier'));
    await project.translateInto('es');
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [1], cues: [1] });
  });

  it('leaves a sentence with a new glossary term outdated', async () => {
    translator.interceptNextRequest(() => project.saveGlossaryEntry({ term: 'harbour' }));
    await project.translateInto('es');
    expect(await project.getOutdatedIndexes()).toEqual({ sentences: [1], cues: [1] });
  });

  it('leaves added speech reported as untranslated', async () => {
    translator.interceptNextRequest(() => project.addSpeech('Good night.'));
    const [translation] = await project.translateInto('es');
    expect(translation.untranslatedFingerprints).toHaveLength(2);
  });

  it('carries new cue times over', async () => {
    translator.interceptNextRequest(() => project.updateCue('en', 0, { startFrame: 20 }));
    await project.translateInto('es');
    expect((await project.listRows('cues', 'es'))[0].startFrame).toBe(20);
  });

  it('carries over the times of a cue that is also corrected', async () => {
    translator.interceptNextRequest(async () => {
      await project.updateCue('en', 1, { endFrame: 160 });
      await project.correctText('harbour', 'pier');
    });
    await project.translateInto('es');
    expect((await project.listRows('cues', 'es'))[1].endFrame).toBe(160);
  });

  it('carries a renamed speaker over', async () => {
    translator.interceptNextRequest(() =>
      project.editRows('segments', 'en', (rows) => renameSpeaker(rows, 'Speaker 1', 'Emo')),
    );
    await project.translateInto('es');
    expect((await project.listRows('segments', 'es'))[0].speaker).toBe('Emo');
  });
});
