import type { FrameRange } from '../../../core/model.ts';
import type { Queryable } from './database.ts';

export interface TimedRowFilter {
  projectId: string;
  languages: readonly string[];
  /** Selects only the rows that overlap one of these ranges. */
  ranges?: readonly FrameRange[];
}

/**
 * Selects the segments or cues of project $1 whose id is in $2. No index can serve IS NOT DISTINCT
 * FROM, so the plan uses the primary key even for a project that is newer than the statistics.
 */
export const ID_CONDITION = 'id = ANY($2) AND project_id IS NOT DISTINCT FROM $1';

/** A cue can end before it starts, which PostgreSQL's ranges cannot. It counts as one frame. */
const ROW_RANGE = 'int8range(start_frame, greatest(end_frame, start_frame::bigint + 1))';

function formatRange({ startFrame, endFrame }: FrameRange): string {
  return `[${startFrame},${Math.max(endFrame, startFrame + 1)})`;
}

/** Filters and sorts by time the segments or cues that `selectSql` selects. */
export function listTimedRows<Row>(
  database: Queryable,
  selectSql: string,
  { projectId, languages, ranges }: TimedRowFilter,
): Promise<Row[]> {
  // OFFSET 0 keeps one index scan for each language; with stale statistics, `language = ANY($2)`
  // scans all. The comparisons with the outer bounds discard most rows before a range is built.
  return database.query(
    `SELECT timed_rows.* FROM unnest($2::text[]) AS listed_language, LATERAL (
       ${selectSql} WHERE project_id = $1 AND language = listed_language
       AND ($3::int8multirange IS NULL OR (
         end_frame > lower($3) AND start_frame < upper($3) AND ${ROW_RANGE} && $3))
       OFFSET 0
     ) AS timed_rows ORDER BY start_frame, end_frame, id`,
    [projectId, languages, ranges && `{${ranges.map(formatRange).join(',')}}`],
  );
}
