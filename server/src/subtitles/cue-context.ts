import { getDefaultStyle, type CueContext } from '../../../core/cues/style.ts';
import type { Queryable } from '../database/database.ts';
import { listShotChangeFrames } from '../media/shot-change-queries.ts';
import { getFrameCount, type ProjectRecord } from '../projects/project-record.ts';
import { styleStore } from './queries.ts';

export async function loadCueContext(
  database: Queryable,
  project: ProjectRecord,
  language: string,
): Promise<CueContext> {
  const { frameRate } = project.timebase;
  const [styles, shotChangeFrames] = await Promise.all([
    styleStore.findRows(database, project.id, [language]),
    listShotChangeFrames(database, project.id),
  ]);
  return {
    language,
    frameRate,
    style: styles.at(0) ?? getDefaultStyle(language, frameRate),
    shotChangeFrames,
    frameCount: getFrameCount(project),
  };
}
