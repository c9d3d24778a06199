import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen } from '../../components/Screen.tsx';
import { useProject } from '../../hooks/useOpenProject.ts';
import { DraftActions } from './editing/DraftActions.tsx';
import { useDraftSaving } from './editing/useDraftSaving.ts';
import { HiddenWhile } from './HiddenWhile.tsx';
import { hasDraft, useScreenState } from './screenScope.ts';
import { useBackNavigation } from './useBackNavigation.ts';

interface ProjectFrameProps {
  language: string;
  headerActions: ReactNode;
  children: ReactNode;
}

/** The screen's header and Back behaviour. While a paragraph is being edited, both act on it. */
export function ProjectFrame({ language, headerActions, children }: ProjectFrameProps): ReactNode {
  const { t } = useTranslation();
  const { title } = useProject();
  const isEditing = useScreenState(hasDraft);
  const finishDraft = useDraftSaving(language);
  useBackNavigation(finishDraft);
  return (
    <Screen
      title={isEditing ? t('transcript.paragraph.edit') : title}
      headerActions={
        <>
          {isEditing && <DraftActions onDone={finishDraft} />}
          <HiddenWhile condition={hasDraft} style={styles.actions}>
            {headerActions}
          </HiddenWhile>
        </>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
});
