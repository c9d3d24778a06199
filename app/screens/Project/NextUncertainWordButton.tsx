import SpellCheck from 'lucide-react-native/icons/spell-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguageRows } from '../../../core/sync/language-rows.ts';
import { findNextLowConfidenceWord } from '../../../core/transcript/confidence.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { showToast } from '../../components/toasts.ts';
import { useLocalProject } from '../../hooks/useOpenProject.ts';
import { useScreenScope } from './screenScope.ts';

export function NextUncertainWordButton({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const { playback } = useScreenScope();
  const { sync } = useLocalProject();

  const seekToNextWord = (): void => {
    const segments = getLanguageRows(sync.store.getState().content?.rows.segments ?? [], language);
    const position = findNextLowConfidenceWord(segments, playback.getFrame());
    if (!position) return showToast('success', t('transcript.noUncertainWords'));
    playback.seekToFrame(segments[position.segmentIndex].words[position.wordIndex].startFrame);
  };
  return (
    <IconButton
      icon={SpellCheck}
      label={t('transcript.nextUncertainWord')}
      onPress={seekToNextWord}
    />
  );
}
