import { randomUUID } from 'expo-crypto';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { splitSegment } from '../../../../core/transcript/paragraphs.ts';
import type { MenuAction } from '../../../components/ActionMenu.tsx';
import { useCanPerform } from '../../../hooks/useOpenProject.ts';
import type { AnnotationCollection } from '../annotations/annotationRows.ts';
import { createParagraphDraft } from '../editing/paragraphDraft.ts';
import { useSaveTranscript } from '../editing/useSaveTranscript.ts';
import { useScreenScope, type WordReference } from '../screenScope.ts';

/** Returns what the user's role allows them to do with a word. */
export function useWordActions({ segment, wordIndex }: WordReference): MenuAction[] {
  const { t } = useTranslation();
  const { store, playback } = useScreenScope();
  const canEdit = useCanPerform('edit');
  const saveTranscript = useSaveTranscript(segment.language);
  const word = segment.words[wordIndex];
  const canSplit = canEdit && wordIndex > 0 && segment.sourceText === null;

  const addAnnotation = (collection: AnnotationCollection): void =>
    store.setState({ dialog: { kind: 'addAnnotation', collection, range: word } });

  const startEditing = (): void => {
    store.setState({
      draft: createParagraphDraft({ segment, wordIndex }),
      selection: null,
      search: null,
    });
    playback.pause();
    playback.seekToFrame(word.startFrame);
  };

  const actions: (MenuAction | false)[] = [
    {
      icon: Bookmark,
      label: t('transcript.word.bookmark'),
      onPress: () => addAnnotation('bookmarks'),
    },
    canEdit && {
      icon: MessageSquare,
      label: t('transcript.word.note'),
      onPress: () => addAnnotation('notes'),
    },
    canEdit && { icon: Pencil, label: t('transcript.word.edit'), onPress: startEditing },
    canEdit && {
      icon: Highlighter,
      label: t('transcript.word.select'),
      onPress: () => store.setState({ selection: { anchor: word, range: word }, search: null }),
    },
    canSplit && {
      icon: Scissors,
      label: t('transcript.word.split'),
      onPress: () => saveTranscript(() => splitSegment(segment, wordIndex, randomUUID), segment),
    },
  ];
  return actions.filter((action) => action !== false);
}
