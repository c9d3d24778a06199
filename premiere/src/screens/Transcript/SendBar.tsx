import { t } from 'i18next';
import type { ReactNode } from 'react';
import { hasErrorCode } from '../../../../app/services/api/ApiError.ts';
import type { Project } from '../../../../app/services/api/schema.ts';
import { canPerformAction } from '../../../../core/roles.ts';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import { TEXTS } from '../../texts.ts';
import type { PremiereActions } from './usePremiereActions.ts';

interface SendBarProps {
  project: Project;
  /** The language of the captions. */
  language: string;
  actions: PremiereActions;
}

function OutcomeNotice({ project, language, actions }: SendBarProps): ReactNode {
  const { clip, isBusy, successMessage, error, runAction } = actions;
  if (isBusy) return <Notice tone="info" message={TEXTS.send.working} />;
  if (successMessage) return <Notice tone="success" message={successMessage} />;
  if (hasErrorCode(error, 'cue_errors')) {
    return (
      <Notice
        tone="warning"
        message={TEXTS.send.cueErrors(Number(error.details.count))}
        action={{
          label: TEXTS.send.sendAnyway,
          onClick: () => runAction({ kind: 'sendCaptions', language, overridesCueErrors: true }),
        }}
      />
    );
  }
  if (error) return <ErrorNotice error={error} />;
  if (clip !== null) return null;
  return (
    <Notice tone="warning" message={TEXTS.clips.notFound(project.fileName ?? project.title)} />
  );
}

export function SendBar(props: SendBarProps): ReactNode {
  const { project, language, actions } = props;
  const { clip, isBusy, runAction } = actions;
  return (
    <>
      <OutcomeNotice {...props} />
      <div className="row">
        <div className="muted grow truncated">
          {clip ? TEXTS.clips.linked(clip.name) : TEXTS.clips.unlinked}
        </div>
        <Button
          variant="link"
          label={TEXTS.clips.linkSelected}
          onClick={() => runAction({ kind: 'linkClip' })}
        />
      </div>
      {canPerformAction(project.role, 'export') ? (
        <div className="send-buttons row">
          <div className="strong">{TEXTS.send.title}</div>
          <Button
            label={TEXTS.send.transcript}
            isDisabled={isBusy}
            onClick={() => runAction({ kind: 'sendTranscript' })}
          />
          <Button
            label={TEXTS.send.markers}
            isDisabled={isBusy}
            onClick={() => runAction({ kind: 'sendMarkers' })}
          />
          <Button
            label={TEXTS.send.captions}
            isDisabled={isBusy}
            onClick={() => runAction({ kind: 'sendCaptions', language, overridesCueErrors: false })}
          />
        </div>
      ) : (
        <div className="card-line muted">
          {t('fileExport.viewerTitle')}.{' '}
          {t('fileExport.viewerMessage', { ownerName: project.ownerName })}
        </div>
      )}
    </>
  );
}
