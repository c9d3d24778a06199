import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { SyncIndicator } from '../../components/SyncIndicator.tsx';
import { TranslationBanner } from '../../components/TranslationBanner.tsx';
import { useProject, useRows } from '../../hooks/useOpenProject.ts';
import { usePlayback } from '../../hooks/usePlayback.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { AnnotationList } from './annotations/AnnotationList.tsx';
import { FindBar } from './editing/FindBar.tsx';
import { HiddenWhile } from './HiddenWhile.tsx';
import { ProjectBottomBar } from './ProjectBottomBar.tsx';
import { ProjectDialog } from './ProjectDialog.tsx';
import { ProjectFrame } from './ProjectFrame.tsx';
import { ProjectMenu } from './ProjectMenu.tsx';
import { ProjectPlayer } from './ProjectPlayer.tsx';
import { DownloadStatus, TranscriptionStatus } from './ProjectStatus.tsx';
import { ProjectTabs } from './ProjectTabs.tsx';
import { createScreenStore, isTyping, ScreenScopeContext, useScreenState } from './screenScope.ts';
import { TranscriptTab } from './transcript/TranscriptTab.tsx';
import { WordMenu } from './transcript/WordMenu.tsx';
import { TranscriptActions } from './TranscriptActions.tsx';

/** Falls back to the source language if the project lacks that translation. A draft keeps its own. */
function useSelectedLanguage(requestedLanguage: string | undefined): string {
  const project = useProject();
  const translation = useRows('translations').find(
    ({ language }) => language === requestedLanguage,
  );
  const language = translation?.language ?? project.language;
  return useScreenState(({ draft }) => draft?.baseRow.language ?? language);
}

function ProjectLayout({ navigation, route }: MainScreenProps<'Project'>): ReactNode {
  const project = useProject();
  const language = useSelectedLanguage(route.params.language);
  const { showsAnnotations = false } = route.params;
  const visibleLanguage = showsAnnotations ? null : language;
  const isSearching = useScreenState(({ search }) => search !== null);

  const headerActions = (
    <>
      <SyncIndicator projectId={project.id} />
      {!showsAnnotations && <TranscriptActions language={language} />}
      <ProjectMenu isSourceVisible={visibleLanguage === project.language} />
    </>
  );

  return (
    <ProjectFrame language={language} headerActions={headerActions}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        <ProjectPlayer />
        {isSearching && <FindBar language={language} />}
        <HiddenWhile condition={isTyping}>
          <ProjectTabs
            selectedLanguage={visibleLanguage}
            onSelectLanguage={(code) =>
              navigation.setParams({ language: code, showsAnnotations: false })
            }
            onSelectAnnotations={() => navigation.setParams({ showsAnnotations: true })}
          />
          <TranscriptionStatus />
          <DownloadStatus />
          {!showsAnnotations && <TranslationBanner language={language} />}
        </HiddenWhile>
        {showsAnnotations ? (
          <AnnotationList
            language={language}
            onShowTranscript={() => navigation.setParams({ showsAnnotations: false })}
          />
        ) : (
          <TranscriptTab language={language} />
        )}
        <HiddenWhile condition={isTyping}>
          <ProjectBottomBar selectedLanguage={language} />
        </HiddenWhile>
      </KeyboardAvoidingView>
      <WordMenu />
      <ProjectDialog language={language} />
    </ProjectFrame>
  );
}

function ScreenScopeProvider({
  frame,
  children,
}: {
  frame: number | undefined;
  children: ReactNode;
}): ReactNode {
  const playback = usePlayback(frame);
  const [scope] = useState(() => ({ store: createScreenStore(), playback }));
  useEffect(() => {
    if (frame !== undefined) playback.seekToFrame(frame);
  }, [playback, frame]);
  return <ScreenScopeContext value={scope}>{children}</ScreenScopeContext>;
}

export function ProjectScreen(props: MainScreenProps<'Project'>): ReactNode {
  const { projectId, frame } = props.route.params;
  return (
    <OpenProjectGate projectId={projectId}>
      <ScreenScopeProvider frame={frame}>
        <ProjectLayout {...props} />
      </ScreenScopeProvider>
    </OpenProjectGate>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
