import { getFramesPerSecond } from '../../../core/frames.ts';
import type { Session } from '../auth/sessions.ts';
import { needsProxy } from '../ffmpeg/proxy.ts';
import { getProjectFileUrls } from '../media/project-files.ts';
import type { MemberProject } from './project-record.ts';
import type { Project } from './schemas.ts';

export function serializeProject(project: MemberProject, session: Session): Project {
  const { mediaInfo, sourceClipRef, timebase } = project;
  const video = mediaInfo?.video;
  return {
    id: project.id,
    ownerId: project.ownerId,
    ownerName: project.ownerName,
    role: project.role,
    title: project.title,
    language: project.language,
    status: project.status,
    failureReason: project.failureReason,
    hasTranscript: project.hasTranscript,
    progress: project.progress,
    remainingSec: project.remainingSec,
    fileName: project.fileName,
    sizeBytes: project.sizeBytes,
    uploadedBytes: project.uploadedBytes,
    durationSec: project.durationSec,
    frameRate: getFramesPerSecond(timebase.frameRate),
    timebase,
    pictureSize: video ? { width: video.width, height: video.height } : null,
    ...getProjectFileUrls(project, session),
    usesProxy: mediaInfo !== null && needsProxy(mediaInfo),
    hasProxyFailed: project.hasProxyFailed,
    sourceClipRef: sourceClipRef && JSON.stringify(sourceClipRef),
    transcribesWholeFile: project.transcribesWholeFile,
    speakerCount: project.speakerCount,
    terms: project.terms,
    createdAt: project.createdAt,
    updatedAt: project.updatedAt,
  };
}
