import { t } from 'i18next';
import { InvalidInputError } from '../../../core/errors.ts';
import { findNearestStandardFrameRate } from '../../../core/frames.ts';
import type { ApiClient } from '../api/apiClient.ts';
import { hasErrorCode } from '../api/ApiError.ts';
import type { EditPackageClip, Project } from '../api/schema.ts';
import type { PickedMedia } from './fileInspection.ts';
import { getDraftTitle } from './fileNames.ts';
import type { MediaLibrary } from './MediaLibrary.ts';
import { findMatchingProjects, getMediaRequirement } from './mediaMatching.ts';

/** A request that timed out would still create its drafts, and a retry would duplicate them. */
const CLIP_IMPORT_TIMEOUT_MS = 2 * 60 * 1000;

export interface ImportRequest {
  mediaFiles: readonly PickedMedia[];
  clips: EditPackageClip[];
  options: Pick<Project, 'language' | 'speakerCount' | 'terms'>;
  /** Applies to clips. */
  transcribesWholeFile: boolean;
  /** Applies to media that has no frame rate of its own. */
  defaultFramesPerSecond: number;
}

/** Runs one import. The request can change after a failure, so a retry replaces earlier drafts. */
export class DraftImporter {
  /** The drafts of every attempt that have not been deleted. */
  private readonly draftIds = new Set<string>();
  /** Storing moves a picked file, so a retry takes it from the draft that has it. */
  private readonly draftIdByStoredUri = new Map<string, string>();

  constructor(
    private readonly api: ApiClient,
    private readonly library: MediaLibrary,
  ) {}

  /** Returns the ids of a draft for each clip, and for each media file that belongs to no clip. */
  async createDrafts(request: ImportRequest): Promise<string[]> {
    await this.deleteDraftsExcept(
      request.mediaFiles.flatMap(({ file }) => this.draftIdByStoredUri.get(file.uri) ?? []),
    );
    const drafts = await this.createClipDrafts(request);
    const requirements = drafts.map(getMediaRequirement);
    for (const media of request.mediaFiles) {
      const clipDrafts = findMatchingProjects(requirements, media);
      if (clipDrafts.length > 0) {
        await this.setDraftFile(clipDrafts, media);
        await this.storeOrShareMedia(clipDrafts, media);
      } else {
        const draft = await this.createMediaDraft(media, request);
        drafts.push(draft);
        await this.storeOrShareMedia([draft], media);
      }
    }
    const projectIds = drafts.map(({ id }) => id);
    await this.deleteDraftsExcept(projectIds);
    return projectIds;
  }

  /** Makes `media` the file of existing `projects`. */
  async attachMedia(projects: readonly Project[], media: PickedMedia): Promise<void> {
    await this.setDraftFile(projects, media);
    await this.storeMedia(projects, media);
  }

  private async createClipDrafts({
    clips,
    options,
    transcribesWholeFile,
  }: ImportRequest): Promise<Project[]> {
    if (clips.length === 0) return [];
    const { projects } = await this.api.post('/edit-packages/import', {
      body: { ...options, clips, transcribesWholeFile },
      timeoutMs: CLIP_IMPORT_TIMEOUT_MS,
    });
    for (const { id } of projects) this.draftIds.add(id);
    return projects;
  }

  private async createMediaDraft(media: PickedMedia, request: ImportRequest): Promise<Project> {
    const { name, sizeBytes } = media.file;
    const frameRate = findNearestStandardFrameRate(
      media.framesPerSecond ?? request.defaultFramesPerSecond,
    );
    const body = {
      ...request.options,
      title: getDraftTitle(name),
      file: { name, sizeBytes },
      durationSec: media.durationSec,
      timebase: { frameRate, isDropFrame: false, startTimecodeFrame: 0 },
    };
    const draft = await this.api.post('/projects', { body });
    this.draftIds.add(draft.id);
    return draft;
  }

  private async deleteDraftsExcept(keptIds: readonly string[]): Promise<void> {
    for (const projectId of [...this.draftIds].filter((id) => !keptIds.includes(id))) {
      try {
        await this.api.delete('/projects/{projectId}', { params: { projectId } });
      } catch (error) {
        if (!hasErrorCode(error, 'project_not_found')) throw error;
      }
      await this.library.removeCopy(projectId);
      this.draftIds.delete(projectId);
    }
  }

  private async setDraftFile(projects: readonly Project[], media: PickedMedia): Promise<void> {
    const { name, sizeBytes } = media.file;
    const body = { file: { name, sizeBytes, durationSec: media.durationSec } };
    for (const { id: projectId } of projects.filter(({ status }) => status === 'draft')) {
      await this.api.patch('/projects/{projectId}', { params: { projectId }, body });
    }
  }

  private async storeOrShareMedia(drafts: readonly Project[], media: PickedMedia): Promise<void> {
    const projectIds = drafts.map(({ id }) => id);
    const earlierDraftId = this.draftIdByStoredUri.get(media.file.uri);
    if (earlierDraftId) await this.library.shareCopy(earlierDraftId, projectIds);
    else await this.storeMedia(drafts, media);
    this.draftIdByStoredUri.set(media.file.uri, projectIds[0]);
  }

  private async storeMedia(projects: readonly Project[], { file }: PickedMedia): Promise<void> {
    const projectIds = projects.map(({ id }) => id);
    try {
      await this.library.addCopy(projectIds, file, 'original');
    } catch (cause) {
      throw new InvalidInputError(t('mediaImport.storeFailed', { name: file.name }), { cause });
    }
  }
}
