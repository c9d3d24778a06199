import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { MediaPlayer } from '../../components/player/MediaPlayer.tsx';
import { PlayerControls } from '../../components/player/PlayerControls.tsx';
import { Scrubber } from '../../components/player/Scrubber.tsx';
import { Screen } from '../../components/Screen.tsx';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { CuePreview } from './CuePreview.tsx';
import { CueList } from './cues/CueList.tsx';
import { EditorDialog, type DialogName } from './dialogs/EditorDialog.tsx';
import { DraftGuard } from './editing/DraftGuard.tsx';
import { EditorScopeContext, useCreateEditorScope, useEditorScope } from './editing/editorScope.ts';
import { TrackProvider } from './editing/TrackProvider.tsx';
import { EditorToolbar } from './EditorToolbar.tsx';
import { HeaderActions } from './HeaderActions.tsx';
import { Timeline } from './timeline/Timeline.tsx';
import { useEditorLayout } from './useEditorLayout.ts';

function SubtitleEditor(): ReactNode {
  const { t } = useTranslation();
  const { trackCommands, playback, context, sourceLanguage } = useEditorScope();
  const { keyboardHeight, isCompact, pictureHeight } = useEditorLayout();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const title = t('subtitles.title', { language: getLanguageName(context.language) });

  const fixProblems = async (): Promise<void> => {
    if (sourceLanguage) setDialogName('fixTranslation');
    else await trackCommands.fixProblems();
  };

  return (
    <Screen
      title={isCompact && keyboardHeight > 0 ? undefined : title}
      headerActions={<HeaderActions onOpenDialog={setDialogName} />}
    >
      <MediaPlayer playback={playback} height={pictureHeight}>
        <CuePreview />
        {!isCompact && (
          <View style={styles.scrubber}>
            <Scrubber playback={playback} />
          </View>
        )}
      </MediaPlayer>
      <View style={isCompact && styles.hidden}>
        <PlayerControls playback={playback} />
        <Timeline />
      </View>
      <CueList />
      <EditorToolbar onFixProblems={fixProblems} />
      {dialogName && <EditorDialog name={dialogName} onChange={setDialogName} />}
    </Screen>
  );
}

interface EditorScopeProviderProps {
  language: string;
  initialFrame: number | undefined;
  children: ReactNode;
}

function EditorScopeProvider({
  language,
  initialFrame,
  children,
}: EditorScopeProviderProps): ReactNode {
  const scope = useCreateEditorScope(language, initialFrame);
  return <EditorScopeContext value={scope}>{children}</EditorScopeContext>;
}

export function SubtitleEditorScreen({ route }: MainScreenProps<'SubtitleEditor'>): ReactNode {
  const { projectId, language, frame } = route.params;
  return (
    <OpenProjectGate projectId={projectId}>
      <EditorScopeProvider key={`${language}/${frame}`} language={language} initialFrame={frame}>
        <TrackProvider>
          <SubtitleEditor />
        </TrackProvider>
        <DraftGuard />
      </EditorScopeProvider>
    </OpenProjectGate>
  );
}

const styles = StyleSheet.create({
  // Mirrored, so that its track runs along the top of the picture, clear of the subtitle.
  scrubber: { position: 'absolute', top: 0, left: 0, right: 0, transform: [{ scaleY: -1 }] },
  hidden: { display: 'none' },
});
