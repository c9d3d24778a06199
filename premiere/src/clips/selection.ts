import { t } from 'i18next';
import { formatFileSize } from '../../../app/locales/formatting.ts';
import { hasErrorCode } from '../../../app/services/api/ApiError.ts';
import type { Project } from '../../../app/services/api/schema.ts';
import type { DeviceFile } from '../../../app/services/device/FileService.ts';
import { getDraftTitle } from '../../../app/services/media/fileNames.ts';
import { formatDuration } from '../../../core/duration.ts';
import { MAX_MEDIA_DURATION_SEC, MAX_MEDIA_SIZE_BYTES } from '../../../core/limits.ts';
import type { Clip } from '../host/PremiereHost.ts';
import type { AccountScope } from '../scopes.ts';
import { TEXTS } from '../texts.ts';
import { findClipFile } from './clipFiles.ts';
import { getDraftFrameRate } from './clipTiming.ts';

/** Stills, graphics and captions, which Premiere's API presents like any other clip. */
const SILENT_FILE_PATTERN =
  /\.(ai|bmp|dpx|exr|gif|heic|jpe?g|png|psd|tga|tiff?|mogrt|aegraphic|scc|srt|stl)$/i;

interface AcceptedClip {
  clip: Clip;
  file: DeviceFile;
  /** The last project that this panel linked to `file`. */
  existingProject: Project | null;
}

export interface ClipSelection {
  /** Has one entry for each media file. */
  acceptedClips: AcceptedClip[];
  rejectedItems: { name: string; reason: string }[];
}

function findRejectionReason({ durationSec }: Clip, file: DeviceFile): string | null {
  if (SILENT_FILE_PATTERN.test(file.name) || durationSec <= 0) return TEXTS.clips.noSound;
  if (file.sizeBytes > MAX_MEDIA_SIZE_BYTES) {
    return TEXTS.clips.tooLarge(formatFileSize(MAX_MEDIA_SIZE_BYTES));
  }
  if (durationSec > MAX_MEDIA_DURATION_SEC) {
    return t('mediaImport.tooLong', { length: formatDuration(Math.ceil(durationSec)) });
  }
  return null;
}

async function findExistingProject(
  { api, clipLinks }: AccountScope,
  file: DeviceFile,
): Promise<Project | null> {
  const projectId = clipLinks.findLatestProjectId(file);
  if (!projectId) return null;
  try {
    return await api.get('/projects/{projectId}', { params: { projectId } });
  } catch (error) {
    if (hasErrorCode(error, 'project_not_found')) return null;
    throw error;
  }
}

/** Divides Premiere's selection into the clips that can be transcribed and the rest. */
export async function inspectSelection(scope: AccountScope): Promise<ClipSelection> {
  const acceptedClipByPath = new Map<string, AcceptedClip>();
  const rejectedItems: ClipSelection['rejectedItems'] = [];
  for (const { name, clip } of await scope.host.listSelectedItems()) {
    const file = clip && (await findClipFile(scope.files, clip));
    if (!clip || !file) {
      rejectedItems.push({ name, reason: clip ? TEXTS.clips.offline : TEXTS.clips.notAClip });
      continue;
    }
    const reason = findRejectionReason(clip, file);
    if (reason) {
      rejectedItems.push({ name, reason });
    } else {
      const existingProject = await findExistingProject(scope, file);
      acceptedClipByPath.set(file.uri, { clip, file, existingProject });
    }
  }
  return { acceptedClips: [...acceptedClipByPath.values()], rejectedItems };
}

/** Returns the id of the file's unpaid draft, and creates that draft if there is none. */
export async function findOrCreateDraft(
  scope: AccountScope,
  { clip, file }: AcceptedClip,
  language: string,
): Promise<string> {
  // An attempt that failed at a later clip may have created the draft since the inspection.
  const existingProject = await findExistingProject(scope, file);
  if (existingProject?.status === 'draft') return existingProject.id;

  const { id } = await scope.api.post('/projects', {
    body: {
      title: getDraftTitle(clip.name.trim() || file.name),
      language,
      file: { name: file.name, sizeBytes: file.sizeBytes },
      durationSec: clip.durationSec,
      timebase: { frameRate: getDraftFrameRate(clip), isDropFrame: false, startTimecodeFrame: 0 },
    },
  });
  scope.clipLinks.linkFile(id, file);
  return id;
}
