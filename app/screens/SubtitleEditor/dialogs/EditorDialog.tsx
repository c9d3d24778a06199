import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isHandEdited } from '../../../../core/cues/rebuilding.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import { ConfirmDialog } from '../../../components/ConfirmDialog.tsx';
import { useProject } from '../../../hooks/useOpenProject.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { useTrack } from '../editing/TrackProvider.tsx';
import { ImportDialog } from './ImportDialog.tsx';
import { RebuildDialog } from './RebuildDialog.tsx';
import { ShiftDialog } from './ShiftDialog.tsx';
import { StyleDialog } from './StyleDialog.tsx';

export type DialogName = 'style' | 'rebuild' | 'shift' | 'import' | 'fixTranslation';

interface EditorDialogProps {
  name: DialogName;
  /** Receives the dialog to show next, or null to show none. */
  onChange: (name: DialogName | null) => void;
}

export function EditorDialog({ name, onChange }: EditorDialogProps): ReactNode {
  const { t } = useTranslation();
  const { trackCommands } = useEditorScope();
  const { cues } = useTrack();
  const project = useProject();
  const editedCueCount = cues.filter(isHandEdited).length;
  const closeDialog = (): void => onChange(null);
  switch (name) {
    case 'style':
      return <StyleDialog onLimitsChange={() => onChange('rebuild')} onClose={closeDialog} />;
    case 'rebuild':
      return <RebuildDialog editedCueCount={editedCueCount} onClose={closeDialog} />;
    case 'shift':
      return <ShiftDialog onClose={closeDialog} />;
    case 'import':
      return <ImportDialog editedCueCount={editedCueCount} onClose={closeDialog} />;
    case 'fixTranslation':
      return (
        <ConfirmDialog
          title={t('subtitles.fix.confirmTitle')}
          message={t('subtitles.fix.confirmMessage', {
            language: getLanguageName(project.language),
          })}
          confirmLabel={t('subtitles.fix.confirm')}
          onConfirm={() => trackCommands.fixProblems()}
          onClose={closeDialog}
        />
      );
  }
}
