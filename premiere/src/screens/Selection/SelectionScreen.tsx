import { useMutation, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { findOrCreateDraft, inspectSelection } from '../../clips/selection.ts';
import { Button } from '../../components/Button.tsx';
import { ErrorNotice, QueryStatus } from '../../components/Notice.tsx';
import { Screen } from '../../components/Screen.tsx';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';
import type { ScreenProps } from '../routes.ts';
import { LanguageField } from './LanguageField.tsx';
import { SelectionList } from './SelectionList.tsx';

export function SelectionScreen({ navigate }: ScreenProps): ReactNode {
  const scope = useAccountScope();
  const [language, setLanguage] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const selectionQuery = useQuery({
    queryKey: ['selection'],
    queryFn: () => inspectSelection(scope),
    gcTime: 0,
  });
  const selection = selectionQuery.isSuccess ? selectionQuery.data : null;
  const acceptedClips = selection?.acceptedClips ?? [];

  const draftCreation = useMutation({
    async mutationFn() {
      const projectIds: string[] = [];
      for (const clip of acceptedClips)
        projectIds.push(await findOrCreateDraft(scope, clip, language));
      return projectIds;
    },
  });

  function submitSelection(): void {
    setIsSubmitted(true);
    if (!language) return;
    draftCreation.mutate(undefined, {
      onSuccess: (projectIds) => navigate({ name: 'Checkout', order: { projectIds, language } }),
    });
  }

  const footer = acceptedClips.length > 0 && (
    <>
      <LanguageField
        language={language}
        errorMessage={isSubmitted && !language ? t('mediaImport.languageRequired') : undefined}
        onChange={setLanguage}
      />
      <ErrorNotice error={draftCreation.error} />
      <Button
        variant="primary"
        label={TEXTS.selection.continueWith(acceptedClips.length)}
        isDisabled={draftCreation.isPending}
        onClick={submitSelection}
      />
    </>
  );

  return (
    <Screen
      title={TEXTS.selection.title}
      onBack={() => navigate({ name: 'Projects' })}
      footer={footer}
    >
      <QueryStatus query={selectionQuery} />
      {selection && (
        <>
          <SelectionList {...selection} />
          <Button label={TEXTS.selection.refresh} onClick={() => selectionQuery.refetch()} />
        </>
      )}
    </Screen>
  );
}
