import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { Cue } from '../../../core/model.ts';
import type { SyncedRow } from '../../../core/sync/collections.ts';
import { lockAuthorizedProject } from '../../src/projects/access.ts';
import { saveShotChanges } from '../../src/subtitles/automatic-cues.ts';
import { saveRow } from '../support/row-edits.ts';
import { createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let owner: TestUser;
let projectId: string;

beforeEach(async () => {
  owner = await createUser(server);
  projectId = await server.createReadyProject(owner.id, { mediaPath: await getTestMediaPath() });
});

async function getFirstCue(): Promise<SyncedRow<'cues'>> {
  return (await owner.api.get(`/projects/${projectId}/cues`)).body.cues[0];
}

async function editFirstCue(fields: Partial<Cue>) {
  const cue = await getFirstCue();
  await saveRow(owner, projectId, 'cues', { id: cue.id, base: cue, fields });
}

describe('GET /projects/{projectId}/cues', () => {
  it('returns the cues in time order with their indexes', async () => {
    const response = await owner.api.get(`/projects/${projectId}/cues`);

    expect(response.body.cues.slice(0, 2)).toMatchObject([
      { projectId, language: 'en', index: 0, startFrame: 25 },
      { projectId, language: 'en', index: 1, startFrame: 81 },
    ]);
  });

  it('returns the default style until one is saved', async () => {
    const response = await owner.api.get(`/projects/${projectId}/cues`);

    expect(response.body.style).toEqual({
      id: 'en',
      maxCharsPerLine: 42,
      maxLines: 2,
      minDurationFrames: 21,
    });
  });

  it('returns the saved style', async () => {
    await saveRow(owner, projectId, 'styles', {
      id: 'en',
      base: null,
      fields: {
        maxCharsPerLine: 32,
        maxLines: 1,
        minDurationFrames: 21,
      },
    });

    const response = await owner.api.get(`/projects/${projectId}/cues`);

    expect(response.body.style).toMatchObject({ maxCharsPerLine: 32, maxLines: 1 });
  });

  it('refuses a language that the project lacks', async () => {
    const response = await owner.api.get(`/projects/${projectId}/cues?language=fr`);

    expect(response.body.error.code).toBe('language_not_in_project');
  });
});

describe('a transcript correction', () => {
  async function correctFirstWord(text: string) {
    const [segment] = (await owner.api.get(`/projects/${projectId}/segments`)).body.segments;
    const words = segment.words.with(0, { ...segment.words[0], text });
    await saveRow(owner, projectId, 'segments', {
      id: segment.id,
      base: segment,
      fields: { words },
    });
  }

  it('changes the text of a generated cue', async () => {
    await correctFirstWord('Attend');

    expect((await getFirstCue()).text).toBe('Attend to the sounds of the machine.');
  });

  it('keeps the times of a retimed cue', async () => {
    await editFirstCue({ startFrame: 10, endFrame: 70, isTimingEdited: true });

    await correctFirstWord('Attend');

    expect(await getFirstCue()).toMatchObject({
      text: 'Attend to the sounds of the machine.',
      startFrame: 10,
      endFrame: 70,
    });
  });

  it('marks a cue with edited text as outdated', async () => {
    await editFirstCue({ text: 'Listen to the machine.', isTextEdited: true });

    await correctFirstWord('Attend');

    expect(await getFirstCue()).toMatchObject({ text: 'Listen to the machine.', isOutdated: true });
  });
});

describe('a shot change that is detected after the cues were generated', () => {
  function addShotChange(frame: number) {
    return server.dependencies.database.runTransaction(async (transaction) => {
      const project = await lockAuthorizedProject(transaction, owner.id, projectId, 'edit');
      await saveShotChanges(transaction, project, [frame]);
    });
  }

  it('moves the start of a nearby cue onto the cut', async () => {
    await addShotChange(20);

    expect((await getFirstCue()).startFrame).toBe(20);
  });

  it('leaves a retimed cue unchanged', async () => {
    await editFirstCue({ startFrame: 24, isTimingEdited: true });

    await addShotChange(20);

    expect((await getFirstCue()).startFrame).toBe(24);
  });

  it('is kept when a text edit that predates it arrives', async () => {
    const cue = await getFirstCue();
    await addShotChange(20);

    await saveRow(owner, projectId, 'cues', {
      id: cue.id,
      base: cue,
      fields: { text: 'Listen.', isTextEdited: true },
    });

    expect(await getFirstCue()).toMatchObject({ text: 'Listen.', startFrame: 20 });
  });
});
