import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { splitCue } from '../../core/cues/editing.ts';
import { joinSegments } from '../../core/transcript/paragraphs.ts';
import { reassignSegment, renameSpeaker } from '../../core/transcript/speakers.ts';
import { getCueContext } from '../../app/services/sync/projectContent.ts';
import { fetchSegments } from '../support/serverContent.ts';
import { replaceWord, SyncTestClient } from './SyncTestClient.ts';

const HOUR_MS = 3_600_000;

async function fetchFirstWord({ user, projectId }: SyncTestClient) {
  const segments = await fetchSegments(user, projectId);
  return segments[0].words[0].text;
}

let owner: SyncTestClient;

beforeEach(async () => {
  owner = await SyncTestClient.openNewProject();
});

describe('an offline edit', () => {
  beforeEach(async () => {
    owner.isOnline = false;
    await owner.correctFirstWord('Attend');
  });

  it('is still shown after a restart', async () => {
    await owner.restartApp();
    expect(owner.firstWord).toBe('Attend');
  });

  it('reaches the server after a restart', async () => {
    owner.isOnline = true;
    await owner.restartApp();
    expect(await fetchFirstWord(owner)).toBe('Attend');
  });

  it('reaches the cues at once', () => {
    expect(owner.rows.cues[0].text).toMatch(/^Attend to/);
  });

  it('is still in the cues after a restart', async () => {
    await owner.restartApp();
    expect(owner.rows.cues[0].text).toMatch(/^Attend to/);
  });

  it('does not conflict with a following split of the cue that it changed', async () => {
    await owner.project.editor.saveChanges('cues', ({ project, rows }) =>
      splitCue(
        rows.cues[0],
        'Attend to'.length,
        rows.segments,
        getCueContext(project, rows, 'en'),
        randomUUID,
      ),
    );
    owner.isOnline = true;
    await owner.synchronize();
    expect(owner.rows.cues[0].text).toBe('Attend to');
  });

  it('stays queued when the session has ended', async () => {
    await owner.user.api.post('/auth/logout');
    owner.isOnline = true;
    await owner.restartApp();
    expect(owner.manager.queue.listEdits(owner.projectId)).toHaveLength(1);
  });

  it('is offered for copying when the project has been deleted', async () => {
    await owner.user.api.delete('/projects/{projectId}', {
      params: { projectId: owner.projectId },
    });
    owner.isOnline = true;
    await owner.synchronize();
    expect(owner.manager.undeliveredTexts.store.getState().texts).toEqual([
      { projectTitle: 'Harbour interview', text: expect.stringMatching(/^Attend to the sounds/) },
    ]);
  });
});

