import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import type { RowChanges, Segment } from '../../../core/model.ts';
import type { SyncedRow } from '../../../core/sync/collections.ts';
import { diffRows, indexById } from '../../../core/sync/edits.ts';
import { replaceWords } from '../../../core/transcript/paragraphs.ts';
import type { HistoryEntry } from '../../src/sync/schemas.ts';
import { createMember, createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

const EARLIER = '2026-01-01T10:00:00.000Z';
const LATER = '2026-01-01T10:05:00.000Z';

let owner: TestUser;
let editor: TestUser;
let projectPath: string;
let segments: SyncedRow<'segments'>[];

async function listSegments(): Promise<SyncedRow<'segments'>[]> {
  return (await owner.api.get(`${projectPath}/segments`)).body.segments;
}

beforeEach(async () => {
  owner = await createUser(server, 'Maya');
  const projectId = await server.createReadyProject(owner.id, {
    mediaPath: await getTestMediaPath(),
  });
  editor = await createMember(server, projectId, 'editor', 'Jonas');
  projectPath = `/projects/${projectId}`;
  segments = await listSegments();
});

function buildEdit(changes: RowChanges<Segment>, savedAt = EARLIER) {
  return { id: randomUUID(), savedAt, changes: diffRows(indexById(segments), changes) };
}

function buildCorrection(firstWord: string, savedAt = EARLIER, segment = segments[0]) {
  const words = segment.words.with(0, { ...segment.words[0], text: firstWord });
  return buildEdit({ savedRows: [{ ...segment, words }], deletedIds: [] }, savedAt);
}

function buildMerge(savedAt = EARLIER) {
  const [first, second] = segments;
  const merged = { ...first, endFrame: second.endFrame, words: [...first.words, ...second.words] };
  return buildEdit({ savedRows: [merged], deletedIds: [second.id] }, savedAt);
}

function buildRename(speaker: string, savedAt = EARLIER) {
  return buildEdit({ savedRows: [{ ...segments[0], speaker }], deletedIds: [] }, savedAt);
}

function sendEdit(user: TestUser, edit: object) {
  return user.api.patch(`${projectPath}/segments`).send(edit);
}

async function getFirstWord() {
  return (await listSegments())[0].words[0].text;
}

async function listFirstWordsInHistory(filter: object = {}) {
  const response = await owner.api.get(`${projectPath}/history`).query(filter);
  return response.body.entries.map((entry: HistoryEntry) => entry.text.split(' ')[0]);
}

async function pollChanges(user: TestUser, since = 0) {
  return (await user.api.get(`${projectPath}/changes`).query({ since }).expect(200)).body;
}

describe('a correction', () => {
  it('changes the segment', async () => {
    await sendEdit(owner, buildCorrection('Attend')).expect(204);
    expect(await getFirstWord()).toBe('Attend');
  });

  it("keeps the recogniser's text in the history", async () => {
    await sendEdit(owner, buildCorrection('Attend'));
    expect(await listFirstWordsInHistory()).toEqual(['Listen']);
  });

  it('lists no history entry for the cue that follows it', async () => {
    await sendEdit(owner, buildCorrection('Attend'));
    expect(await listFirstWordsInHistory({ collection: 'cues' })).toEqual([]);
  });

  it('has no further effect when it is replayed', async () => {
    const edit = buildCorrection('Attend');
    await sendEdit(owner, edit);
    await sendEdit(editor, buildCorrection('Hark', LATER));
    await sendEdit(owner, edit).expect(204);
    expect(await getFirstWord()).toBe('Hark');
  });

  it('is polled as its segment and its cue only', async () => {
    const { sequence } = await pollChanges(editor);
    await sendEdit(owner, buildCorrection('Attend'));
    expect((await pollChanges(editor, sequence)).rows).toMatchObject({
      segments: { savedRows: [{ id: segments[0].id }] },
      cues: { savedRows: [{ text: expect.stringMatching(/^Attend to/) }] },
    });
  });
});

describe.each([
  ['the earlier save arrives first', [0, 1], [204, 204]],
  ['the later save arrives first', [1, 0], [204, 409]],
])('when two users correct one segment and %s', (_name, arrivalOrder, expectedStatuses) => {
  let statuses: number[];

  beforeEach(async () => {
    const saves = [
      () => sendEdit(owner, buildCorrection('Earlier', EARLIER)),
      () => sendEdit(editor, buildCorrection('Later', LATER)),
    ];
    statuses = [];
    for (const index of arrivalOrder) statuses.push((await saves[index]()).status);
  });

  it(`answers ${expectedStatuses.join(' and ')}`, () => {
    expect(statuses).toEqual(expectedStatuses);
  });

  it('keeps the later save', async () => {
    expect(await getFirstWord()).toBe('Later');
  });

  it('keeps the earlier save in the history', async () => {
    expect(await listFirstWordsInHistory()).toEqual(['Earlier', 'Listen']);
  });

  it('notifies the user whose save was replaced', async () => {
    expect((await pollChanges(owner)).conflicts).toMatchObject([
      { otherUserName: 'Jonas', isOwnSaveKept: false },
    ]);
  });

  it('notifies the user whose save was kept', async () => {
    expect((await pollChanges(editor)).conflicts).toMatchObject([
      { otherUserName: 'Maya', isOwnSaveKept: true },
    ]);
  });
});

it('filters the history by rejection', async () => {
  await sendEdit(editor, buildCorrection('Later', LATER));
  await sendEdit(owner, buildCorrection('Earlier', EARLIER));
  expect(await listFirstWordsInHistory({ isRejected: true })).toEqual(['Earlier']);
});

it('does not let a save time in the future win later conflicts', async () => {
  await sendEdit(owner, buildCorrection('Future', '2999-01-01T00:00:00.000Z'));
  await sendEdit(editor, buildCorrection('Present', new Date().toISOString()));
  expect(await getFirstWord()).toBe('Present');
});

it("keeps an earlier correction that arrives after a change of the paragraph's speaker", async () => {
  await sendEdit(editor, buildRename('Proog', LATER));
  await sendEdit(owner, buildCorrection('Attend', EARLIER));
  const [{ speaker, words }] = await listSegments();
  expect([speaker, words[0].text]).toEqual(['Proog', 'Attend']);
});

it('reports no conflict for a correction that missed only a change of speaker', async () => {
  await sendEdit(editor, buildCorrection('Hark'));
  segments = await listSegments();
  await sendEdit(editor, buildRename('Proog'));
  await sendEdit(owner, buildCorrection('Attend', LATER));
  expect((await pollChanges(owner)).conflicts).toEqual([]);
});

it("gives a segment the range of the later save's words", async () => {
  const shortened = replaceWords(segments[0], segments[0].words.slice(5));
  await sendEdit(editor, buildEdit({ savedRows: [shortened], deletedIds: [] }));
  await sendEdit(owner, buildCorrection('Attend', LATER));
  expect((await listSegments())[0].startFrame).toBe(25);
});

it('returns 409 for an added paragraph whose speech is already in the transcript', async () => {
  const copy = { ...segments[0], id: randomUUID() };
  const response = await sendEdit(owner, buildEdit({ savedRows: [copy], deletedIds: [] }));
  expect(response.status).toBe(409);
});

describe('a merge', () => {
  it('is rejected as a whole when another user changed one of its rows', async () => {
    await sendEdit(editor, buildCorrection('Will', EARLIER, segments[1]));
    await sendEdit(owner, buildMerge(LATER)).expect(409);
    expect((await listSegments()).map((segment) => segment.words.length)).toEqual([17, 12, 14]);
  });

  it('makes a later correction of the surviving row conflict', async () => {
    await sendEdit(owner, buildMerge());
    expect((await sendEdit(editor, buildCorrection('Attend', LATER))).body.error.code).toBe(
      'rows_changed',
    );
  });

  it('sends a later correction of the deleted row to the history', async () => {
    await sendEdit(owner, buildMerge());
    await sendEdit(editor, buildCorrection('Will', LATER, segments[1])).expect(409);
    expect((await listFirstWordsInHistory())[0]).toBe('Will');
  });

  it('is polled with the id of the deleted row', async () => {
    const { sequence } = await pollChanges(editor);
    await sendEdit(owner, buildMerge());
    expect((await pollChanges(editor, sequence)).rows.segments.deletedIds).toEqual([
      segments[1].id,
    ]);
  });
});

it('refuses words that are out of order', async () => {
  const segment = { ...segments[0], words: segments[0].words.toReversed() };
  const response = await sendEdit(owner, buildEdit({ savedRows: [segment], deletedIds: [] }));
  expect(response.body.error.message).toBe('words[1] starts before words[0]');
});

it('refuses a segment in a language that the project lacks', async () => {
  const segment = { ...segments[0], id: randomUUID(), language: 'fr' };
  const response = await sendEdit(owner, buildEdit({ savedRows: [segment], deletedIds: [] }));
  expect(response.body.error.code).toBe('language_not_in_project');
});
