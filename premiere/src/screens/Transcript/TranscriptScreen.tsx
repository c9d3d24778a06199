import type { UseQueryResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { hasErrorCode } from '../../../../app/services/api/ApiError.ts';
import { type ProjectContent } from '../../../../app/services/sync/projectContent.ts';
import { getLanguageName, listReadyLanguages } from '../../../../core/languages.ts';
import { Dropdown } from '../../components/inputs.tsx';
import { QueryStatus } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { TEXTS } from '../../texts.ts';
import type { ScreenProps } from '../routes.ts';
import { FindBar, PageBar } from './ReaderControls.tsx';
import { SendBar } from './SendBar.tsx';
import { TranscriptPage } from './TranscriptPage.tsx';
import { usePremiereActions } from './usePremiereActions.ts';
import { useReplica } from './useReplica.ts';
import { useTranscriptReader } from './useTranscriptReader.ts';

interface LoadedTranscriptProps {
  content: ProjectContent;
  contentQuery: UseQueryResult<ProjectContent>;
  onBack(): void;
}

function LoadedTranscript({ content, contentQuery, onBack }: LoadedTranscriptProps): ReactNode {
  const { project, rows } = content;
  const languages = listReadyLanguages(project, rows.translations);
  const [requestedLanguage, setRequestedLanguage] = useState(project.language);
  const language = languages.includes(requestedLanguage) ? requestedLanguage : project.language;
  const reader = useTranscriptReader(rows.segments, language);
  const actions = usePremiereActions(project, async () => {
    const { data: latestContent } = await contentQuery.refetch({ throwOnError: true });
    return latestContent ?? content;
  });

  function changeLanguage(code: string): void {
    setRequestedLanguage(code);
    actions.clearOutcome();
  }

  const languageDropdown = languages.length > 1 && (
    <div className="language-dropdown">
      <Dropdown
        label={TEXTS.transcript.language}
        value={language}
        options={languages.map((code) => ({ value: code, label: getLanguageName(code) }))}
        onChange={changeLanguage}
      />
    </div>
  );

  return (
    <Screen
      title={project.title}
      onBack={onBack}
      headerEnd={languageDropdown}
      toolbar={
        <>
          <QueryStatus query={contentQuery} />
          <FindBar reader={reader} />
          <PageBar reader={reader} timebase={project.timebase} />
        </>
      }
      footer={<SendBar project={project} language={language} actions={actions} />}
      contentKey={`${language}/${reader.pageIndex}`}
    >
      <TranscriptPage
        reader={reader}
        timebase={project.timebase}
        onSeek={(frame) => actions.runAction({ kind: 'seek', frame })}
      />
    </Screen>
  );
}

export function TranscriptScreen({
  projectId,
  navigate,
}: ScreenProps & { projectId: string }): ReactNode {
  const contentQuery = useReplica(projectId);
  const showProjects = (): void => navigate({ name: 'Projects' });

  if (!contentQuery.data || hasErrorCode(contentQuery.error, 'project_not_found')) {
    return (
      <Screen title={t('common.project')} onBack={showProjects}>
        <QueryStatus query={contentQuery} />
      </Screen>
    );
  }
  return (
    <LoadedTranscript
      content={contentQuery.data}
      contentQuery={contentQuery}
      onBack={showProjects}
    />
  );
}
