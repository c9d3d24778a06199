import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { SwitchRow } from '../../../components/ListRow.tsx';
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
  const rebuild = useMutation({
    mutationFn: () =>
      isTranslation ? trackCommands.rebreakLines() : trackCommands.rebuildCues({ keepsEdits }),
    onSuccess(isSaved) {
      if (isSaved) onClose();
    },
  });

  return (
    <AppDialog
      title={t('subtitles.rebuild.title')}
      onDismiss={onClose}
      actions={[
        { label: t('subtitles.rebuild.decline'), onPress: onClose },
        {
          label: t('subtitles.rebuild.confirm'),
          isLoading: rebuild.isPending,
          onPress: rebuild.mutate,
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
