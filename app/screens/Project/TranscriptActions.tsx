import Redo2 from 'lucide-react-native/icons/redo-2';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton.tsx';
import { useCanPerform } from '../../hooks/useOpenProject.ts';
import { useUndo } from '../../hooks/useProjectEditing.ts';
import { useScreenScope, useScreenState } from './screenScope.ts';

/** The header's undo, redo and find buttons. Undo and redo appear with the first edit. */
export function TranscriptActions({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const { store, playback } = useScreenScope();
  const canEdit = useCanPerform('edit');
  const isSearching = useScreenState(({ search }) => search !== null);
  const { canUndo, canRedo, undoEdit, redoEdit } = useUndo({ collection: 'segments', language });

  const openSearch = (): void => {
    playback.pause();
    store.setState({ search: { matchesBySegmentId: new Map() }, selection: null });
  };

  return (
    <>
      {canEdit && (canUndo || canRedo) && (
        <>
          <IconButton
            icon={Undo2}
            label={t('common.undo')}
            isDisabled={!canUndo}
            onPress={undoEdit}
          />
          <IconButton
            icon={Redo2}
            label={t('common.redo')}
            isDisabled={!canRedo}
            onPress={redoEdit}
          />
        </>
      )}
      {isSearching ? (
        <IconButton
          icon={X}
          label={t('transcript.find.close')}
          onPress={() => store.setState({ search: null })}
        />
      ) : (
        <IconButton icon={Search} label={t('transcript.find.open')} onPress={openSearch} />
      )}
    </>
  );
}
