import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { EmptyState } from '../../components/EmptyState.tsx';
import { ErrorNotice } from '../../components/Notice.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useFileExport, useVideoExports } from '../../hooks/useFileExport.ts';
import { useCanPerform, useProject } from '../../hooks/useOpenProject.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { DestinationList } from './DestinationList.tsx';
import { ExportActions } from './ExportActions.tsx';
import { LanguagePicker } from './LanguagePicker.tsx';
import { RunningExport } from './RunningExport.tsx';
import { useExportSettings } from './useExportSettings.ts';
import { VideoExportCard } from './VideoExportCard.tsx';

/** At this distance from the top, an expanded card fits above the footer on a small phone. */
const EXPANDED_CARD_TOP = 160;

function ExportForm({ initialLanguage }: { initialLanguage: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const settings = useExportSettings(initialLanguage);
  const { progress, error, exportFile, shareExport, cancelExport } = useFileExport();
  const runningJobId = progress?.stage === 'rendering' ? progress.job.id : null;
  const videoExports = useVideoExports().filter(({ id }) => id !== runningJobId);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToCard = (offsetY: number): void =>
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offsetY - EXPANDED_CARD_TOP) });

  const footer = progress ? (
    <RunningExport progress={progress} onCancel={cancelExport} />
  ) : (
    <>
      <ErrorNotice error={error} />
      <ExportActions settings={settings} onExport={exportFile} />
    </>
  );
  return (
    <ScrollScreen title={t('fileExport.title')} footer={footer} scrollViewRef={scrollViewRef}>
      {videoExports.map((job) => (
        <VideoExportCard
          key={job.id}
          job={job}
          isDisabled={!isOnline || progress !== null}
          onShare={() => shareExport(job)}
        />
      ))}
      <LanguagePicker settings={settings} />
      <DestinationList settings={settings} onCardExpanded={scrollToCard} />
    </ScrollScreen>
  );
}

/** A viewer gets here only if the owner changes their role while the screen is open. */
function ExportRoleGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { ownerName } = useProject();
  const canExport = useCanPerform('export');
  if (canExport) return children;
  return (
    <ScrollScreen title={t('fileExport.title')}>
      <EmptyState
        title={t('fileExport.viewerTitle')}
        message={t('fileExport.viewerMessage', { ownerName })}
      />
    </ScrollScreen>
  );
}

export function ExportScreen({ route }: MainScreenProps<'Export'>): ReactNode {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <ExportRoleGate>
        <ExportForm initialLanguage={route.params.language} />
      </ExportRoleGate>
    </OpenProjectGate>
  );
}
