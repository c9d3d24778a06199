import { listInvalidCues } from '../../../core/cues/validation.ts';
import { EXPORT_FORMAT_TRAITS } from '../../../core/export-formats.ts';
import type { Queryable } from '../database/database.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import { loadCueContext } from '../subtitles/cue-context.ts';
import { listCueContents, type ExportSettings } from './queries.ts';

/** Returns the number of cues whose errors block an export with `settings`. */
export async function countBlockingCues(
  database: Queryable,
  project: ProjectRecord,
  { format, language, overridesCueErrors }: ExportSettings,
): Promise<number> {
  if (overridesCueErrors || !EXPORT_FORMAT_TRAITS[format].containsCues) return 0;
  const [cues, context] = await Promise.all([
    listCueContents(database, project.id, language),
    loadCueContext(database, project, language),
  ]);
  return listInvalidCues(cues, context).length;
}
