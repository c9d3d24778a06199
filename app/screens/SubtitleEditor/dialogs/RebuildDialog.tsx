import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { SwitchRow } from '../../../components/ListRow.tsx';
import { useBlockingTask } from '../../../hooks/useBlockingTask.ts';
import { useEditorScope } from '../editing/editorScope.ts';

interface RebuildDialogProps {
  editedCueCount: number;
  onClose: () => void;
}

export function RebuildDialog({ editedCueCount, onClose }: RebuildDialogProps): ReactNode {
  const { t } = useTranslation();
  const { trackCommands, sourceLanguage } = useEditorScope();
  const isTranslation = sourceLanguage !== null;
  const [keepsEdits, setKeepsEdits] = useState(true);
  const rebuild = useBlockingTask(async () => {
    const isSaved = await (isTranslation
      ? trackCommands.rebreakLines()
      : trackCommands.rebuildCues({ keepsEdits }));
    if (isSaved) onClose();
  });

  return (
    <AppDialog
      title={t('subtitles.rebuild.title')}
      onDismiss={onClose}
      actions={[
        { label: t('subtitles.rebuild.decline'), onPress: onClose },
        {
          label: t('subtitles.rebuild.confirm'),
          isLoading: rebuild.isRunning,
          onPress: rebuild.runTask,
        },
      ]}
    >
      <AppText color="secondaryText">
        {t(isTranslation ? 'subtitles.rebuild.translationMessage' : 'subtitles.rebuild.message')}
      </AppText>
      {!isTranslation && editedCueCount > 0 && (
        <SwitchRow
          label={t('subtitles.rebuild.keepEdits', { count: editedCueCount })}
          value={keepsEdits}
          onValueChange={setKeepsEdits}
        />
      )}
    </AppDialog>
  );
}
