/** Changes a project through the API, as another device does. */
import { randomUUID } from 'node:crypto';
import { getVersion, type RowVersion } from '../../core/sync/versions.ts';
import { FIFTY_CHARACTER_LINE } from './sampleTexts.ts';
import { fetchSegments } from './serverContent.ts';
import type { TestUser } from './TestServer.ts';

function buildEdit<Change>(change: Change) {
  return { id: randomUUID(), savedAt: new Date().toISOString(), changes: [change] };
}

export function buildRowCreation<Fields>(fields: Fields) {
  return buildEdit({ id: randomUUID(), base: null, fields });
}

export function buildRowUpdate<Fields>(row: RowVersion & { id: string }, fields: Fields) {
  return buildEdit({ id: row.id, base: getVersion(row), fields });
}

/** Returns the payment fields of an order that the user's credit covers. */
export function buildFreePayment() {
  return { orderId: randomUUID(), expectedTotalCents: 0 };
}

export async function correctFirstWord(
  user: TestUser,
  projectId: string,
  language: string,
  text: string,
) {
  const [segment] = await fetchSegments(user, projectId, language);
  const [firstWord, ...otherWords] = segment.words;
  const body = buildRowUpdate(segment, { words: [{ ...firstWord, text }, ...otherWords] });
  await user.api.patch('/projects/{projectId}/segments', { params: { projectId }, body });
}

export async function orderSpanishTranslation({ api }: TestUser, projectId: string) {
  const body = { languages: ['es'], ...buildFreePayment() };
  await api.post('/projects/{projectId}/translations', { params: { projectId }, body });
}

export function saveBookmark(
  { api }: TestUser,
  projectId: string,
  fields: { frame: number; label: string },
) {
  const body = buildRowCreation(fields);
  return api.patch('/projects/{projectId}/bookmarks', { params: { projectId }, body });
}

/** Gives the first cue a line of 50 characters, which is an error at the default limit of 42. */
export async function saveOverlongCue({ api }: TestUser, projectId: string) {
  const params = { projectId };
  const { rows } = await api.get('/projects/{projectId}/changes', { params, query: { since: 0 } });
  const body = buildRowUpdate(rows.cues!.savedRows[0], { text: FIFTY_CHARACTER_LINE });
  await api.patch('/projects/{projectId}/cues', { params, body });
}
