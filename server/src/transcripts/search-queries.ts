import type { Timebase, Word } from '../../../core/model.ts';
import type { Queryable } from '../database/database.ts';

interface MatchingSegment {
  projectId: string;
  projectTitle: string;
  timebase: Timebase;
  segmentId: string;
  language: string;
  speaker: string;
  words: Word[];
}

const MAX_MATCH_COUNT = 30;
const MAX_MATCHES_PER_PROJECT = 3;
const RECENT_PROJECT_COUNT = 30;

/** Searches user $1's most recent $5 projects, or all if $5 is null. */
const SELECT_MATCHES = `
  WITH member_projects AS (
    SELECT projects.id, language, updated_at
    FROM projects JOIN memberships ON memberships.project_id = projects.id
    WHERE user_id = $1 ORDER BY updated_at DESC, projects.id LIMIT $5
  ), ranked_matches AS (
    SELECT project_id, segments.id, updated_at, row_number() OVER (
      PARTITION BY project_id ORDER BY segments.language <> member_projects.language, start_frame
    ) AS rank
    FROM segments JOIN member_projects ON member_projects.id = project_id
    WHERE search_vector @@ $2::tsquery
  ), matches AS (
    SELECT * FROM ranked_matches WHERE rank <= $3
    ORDER BY updated_at DESC, project_id, rank LIMIT $4
  )
  SELECT project_id, title AS project_title, segments.id AS segment_id, segments.language,
    speaker, words,
    json_build_object(
      'frameRate',
      json_build_object('numerator', frame_rate_numerator, 'denominator', frame_rate_denominator),
      'isDropFrame', is_drop_frame,
      'startTimecodeFrame', start_timecode_frame
    ) AS timebase
  FROM matches JOIN segments USING (project_id, id) JOIN projects ON projects.id = project_id
  ORDER BY matches.updated_at DESC, project_id, rank`;

/** Returns the most recently edited projects first, and a transcript before its translations. */
export async function listMatchingSegments(
  database: Queryable,
  userId: string,
  phraseQuery: string,
): Promise<MatchingSegment[]> {
  const values = [userId, phraseQuery, MAX_MATCHES_PER_PROJECT, MAX_MATCH_COUNT];
  // A common word fills the result from recent projects, without ranking its matches in all others.
  const recentMatches = await database.query<MatchingSegment>(SELECT_MATCHES, [
    ...values,
    RECENT_PROJECT_COUNT,
  ]);
  if (recentMatches.length === MAX_MATCH_COUNT) return recentMatches;
  return database.query(SELECT_MATCHES, [...values, null]);
}
