import { t } from 'i18next';
import { InvalidInputError } from '../../../core/errors.ts';
import { findNearestStandardFrameRate } from '../../../core/frames.ts';
import type { ApiClient } from '../api/apiClient.ts';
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

/** Runs one import. It remembers finished steps, so that a retry creates no draft twice. */
export class DraftImporter {
  private clipDrafts: Project[] = [];
  private readonly mediaDraftByUri = new Map<string, Project>();
  private readonly storedUris = new Set<string>();

  constructor(
    private readonly api: ApiClient,
    private readonly library: MediaLibrary,
  ) {}

  /** Returns the ids of a draft for each clip, and for each media file that belongs to no clip. */
  async createDrafts(request: ImportRequest): Promise<string[]> {
    await this.createClipDrafts(request);
    const requirements = this.clipDrafts.map(getMediaRequirement);
    for (const media of request.mediaFiles) {
      if (this.storedUris.has(media.file.uri)) continue;
      const clipDrafts = findMatchingProjects(requirements, media);
      if (clipDrafts.length > 0) await this.attachMedia(clipDrafts, media);
      else await this.createMediaDraft(media, request);
    }
    const mediaDrafts = request.mediaFiles.flatMap(
      ({ file }) => this.mediaDraftByUri.get(file.uri) ?? [],
    );
    return [...this.clipDrafts, ...mediaDrafts].map(({ id }) => id);
  }

  /** Makes `media` the file of existing `projects`. */
  async attachMedia(projects: readonly Project[], media: PickedMedia): Promise<void> {
    const { name, sizeBytes } = media.file;
    const body = { file: { name, sizeBytes, durationSec: media.durationSec } };
    for (const { id: projectId } of projects.filter(({ status }) => status === 'draft')) {
      await this.api.patch('/projects/{projectId}', { params: { projectId }, body });
    }
    await this.storeMedia(projects, media);
  }

  private async createClipDrafts({
    clips,
    options,
    transcribesWholeFile,
  }: ImportRequest): Promise<void> {
    if (clips.length === 0 || this.clipDrafts.length > 0) return;
    const body = { ...options, clips, transcribesWholeFile };
    this.clipDrafts = (
      await this.api.post('/edit-packages/import', { body, timeoutMs: CLIP_IMPORT_TIMEOUT_MS })
    ).projects;
  }

  private async createMediaDraft(media: PickedMedia, request: ImportRequest): Promise<void> {
    const { uri, name, sizeBytes } = media.file;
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
    const draft = this.mediaDraftByUri.get(uri) ?? (await this.api.post('/projects', { body }));
    this.mediaDraftByUri.set(uri, draft);
    await this.storeMedia([draft], media);
  }

  private async storeMedia(projects: readonly Project[], { file }: PickedMedia): Promise<void> {
    const projectIds = projects.map(({ id }) => id);
    try {
      await this.library.addCopy(projectIds, file, 'original');
    } catch (cause) {
      throw new InvalidInputError(t('mediaImport.storeFailed', { name: file.name }), { cause });
    }
    this.storedUris.add(file.uri);
  }
}
