import { getDefaultStyle, type CueContext } from '../../../core/cues/style.ts';
import { countFrames } from '../../../core/frames.ts';
import type { ProjectRows } from '../../../core/sync/collections.ts';
import type { Project } from '../api/schema.ts';

/** Each collection holds the rows of every language, sorted by time. */
export interface ProjectContent {
  project: Project;
  rows: ProjectRows;
}

/** The server's content as of `sequence`, without pending edits. */
export interface Replica extends ProjectContent {
  sequence: number;
  /** False until the first download of the project has finished. */
  isComplete: boolean;
}

export const EMPTY_ROWS: ProjectRows = {
  segments: [],
  cues: [],
  styles: [],
  bookmarks: [],
  notes: [],
  ranges: [],
  translations: [],
  shotChanges: [],
};

export function getCueContext(
  { timebase: { frameRate }, durationSec }: Pick<Project, 'timebase' | 'durationSec'>,
  { styles, shotChanges }: Pick<ProjectRows, 'styles' | 'shotChanges'>,
  language: string,
): CueContext {
  return {
    language,
    frameRate,
    style: styles.find(({ id }) => id === language) ?? getDefaultStyle(language, frameRate),
    shotChangeFrames: shotChanges.at(0)?.frames ?? [],
    frameCount: countFrames(durationSec, frameRate),
  };
}
