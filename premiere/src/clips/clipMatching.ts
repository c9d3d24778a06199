import type { Project } from '../../../app/services/api/schema.ts';
import { normalizeFileName, removeExtension } from '../../../app/services/media/fileNames.ts';
import type { Clip, PremiereHost } from '../host/PremiereHost.ts';
import { getFileName } from './clipFiles.ts';
import { hasProjectDuration, type ProjectTiming } from './clipTiming.ts';

/**
 * Returns the clip that plays `linkedPath`, or else the one with the project's file name and
 * duration. Another extension matches if no full name does. Returns null if two files match.
 */
export async function findProjectClip(
  host: PremiereHost,
  project: ProjectTiming & Pick<Project, 'fileName'>,
  linkedPath: string | undefined,
): Promise<Clip | null> {
  const projectFileName = normalizeFileName(project.fileName ?? '');
  const getName = (mediaPath: string): string => normalizeFileName(getFileName(mediaPath));
  const namedClips = await host.findClips(
    (mediaPath) =>
      mediaPath === linkedPath ||
      removeExtension(getName(mediaPath)) === removeExtension(projectFileName),
  );
  const candidates = namedClips.filter((clip) => hasProjectDuration(project, clip));
  const linkedClip = candidates.find(({ mediaPath }) => mediaPath === linkedPath);
  if (linkedClip) return linkedClip;

  const exactMatches = candidates.filter(({ mediaPath }) => getName(mediaPath) === projectFileName);
  const matches = exactMatches.length > 0 ? exactMatches : candidates;
  return new Set(matches.map(({ mediaPath }) => mediaPath)).size === 1 ? matches[0] : null;
}
