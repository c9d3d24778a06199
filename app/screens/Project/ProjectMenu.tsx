import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import History from 'lucide-react-native/icons/history';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../components/ActionMenu.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { DeleteProjectDialog } from '../../components/DeleteProjectDialog.tsx';
import { RenameProjectDialog } from '../../components/RenameProjectDialog.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useLocalMedia } from '../../hooks/useLocalMedia.ts';
import { useCanPerform, useProject } from '../../hooks/useOpenProject.ts';
import { useScreenScope } from './screenScope.ts';
import { StartTimecodeDialog } from './TimecodeDialogs.tsx';

type DialogName = 'rename' | 'startTimecode' | 'removeMedia' | 'delete';

export function ProjectMenu({ isSourceVisible }: { isSourceVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store, playback } = useScreenScope();
  const project = useProject();
  const projectId = project.id;
  const localMedia = useLocalMedia(project);
  const canAddParagraph = useCanPerform('edit') && isSourceVisible;
  const canManage = useCanPerform('manage');
  const isOnline = useIsOnline();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const closeDialog = (): void => setDialogName(null);

  const addParagraph = (): void => {
    playback.pause();
    store.setState({ dialog: { kind: 'addParagraph', frame: playback.getFrame() } });
  };

  const getMediaAction = (): MenuAction => {
    if (localMedia.downloadProgress !== null) {
      return {
        icon: X,
        label: t('transcript.cancelDownload'),
        onPress: localMedia.removeLocalCopy,
      };
    }
    if (localMedia.hasLocalCopy) {
      return {
        icon: HardDrive,
        label: t('transcript.removeMedia'),
        onPress: () => setDialogName('removeMedia'),
      };
    }
    return {
      icon: Download,
      label: t('transcript.downloadMedia'),
      isDisabled: !localMedia.canDownload,
      onPress: localMedia.downloadLocalCopy,
    };
  };

  const ownerActions: MenuAction[] = [
    {
      icon: Pencil,
      label: t('transcript.rename'),
      isDisabled: !isOnline,
      onPress: () => setDialogName('rename'),
    },
    {
      icon: Clock,
      label: t('transcript.timecode.start'),
      isDisabled: !isOnline,
      onPress: () => setDialogName('startTimecode'),
    },
    {
      icon: RefreshCw,
      label: t('transcript.transcribeAgain.title'),
      isDisabled: !isOnline || project.status !== 'ready',
      onPress: () => navigation.navigate('TranscribeAgain', { projectId }),
    },
    {
      icon: Trash,
      label: t('transcript.deleteProject'),
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => setDialogName('delete'),
    },
  ];

  return (
    <>
      <ActionMenu
        label={t('transcript.projectMenu')}
        actions={[
          canAddParagraph && {
            icon: ListPlus,
            label: t('transcript.paragraph.add'),
            onPress: addParagraph,
          },
          {
            icon: History,
            label: t('transcript.history'),
            onPress: () => navigation.navigate('History', { projectId }),
          },
          getMediaAction(),
          ...(canManage ? ownerActions : []),
        ]}
      />
      {dialogName === 'rename' && <RenameProjectDialog project={project} onClose={closeDialog} />}
      {dialogName === 'startTimecode' && <StartTimecodeDialog onClose={closeDialog} />}
      {dialogName === 'removeMedia' && (
        <ConfirmDialog
          title={t('transcript.removeMediaTitle')}
          message={t('transcript.removeMediaMessage')}
          confirmLabel={t('transcript.remove')}
          onConfirm={localMedia.removeLocalCopy}
          onClose={closeDialog}
        />
      )}
      {dialogName === 'delete' && (
        <DeleteProjectDialog
          project={project}
          onDeleted={navigation.goBack}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
