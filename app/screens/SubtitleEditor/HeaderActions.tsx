import { useNavigation } from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import Plus from 'lucide-react-native/icons/plus';
import Redo2 from 'lucide-react-native/icons/redo-2';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu.tsx';
import { IconButton } from '../../components/IconButton.tsx';
import { SyncIndicator } from '../../components/SyncIndicator.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useIsProjectComplete, useLocalProject } from '../../hooks/useOpenProject.ts';
import { useUndo } from '../../hooks/useProjectEditing.ts';
import type { DialogName } from './dialogs/EditorDialog.tsx';
import { useEditorScope, useEditorState } from './editing/editorScope.ts';

export const HeaderActions = memo(function HeaderActions({
  onOpenDialog,
}: {
  onOpenDialog: (name: DialogName) => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projectId } = useLocalProject().sync;
  const { session, cueCommands, playback, context, canEdit } = useEditorScope();
  const { language } = context;
  const { canUndo, canRedo, undoEdit, redoEdit } = useUndo({ collection: 'cues', language });
  const hasDraft = useEditorState((state) => state.draft !== null);
  const isOnline = useIsOnline();
  const isComplete = useIsProjectComplete();

  const runAfterDraftSave = async (action: () => void): Promise<void> => {
    if (await session.saveDraft()) action();
  };
  const openExport = (): void => navigation.navigate('Export', { projectId, language });

  const styleButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={t('subtitles.style.title')}
      isDisabled={!isComplete}
      onPress={() => onOpenDialog('style')}
    />
  );
  if (!canEdit) return styleButton;

  return (
    <>
      <SyncIndicator projectId={projectId} />
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        isDisabled={!canUndo && !hasDraft}
        onPress={() => void runAfterDraftSave(undoEdit)}
      />
      {styleButton}
      <ActionMenu
        label={t('subtitles.menu')}
        actions={[
          {
            icon: Redo2,
            label: t('common.redo'),
            isDisabled: !canRedo || hasDraft,
            onPress: redoEdit,
          },
          {
            icon: Plus,
            label: t('subtitles.add'),
            isDisabled: !isComplete,
            onPress: () => void cueCommands.insertAtFrame(playback.getFrame()),
          },
          {
            icon: MoveHorizontal,
            label: t('subtitles.shift.action'),
            isDisabled: !isComplete,
            onPress: () => onOpenDialog('shift'),
          },
          {
            icon: RefreshCw,
            label: t('subtitles.rebuild.action'),
            isDisabled: !isComplete,
            onPress: () => void runAfterDraftSave(() => onOpenDialog('rebuild')),
          },
          {
            icon: FileUp,
            label: t('subtitles.fileImport.action'),
            isDisabled: !isComplete || !isOnline,
            onPress: () => void runAfterDraftSave(() => onOpenDialog('import')),
          },
          {
            icon: Share,
            label: t('subtitles.export'),
            isDisabled: !isOnline,
            onPress: () => void runAfterDraftSave(openExport),
          },
        ]}
      />
    </>
  );
});
