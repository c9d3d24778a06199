import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import UserPen from 'lucide-react-native/icons/user-pen';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NO_CHANGES } from '../../../../core/model.ts';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { deleteSegment, joinSegments } from '../../../../core/transcript/paragraphs.ts';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu.tsx';
import { showToast } from '../../../components/toasts.ts';
import { useIsProjectComplete, useLocalProject } from '../../../hooks/useOpenProject.ts';
import { useSaveTranscript } from '../editing/useSaveTranscript.ts';
import { useScreenScope } from '../screenScope.ts';

export interface ParagraphMenuProps {
  segment: SyncedRow<'segments'>;
  timecode: string;
  /** False for viewers, and in a translation, whose sentences and speakers follow the source. */
  canRestructure: boolean;
  isFirst: boolean;
  hasOtherSpeakers: boolean;
}

export function ParagraphMenu({
  segment,
  timecode,
  canRestructure,
  isFirst,
  hasOtherSpeakers,
}: ParagraphMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useScreenScope();
  const { projectId } = useLocalProject().sync;
  const isProjectComplete = useIsProjectComplete();
  const saveTranscript = useSaveTranscript(segment.language);
  const { id: segmentId, speaker } = segment;

  const joinWithPrevious = (): Promise<boolean> =>
    saveTranscript(({ segments }) => {
      const index = segments.findIndex(({ id }) => id === segmentId);
      return index > 0 ? joinSegments(segments[index - 1], segments[index]) : NO_CHANGES;
    });

  const deleteParagraph = async (): Promise<void> => {
    if (await saveTranscript(() => deleteSegment(segment)))
      showToast('info', t('transcript.paragraph.deleted'));
  };

  const speakerActions: (MenuAction | false)[] = [
    {
      icon: User,
      label: t('transcript.speaker.change'),
      onPress: () => store.setState({ dialog: { kind: 'reassignParagraph', segmentId } }),
    },
    {
      icon: UserPen,
      label: t('transcript.speaker.rename'),
      isDisabled: !isProjectComplete,
      onPress: () => store.setState({ dialog: { kind: 'renameSpeaker', speaker } }),
    },
    hasOtherSpeakers && {
      icon: Users,
      label: t('transcript.speaker.merge'),
      isDisabled: !isProjectComplete,
      onPress: () => store.setState({ dialog: { kind: 'mergeSpeaker', speaker } }),
    },
  ];

  return (
    <ActionMenu
      label={t('transcript.paragraph.menu', { timecode })}
      actions={[
        ...(canRestructure ? speakerActions : []),
        canRestructure &&
          !isFirst && {
            icon: Merge,
            label: t('transcript.paragraph.join'),
            onPress: joinWithPrevious,
          },
        {
          icon: History,
          label: t('transcript.history'),
          onPress: () => navigation.navigate('History', { projectId, segmentId }),
        },
        canRestructure && {
          icon: Trash,
          label: t('transcript.paragraph.delete'),
          isDestructive: true,
          onPress: deleteParagraph,
        },
      ]}
    />
  );
}
