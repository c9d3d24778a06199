import { t } from 'i18next';
import { formatDuration } from '../../../core/duration.ts';
import { InvalidInputError } from '../../../core/errors.ts';
import { convertFrameToSeconds } from '../../../core/frames.ts';
import type { SourceClipRef } from '../../../core/source-clip.ts';
import type { Project } from '../api/schema.ts';
import type { PickedMedia } from './fileInspection.ts';
import { normalizeFileName, removeExtension } from './fileNames.ts';

/** Editors and phones measure the same file slightly differently. */
export const DURATION_TOLERANCE_SEC = 1;

/** Describes the file that a project needs. */
export interface MediaRequirement {
  project: Project;
  /** Equal for projects that need the same file. */
  sourceId: string;
  fileName: string;
  /** The end of the clip's last range, or 0 for a project that is not a clip. */
  minDurationSec: number;
}

export function getMediaRequirement(project: Project): MediaRequirement {
  if (!project.sourceClipRef) {
    return { project, sourceId: project.id, fileName: project.fileName ?? '', minDurationSec: 0 };
  }
  const { mediaUrl, fileName, ranges, timebase } = JSON.parse(
    project.sourceClipRef,
  ) as SourceClipRef;
  return {
    project,
    sourceId: mediaUrl,
    fileName: project.fileName ?? fileName,
    minDurationSec: convertFrameToSeconds(ranges[ranges.length - 1].endFrame, timebase.frameRate),
  };
}

/** The server may already hold the first chunks of a project that is no longer a draft. */
function conflictsWithUpload({ project }: MediaRequirement, { file }: PickedMedia): boolean {
  return project.status !== 'draft' && file.sizeBytes !== project.sizeBytes;
}

function isTooShort({ minDurationSec }: MediaRequirement, media: PickedMedia): boolean {
  return media.durationSec < minDurationSec - DURATION_TOLERANCE_SEC;
}

/** A clip's `durationSec` is 0 if its edit package does not state it. */
function hasExpectedDuration(requirement: MediaRequirement, media: PickedMedia): boolean {
  const { durationSec } = requirement.project;
  if (durationSec === 0) return !isTooShort(requirement, media);
  return Math.abs(media.durationSec - durationSec) <= DURATION_TOLERANCE_SEC;
}

/**
 * Returns the projects to which `media` belongs by name and duration, or none if it could be either
 * of two source files. A converted copy, whose extension differs, matches if no full name does.
 */
export function findMatchingProjects(
  requirements: readonly MediaRequirement[],
  media: PickedMedia,
): Project[] {
  const name = normalizeFileName(media.file.name);
  const candidates = requirements.filter(
    (requirement) =>
      hasExpectedDuration(requirement, media) &&
      !conflictsWithUpload(requirement, media) &&
      removeExtension(normalizeFileName(requirement.fileName)) === removeExtension(name),
  );
  const exactMatches = candidates.filter(({ fileName }) => normalizeFileName(fileName) === name);
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  const isAmbiguous = new Set(matches.map(({ sourceId }) => sourceId)).size > 1;
  return isAmbiguous ? [] : matches.map(({ project }) => project);
}

/** Checks a file that the user chose for one project. It may have any name. */
export function assertMediaFits(requirement: MediaRequirement, media: PickedMedia): void {
  if (conflictsWithUpload(requirement, media)) {
    throw new InvalidInputError(t('editPackage.notSameFile', { name: requirement.fileName }));
  }
  if (isTooShort(requirement, media)) {
    const [length, minLength] = [media.durationSec, requirement.minDurationSec].map(formatDuration);
    throw new InvalidInputError(t('editPackage.tooShort', { length, minLength }));
  }
}
