import { z } from 'zod';
import { formatTimecode } from '../../../core/timecode.ts';
import type { Word } from '../../../core/model.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { Queryable } from '../database/database.ts';
import { listMatchingSegments } from './search-queries.ts';
import { buildPhraseQuery, findPhrase, splitSearchTokens, type WordSpan } from './search-tokens.ts';

const WORD_COUNT_BEFORE_MATCH = 5;
const WORD_COUNT_AFTER_MATCH = 10;
const ELLIPSIS = '…';

export const transcriptMatchSchema = z
  .object({
    projectId: z.uuid(),
    projectTitle: z.string(),
    segmentId: z.string(),
    language: z.string(),
    speaker: z.string(),
    frame: z.int().meta({ description: 'The startFrame of the first matched word.' }),
    timecode: z.string(),
    snippet: z.object({ before: z.string(), match: z.string(), after: z.string() }),
  })
  .meta({ id: 'TranscriptMatch' });
export type TranscriptMatch = z.infer<typeof transcriptMatchSchema>;

function buildSnippet(
  words: readonly Word[],
  language: string,
  { startIndex, endIndex }: WordSpan,
): TranscriptMatch['snippet'] {
  const snippetStartIndex = Math.max(0, startIndex - WORD_COUNT_BEFORE_MATCH);
  const snippetEndIndex = endIndex + WORD_COUNT_AFTER_MATCH;
  const match = joinWords(words.slice(startIndex, endIndex), language);
  // The context is joined together with the match, so that it keeps the separator between them.
  const before = joinWords(words.slice(snippetStartIndex, endIndex), language).slice(
    0,
    -match.length,
  );
  const after = joinWords(words.slice(startIndex, snippetEndIndex), language).slice(match.length);
  return {
    before: snippetStartIndex > 0 ? ELLIPSIS + before : before,
    match,
    after: snippetEndIndex < words.length ? after + ELLIPSIS : after,
  };
}

/** Finds a phrase in the transcripts and translations of every project that the user can read. */
export async function searchTranscripts(
  database: Queryable,
  userId: string,
  text: string,
): Promise<TranscriptMatch[]> {
  const queryTokens = splitSearchTokens(text);
  if (queryTokens.length === 0) return [];

  const segments = await listMatchingSegments(database, userId, buildPhraseQuery(queryTokens));
  return segments.flatMap(({ words, timebase, ...segment }) => {
    const span = findPhrase(words, queryTokens);
    if (!span) return [];
    const frame = words[span.startIndex].startFrame;
    const snippet = buildSnippet(words, segment.language, span);
    return { ...segment, frame, timecode: formatTimecode(frame, timebase), snippet };
  });
}
