import Volume2 from 'lucide-react-native/icons/volume-2';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button.tsx';
import { ConfirmDialog } from '../../../components/ConfirmDialog.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { useScreenScope } from '../screenScope.ts';
import { isDraftChanged } from './paragraphDraft.ts';

/** The header's actions while a paragraph is being edited. */
export function DraftActions({ onDone }: { onDone: () => void }): ReactNode {
  const { t } = useTranslation();
  const { store, playback } = useScreenScope();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const playParagraph = (): void => {
    const { draft } = store.getState();
    if (draft) playback.playRanges([draft.baseRow], { isLooping: false });
  };
  const discardDraft = (): void => store.setState({ draft: null });
  const cancelEditing = (): void => {
    const { draft } = store.getState();
    if (draft && isDraftChanged(draft)) setIsConfirmingDiscard(true);
    else discardDraft();
  };

  return (
    <>
      <IconButton icon={Volume2} label={t('transcript.paragraph.play')} onPress={playParagraph} />
      <IconButton icon={X} label={t('transcript.paragraph.cancel')} onPress={cancelEditing} />
      <Button variant="text" label={t('common.done')} onPress={onDone} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          isDestructive
          title={t('transcript.paragraph.discardTitle')}
          message={t('transcript.paragraph.discardMessage')}
          confirmLabel={t('common.discard')}
          onConfirm={discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
