import { countFrames } from '../../../core/frames.ts';
import type { ProjectStatus, Timebase } from '../../../core/model.ts';
import type { Role } from '../../../core/roles.ts';
import type { SourceClipRef } from '../../../core/source-clip.ts';
import type { MediaInfo } from '../ffmpeg/probe.ts';
import type { DerivedFileKind } from '../media/storage-keys.ts';

export interface ProjectRecord {
  id: string;
  ownerId: string;
  ownerName: string;
  title: string;
  language: string;
  status: ProjectStatus;
  failureReason: string | null;
  hasTranscript: boolean;
  fileName: string | null;
  sizeBytes: number | null;
  durationSec: number;
  /** Null until a worker has measured the upload. */
  mediaInfo: MediaInfo | null;
  uploadId: string | null;
  uploadedBytes: number;
  derivedFileKinds: DerivedFileKind[];
  hasProxyFailed: boolean;
  timebase: Timebase;
  sourceClipRef: SourceClipRef | null;
  transcribesWholeFile: boolean;
  speakerCount: number | null;
  terms: string[];
  /** `progress` and `remainingSec` describe the unfinished transcription, if there is one. */
  progress: number | null;
  remainingSec: number | null;
  sequence: number;
  createdAt: string;
  updatedAt: string;
}

/** A project with the role of the user who asked for it. */
export interface MemberProject extends ProjectRecord {
  role: Role;
}

export function getFrameCount(project: ProjectRecord): number {
  return countFrames(project.durationSec, project.timebase.frameRate);
}

export function isUploadComplete(project: ProjectRecord): boolean {
  return project.uploadedBytes === project.sizeBytes;
}

/** An edit package can give a clip a rate other than its file's; frames count at the project's. */
export function getMediaAtProjectRate({ mediaInfo, timebase }: ProjectRecord): MediaInfo | null {
  if (!mediaInfo?.video) return mediaInfo;
  return { ...mediaInfo, video: { ...mediaInfo.video, frameRate: timebase.frameRate } };
}
