import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { formatRelativeTime } from '../../../../app/locales/formatting.ts';
import { describeStatus, TONE_BY_STATUS } from '../../../../app/screens/Projects/projectStatus.ts';
import type { Project } from '../../../../app/services/api/schema.ts';
import { isMediaMissing } from '../../../../app/services/media/MediaLibrary.ts';
import { getUploadStatus } from '../../../../app/services/uploads/UploadManager.ts';
import { formatDuration } from '../../../../core/duration.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import { canPerformAction } from '../../../../core/roles.ts';
import { Pressable } from '../../components/Pressable.tsx';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';
import type { Route, ScreenProps } from '../routes.ts';

interface RowState {
  detail?: string;
  /** A fraction from 0 to 1. */
  progress?: number;
  /** The route that a click opens. Without it, the row is disabled. */
  route?: Route;
}

function useRowState(project: Project): RowState {
  const { id, status, role, language } = project;
  const { clipLinks, uploadManager } = useAccountScope();
  const uploadStatus = useStore(uploadManager.store, (state) => getUploadStatus(state, id));
  const description = describeStatus(project, { uploadStatus, isMediaMissing: false });

  if (status === 'ready') return { ...description, route: { name: 'Transcript', projectId: id } };
  if (!canPerformAction(role, 'pay')) return description;
  if (isMediaMissing(clipLinks.getCopies(), project))
    return { detail: TEXTS.projects.fileElsewhere };
  const route: Route = { name: 'Checkout', order: { projectIds: [id], language } };
  if (status === 'draft') return { detail: TEXTS.projects.clickToContinue, route };
  if (status === 'failed') return { detail: TEXTS.projects.clickToRetry, route };
  return description;
}

export function ProjectRow({ project, navigate }: ScreenProps & { project: Project }): ReactNode {
  const { title, status, failureReason } = project;
  const { detail, progress, route } = useRowState(project);
  const metadataTexts = [
    formatDuration(project.durationSec),
    getLanguageName(project.language),
    formatRelativeTime(project.updatedAt),
  ];
  return (
    <Pressable className="card" isDisabled={!route} onClick={() => route && navigate(route)}>
      <div className="row">
        <div className="strong grow truncated">{title}</div>
        <div className={`badge ${TONE_BY_STATUS[status]}`}>{t(`projects.status.${status}`)}</div>
      </div>
      <div className="card-line muted">{metadataTexts.join(' · ')}</div>
      {failureReason && <div className="field-error">{failureReason}</div>}
      {detail && <div className="card-line muted">{detail}</div>}
      {progress !== undefined && (
        <div className="progress-track">
          <div className="progress-fill" style={{ width: `${progress * 100}%` }} />
        </div>
      )}
    </Pressable>
  );
}