it('does not show an edit that the device could not store', async () => {
  jest.spyOn(owner.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await Promise.allSettled([owner.correctFirstWord('Attend')]);
  expect(owner.firstWord).toBe('Listen');
});

it('sends an edit that is saved during a synchronisation without waiting for the next', async () => {
  await owner.correctFirstWord('Attend');
  const synchronization = owner.synchronize();
  await setImmediate();
  await owner.correctFirstWord('Hark');
  await synchronization;
  expect(await fetchFirstWord(owner)).toBe('Hark');
});

it('reports once that the cache cannot be written', async () => {
  await owner.correctFirstWord('Attend');
  const writeEntries = owner.storage.multiSet.bind(owner.storage);
  owner.storage.multiSet = (entries) =>
    entries[0][0].startsWith('projects/')
      ? Promise.reject(new Error('Disk full'))
      : writeEntries(entries);
  await owner.synchronize();
  await owner.synchronize();
  expect(owner.events).toMatchObject([{ kind: 'storageFailed' }]);
});

it('removes a deleted project from the device', async () => {
  await owner.user.api.delete('/projects/{projectId}', { params: { projectId: owner.projectId } });
  await owner.manager.removeIfInaccessible(owner.projectId);
  expect(await owner.manager.listCachedProjects()).toEqual([]);
});

it('downloads a project again when its cache is unreadable', async () => {
  owner.storage.values.set(`projects/${owner.projectId}/segments/0000/en`, '[{"id":');
  await owner.restartApp();
  expect(owner.firstWord).toBe('Listen');
});

it('sends the edits that follow a refused one', async () => {
  const viewer = await owner.openAsMember('viewer');
  const bookmark = {
    id: randomUUID(),
    frame: 30,
    label: 'Good',
    userId: viewer.user.id,
    authorName: '',
    createdAt: '',
  };
  await viewer.correctFirstWord('Attend');
  await viewer.project.editor.saveChanges('bookmarks', () => ({
    savedRows: [bookmark],
    deletedIds: [],
  }));
  await viewer.synchronize();
  await owner.synchronize();
  expect(owner.rows.bookmarks).toMatchObject([{ label: 'Good' }]);
});

describe('between two editors', () => {
  let editor: SyncTestClient;

  beforeEach(async () => {
    editor = await owner.openAsMember('editor');
  });

  it('the later save wins even if its device clock is an hour slow', async () => {
    editor.clockErrorMs = -HOUR_MS;
    await editor.synchronize();
    await owner.correctFirstWord('Earlier');
    await owner.synchronize();
    editor.clockErrorMs += 10_000;
    await editor.correctFirstWord('Later');
    await editor.synchronize();
    expect(await fetchFirstWord(owner)).toBe('Later');
  });

  it('a change that arrived during typing is announced as a conflict', async () => {
    const [baseRow] = editor.rows.segments;
    owner.clockErrorMs = -10_000;
    await owner.correctFirstWord('Attend');
    await owner.synchronize();
    await editor.synchronize();
    await editor.project.editor.saveChanges(
      'segments',
      () => replaceWord(baseRow, 0, 'Hark'),
      baseRow,
    );
    await editor.synchronize();
    expect(editor.events).toMatchObject([{ kind: 'conflict', notice: { isOwnSaveKept: true } }]);
  });

  it('a correction that follows a rejected join duplicates no words', async () => {
    await editor.project.editor.saveChanges('segments', ({ rows }) =>
      joinSegments(rows.segments[0], rows.segments[1]),
    );
    await editor.correctFirstWord('Hark');
    await owner.project.editor.saveChanges('segments', ({ rows }) =>
      replaceWord(rows.segments[1], 0, 'Will'),
    );
    await owner.synchronize();
    await editor.synchronize();
    expect(editor.paragraphWordCounts).toEqual([17, 12, 14]);
  });

  it('a split after a change of speaker does not overwrite an unseen correction', async () => {
    await editor.project.editor.saveChanges('segments', ({ rows }) =>
      reassignSegment(rows.segments[0], 'Proog'),
    );
    await editor.splitFirstParagraph(7);
    await owner.correctFirstWord('Attend');
    await owner.synchronize();
    await editor.synchronize();
    expect(editor.firstWord).toBe('Attend');
  });

  it('a split after a rejected rename applies if nobody changed its paragraph', async () => {
    await editor.renameFirstSpeaker('Proog');
    await editor.splitFirstParagraph(7);
    await owner.project.editor.saveChanges('segments', ({ rows }) =>
      replaceWord(rows.segments[2], 0, 'Will'),
    );
    await owner.synchronize();
    await editor.synchronize();
    expect(editor.paragraphWordCounts).toEqual([7, 10, 12, 14]);
  });
});

describe('a 60,000-word project', () => {
  let client: SyncTestClient;

  beforeAll(async () => {
    client = await SyncTestClient.openNewProject(60_000);
    client.isOnline = false;
    await client.project.editor.saveChanges('segments', ({ rows }) =>
      renameSpeaker(rows.segments, 'Speaker 2', 'Emo'),
    );
    await client.restartApp();
  });

  it('opens whole from the cache', () => {
    expect(client.rows.segments.flatMap((segment) => segment.words)).toHaveLength(60_000);
  });

  it('restores an edit that spans several stored pages', () => {
    expect(client.rows.segments.filter((segment) => segment.speaker === 'Emo')).toHaveLength(349);
  });

  it("stores no value near Android's limit of 2 MB", () => {
    const lengths = [...client.storage.values.values()].map((value) => value.length);
    expect(Math.max(...lengths)).toBeLessThan(500_000);
  });
});
