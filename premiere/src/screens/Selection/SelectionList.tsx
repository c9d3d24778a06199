import type { ReactNode } from 'react';
import { formatFileSize } from '../../../../app/locales/formatting.ts';
import { formatDuration } from '../../../../core/duration.ts';
import type { ClipSelection } from '../../clips/selection.ts';
import { EmptyState } from '../../components/EmptyState.tsx';
import { TEXTS } from '../../texts.ts';

export function SelectionList({ acceptedClips, rejectedItems }: ClipSelection): ReactNode {
  if (acceptedClips.length === 0 && rejectedItems.length === 0) {
    return <EmptyState title={TEXTS.selection.emptyTitle} message={TEXTS.selection.emptyMessage} />;
  }
  return (
    <div role="list">
      {rejectedItems.map(({ name, reason }, index) => (
        <div key={index} role="listitem" className="card">
          <div className="strong truncated">{name}</div>
          <div className="field-error">{reason}</div>
        </div>
      ))}
      {acceptedClips.map(({ clip, file, existingProject }) => (
        <div key={file.uri} role="listitem" className="card">
          <div className="strong truncated">{clip.name}</div>
          <div className="card-line muted">
            {formatDuration(clip.durationSec)} · {formatFileSize(file.sizeBytes)}
          </div>
          {existingProject && existingProject.status !== 'draft' && (
            <div className="card-line warning-text">{TEXTS.selection.alreadyAdded}</div>
          )}
        </div>
      ))}
    </div>
  );
}
