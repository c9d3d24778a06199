import { t } from 'i18next';
import type { ProjectStatus } from '../../../core/model.ts';
import type { Tone } from '../../constants/colors.ts';
import { convertToPercent, formatFileSize } from '../../locales/formatting.ts';
import type { Project } from '../../services/api/schema.ts';
import type { UploadStatus } from '../../services/uploads/UploadManager.ts';

export const TONE_BY_STATUS: Record<ProjectStatus, Tone> = {
  draft: 'warning',
  uploading: 'info',
  queued: 'info',
  transcribing: 'accent',
  ready: 'success',
  failed: 'error',
};

interface StatusDescription {
  /** Shown beside the status badge. */
  detail?: string;
  /** A fraction from 0 to 1. */
  progress?: number;
}

interface DeviceState {
  isMediaMissing: boolean;
  uploadStatus: UploadStatus;
}

function describeDraft({ fileName }: Project, { isMediaMissing }: DeviceState): string {
  if (fileName === null) return t('projects.needsMedia');
  return t(isMediaMissing ? 'projects.fileNotOnDevice' : 'projects.tapToContinue');
}

function describeUpload(project: Project, device: DeviceState): StatusDescription {
  const sizeBytes = project.sizeBytes ?? 0;
  const progress = project.uploadedBytes / sizeBytes;
  if (device.isMediaMissing) return { progress, detail: t('projects.fileNotOnDevice') };
  const values = { percent: convertToPercent(progress), size: formatFileSize(sizeBytes) };
  return { progress, detail: t(`projects.uploadStatus.${device.uploadStatus}`, values) };
}

function describeTranscription(project: Project): StatusDescription {
  const progress = project.progress ?? 0;
  const percent = convertToPercent(progress);
  if (project.remainingSec === null)
    return { progress, detail: t('projects.percent', { percent }) };
  const minutes = Math.max(1, Math.round(project.remainingSec / 60));
  return { progress, detail: t('projects.timeLeft', { percent, minutes }) };
}

export function describeStatus(project: Project, device: DeviceState): StatusDescription {
  const { status, role, ownerName } = project;
  if (status === 'transcribing') return describeTranscription(project);
  if (role !== 'owner') return { detail: t(`projects.sharedAs.${role}`, { name: ownerName }) };
  if (status === 'uploading') return describeUpload(project, device);
  if (status === 'draft') return { detail: describeDraft(project, device) };
  if (status === 'queued') return { detail: t('projects.waitingToStart') };
  if (status === 'failed') return { detail: t('projects.tapToRetry') };
  return {};
}
