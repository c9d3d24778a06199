import { joinWords } from '../../core/word-joining.ts';
import type { TestUser } from './TestServer.ts';

/** Returns the server's segments in `language`, by default the project's own. */
export async function fetchSegments({ api }: TestUser, projectId: string, language?: string) {
  const request = { params: { projectId }, query: { language } };
  return (await api.get('/projects/{projectId}/segments', request)).segments;
}

export async function fetchParagraphTexts(user: TestUser, projectId: string) {
  const segments = await fetchSegments(user, projectId);
  return segments.map(({ words, language }) => joinWords(words, language));
}
