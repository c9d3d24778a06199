import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button.tsx';
import { DiscardGuard } from '../../components/DiscardGuard.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { FileSources } from '../../components/import/FileSources.tsx';
import { ErrorNotice, Notice } from '../../components/Notice.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { StepBar } from '../../components/StepBar.tsx';
import { getRecognitionOptions } from '../../config/recognitionForm.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useDraftImport } from '../../hooks/useDraftImport.ts';
import { useImportSelection } from '../../hooks/useImportSelection.ts';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import type { EditPackageClip } from '../../services/api/schema.ts';
import { ClipChecklist } from './ClipChecklist.tsx';
import { DEFAULT_IMPORT_VALUES, importFormSchema, type ImportFormValues } from './importForm.ts';
import { ImportOptions } from './ImportOptions.tsx';
import { PickedFiles } from './PickedFiles.tsx';

export function ImportScreen({ navigation }: MainScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isUnavailable = useServerInfo().data?.transcriptionLanguages.length === 0;
  const form = useForm({
    resolver: zodResolver(importFormSchema),
    defaultValues: DEFAULT_IMPORT_VALUES,
  });
  const { errors, dirtyFields } = form.formState;
  const draftImport = useDraftImport();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [languageOffsetY, setLanguageOffsetY] = useState(0);

  const selection = useImportSelection();
  const { mediaFiles, picker } = selection;
  const [excludedClips, setExcludedClips] = useState<ReadonlySet<EditPackageClip>>(new Set());
  const clips = selection.editPackages.flatMap((editPackage) => editPackage.clips);
  const includedClips = clips.filter((clip) => !excludedClips.has(clip));
  const hasFiles = mediaFiles.length + clips.length > 0;
  const canContinue =
    isOnline &&
    !isUnavailable &&
    picker.status !== 'busy' &&
    mediaFiles.length + includedClips.length > 0;

  function createDrafts(values: ImportFormValues): void {
    const request = {
      mediaFiles,
      clips: includedClips,
      options: { language: values.language, ...getRecognitionOptions(values) },
      transcribesWholeFile: values.transcribesWholeFile,
      defaultFramesPerSecond: values.audioFramesPerSecond,
    };
    draftImport.mutate(request, {
      onSuccess: ({ projectIds, hasAllMedia }) =>
        navigation.replace(hasAllMedia ? 'Checkout' : 'ClipMedia', { projectIds }),
    });
  }

  function submitForm(): void {
    void form.handleSubmit(createDrafts, ({ language }) => {
      if (language) scrollViewRef.current?.scrollTo({ y: languageOffsetY });
    })();
  }

  const footer = (
    <>
      {errors.language?.message ? <Notice tone="error" message={errors.language.message} /> : null}
      <ErrorNotice error={draftImport.error} />
      <Button
        label={t('mediaImport.next')}
        isDisabled={!canContinue}
        isLoading={draftImport.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <ScrollScreen title={t('mediaImport.title')} footer={footer} scrollViewRef={scrollViewRef}>
      <StepBar stepNumber={1} stepCount={2} />
      {isUnavailable && (
        <Notice tone="warning" message={t('mediaImport.transcriptionUnavailable')} />
      )}
      <FileSources picker={picker} onPick={selection.addFiles} />
      {!hasFiles && (
        <EmptyState title={t('mediaImport.emptyTitle')} message={t('mediaImport.emptyMessage')} />
      )}
      <PickedFiles selection={selection} />
      {clips.length > 0 && (
        <ClipChecklist clips={clips} excludedClips={excludedClips} onChange={setExcludedClips} />
      )}
      {hasFiles && !isUnavailable && (
        <FormProvider {...form}>
          <ImportOptions
            hasAudioFile={mediaFiles.some(({ hasVideo }) => !hasVideo)}
            hasEditPackage={clips.length > 0}
            onLanguageLayout={setLanguageOffsetY}
          />
        </FormProvider>
      )}
      <DiscardGuard
        title={t('mediaImport.discardTitle')}
        message={t('mediaImport.discardMessage')}
        isActive={Boolean(dirtyFields.termsText) || draftImport.isPending}
      />
    </ScrollScreen>
  );
}
