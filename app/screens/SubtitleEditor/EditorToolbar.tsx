import ArrowDownToDot from 'lucide-react-native/icons/arrow-down-to-dot';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Merge from 'lucide-react-native/icons/merge';
import Repeat from 'lucide-react-native/icons/repeat';
import Scissors from 'lucide-react-native/icons/scissors';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Cue } from '../../../core/model.ts';
import { BottomBar, BottomBarItem } from '../../components/BottomBar.tsx';
import { useBlockingTask } from '../../hooks/useBlockingTask.ts';
import { useIsProjectComplete } from '../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../hooks/usePlayback.ts';
import { useStableCallback } from '../../hooks/useStableCallback.ts';
import { useEditorScope } from './editing/editorScope.ts';
import { useTrack } from './editing/TrackProvider.tsx';
import { useEditorLayout } from './useEditorLayout.ts';

const MemoizedBarItem = memo(BottomBarItem);

/** Every edit gives the items a new `onPress`. This keeps that from redrawing their icons. */
function ToolbarItem({ onPress, ...props }: ComponentProps<typeof BottomBarItem>): ReactNode {
  const handlePress = useStableCallback(onPress);
  return <MemoizedBarItem {...props} onPress={handlePress} />;
}

function LoopItem(): ReactNode {
  const { t } = useTranslation();
  const { playback } = useEditorScope();
  const { selectedCue: cue } = useTrack();
  const isLooping = usePlaybackState(playback, (state) => state.playlist !== null);
  const isReady = usePlaybackState(playback, (state) => state.mediaStatus === 'ready');

  const toggleLoop = (): void => {
    if (isLooping) playback.stopRanges();
    else if (cue) playback.playRanges([cue], { isLooping: true });
  };

  return (
    <ToolbarItem
      icon={isLooping ? CircleStop : Repeat}
      label={t(isLooping ? 'subtitles.toolbar.stopLoop' : 'subtitles.toolbar.loop')}
      isDisabled={!cue || !isReady || cue.startFrame >= playback.frameCount}
      onPress={toggleLoop}
    />
  );
}

interface EditorToolbarProps {
  onFixProblems: () => Promise<unknown>;
}

function FixItem({ onFixProblems }: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const isComplete = useIsProjectComplete();
  const count = useTrack().severities.filter(Boolean).length;
  const { isRunning, runTask } = useBlockingTask(onFixProblems);
  const idleLabel =
    count > 0 ? t('subtitles.toolbar.fix', { count }) : t('subtitles.toolbar.noIssues');
  return (
    <ToolbarItem
      icon={count > 0 ? WandSparkles : CircleCheck}
      label={isRunning ? t('subtitles.toolbar.fixing') : idleLabel}
      isDisabled={count === 0 || !isComplete || isRunning}
      onPress={runTask}
    />
  );
}

function ProblemItems(props: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { session, canEdit } = useEditorScope();
  const { cues, severities, selectedIndex } = useTrack();
  const hasErrors = severities.includes('error');
  // Errors block export, so they come before warnings and outdated cues.
  const needsAttention = (cue: Cue, index: number): boolean =>
    hasErrors ? severities[index] === 'error' : severities[index] !== null || cue.isOutdated;
  const nextCue =
    cues.find((cue, index) => index > selectedIndex && needsAttention(cue, index)) ??
    cues.find(needsAttention);
  return (
    <>
      <ToolbarItem
        icon={ArrowDownToDot}
        label={t(hasErrors ? 'subtitles.toolbar.nextError' : 'subtitles.toolbar.nextIssue')}
        isDisabled={!nextCue}
        onPress={() => nextCue && session.showCue(nextCue)}
      />
      {canEdit && <FixItem {...props} />}
    </>
  );
}

/** The actions on the selected cue. The bar stays above the keyboard. */
export function EditorToolbar(props: EditorToolbarProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { cueCommands, canEdit } = useEditorScope();
  const { keyboardHeight } = useEditorLayout();
  const { cues, selectedIndex } = useTrack();
  return (
    <View style={{ paddingBottom: Math.max(0, keyboardHeight - insets.bottom) }}>
      <BottomBar>
        {canEdit && (
          <>
            <ToolbarItem
              icon={Scissors}
              label={t('subtitles.toolbar.split')}
              isDisabled={selectedIndex < 0}
              onPress={() => void cueCommands.splitAtCursor()}
            />
            <ToolbarItem
              icon={Merge}
              label={t('subtitles.toolbar.merge')}
              isDisabled={selectedIndex < 0 || selectedIndex === cues.length - 1}
              onPress={() => void cueCommands.mergeWithNext()}
            />
          </>
        )}
        <LoopItem />
        {keyboardHeight > 0 ? (
          <ToolbarItem icon={Check} label={t('common.done')} onPress={Keyboard.dismiss} />
        ) : (
          <ProblemItems {...props} />
        )}
      </BottomBar>
    </View>
  );
}
