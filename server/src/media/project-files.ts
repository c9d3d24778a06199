import type { Session } from '../auth/sessions.ts';
import type { Queryable } from '../database/database.ts';
import type { MediaInfo } from '../ffmpeg/probe.ts';
import { needsProxy } from '../ffmpeg/proxy.ts';
import { ApiError } from '../http/api-error.ts';
import { signPath } from '../http/signed-urls.ts';
import { authorizeProject } from '../projects/access.ts';
import type { ProjectRecord } from '../projects/project-record.ts';
import type { Project } from '../projects/schemas.ts';
import { getMediaKey, type MediaFileKind } from './storage-keys.ts';

const DERIVED_FILE_EXTENSIONS = { proxy: 'mp4', thumbnail: 'jpg', waveform: 'bin' } as const;

/** iOS chooses its demuxer by extension. The extension follows the content, not the user's name. */
function getMediaFileName(kind: MediaFileKind, media: MediaInfo): string {
  if (kind !== 'original') return `${kind}.${DERIVED_FILE_EXTENSIONS[kind]}`;
  const formatNames = media.formatName.split(',');
  return `${kind}.${formatNames.includes('mp4') ? 'mp4' : formatNames[0]}`;
}

/** An upload is served only after it has been probed as media. */
function listProjectFiles(project: ProjectRecord): { kind: MediaFileKind; name: string }[] {
  const { mediaInfo, derivedFileKinds } = project;
  if (!mediaInfo) return [];
  const kinds: MediaFileKind[] = ['original', ...derivedFileKinds];
  return kinds.map((kind) => ({ kind, name: getMediaFileName(kind, mediaInfo) }));
}

export function getProjectFileUrls(
  project: ProjectRecord,
  session: Session,
): Pick<Project, 'mediaUrl' | 'thumbnailUrl' | 'waveformUrl'> {
  const files = listProjectFiles(project);
  const getUrl = (kind: MediaFileKind): string | null => {
    const file = files.find((candidate) => candidate.kind === kind);
    return file ? signPath(session, `/projects/${project.id}/files/${file.name}`) : null;
  };
  return {
    mediaUrl: getUrl(project.mediaInfo && needsProxy(project.mediaInfo) ? 'proxy' : 'original'),
    thumbnailUrl: getUrl('thumbnail'),
    waveformUrl: getUrl('waveform'),
  };
}

/** Returns the storage key of the project's file `fileName`, if the user may read it. */
export async function authorizeProjectFile(
  database: Queryable,
  userId: string,
  { projectId, fileName }: { projectId: string; fileName: string },
): Promise<string> {
  const project = await authorizeProject(database, userId, projectId, 'read');
  const file = listProjectFiles(project).find(({ name }) => name === fileName);
  if (!file) throw new ApiError(404, 'file_not_found', `The project has no file "${fileName}"`);
  return getMediaKey(projectId, file.kind);
}
