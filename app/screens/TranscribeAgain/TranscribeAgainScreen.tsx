import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getLanguageName } from '../../../core/languages.ts';
import { Button } from '../../components/Button.tsx';
import { ConfirmDialog } from '../../components/ConfirmDialog.tsx';
import { SpokenLanguageGrid } from '../../components/import/SpokenLanguageGrid.tsx';
import { Notice } from '../../components/Notice.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { RecognitionFields } from '../../components/RecognitionFields.tsx';
import { ScrollScreen } from '../../components/Screen.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { getRecognitionOptions, recognitionFormSchema } from '../../config/recognitionForm.ts';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import { useServerInfo } from '../../hooks/useServerInfo.ts';
import { useUpdateOpenProject } from '../../hooks/useUpdateOpenProject.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';

function TranscribeAgainForm(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const project = useProject();
  const updateProject = useUpdateOpenProject();
  const availableCodes = useServerInfo().data?.transcriptionLanguages;
  const isOnline = useIsOnline();
  const [language, setLanguage] = useState(project.language);
  const [isConfirming, setIsConfirming] = useState(false);
  const form = useForm({
    resolver: zodResolver(recognitionFormSchema),
    defaultValues: { speakerCount: project.speakerCount, termsText: project.terms.join(', ') },
  });
  const isLanguageAvailable = availableCodes?.includes(language);

  const continueToCheckout = async (): Promise<void> => {
    await updateProject(getRecognitionOptions(form.getValues()));
    navigation.navigate('Checkout', {
      projectIds: [project.id],
      language,
      replacesTranscript: true,
    });
  };

  return (
    <ScrollScreen
      title={t('transcript.transcribeAgain.title')}
      footer={
        <Button
          label={t('transcript.transcribeAgain.next')}
          isDisabled={!isOnline || !isLanguageAvailable}
          onPress={form.handleSubmit(() => setIsConfirming(true))}
        />
      }
    >
      <Notice tone="accent" message={t('transcript.transcribeAgain.tip')} />
      <SectionTitle>{t('transcript.transcribeAgain.language')}</SectionTitle>
      {availableCodes?.length === 0 ? (
        <Notice tone="warning" message={t('transcript.transcribeAgain.unavailable')} />
      ) : (
        <SpokenLanguageGrid selectedCode={language} onSelect={setLanguage} />
      )}
      <FormProvider {...form}>
        <RecognitionFields />
      </FormProvider>
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('transcript.transcribeAgain.confirmTitle')}
          message={t('transcript.transcribeAgain.confirmMessage', {
            language: getLanguageName(project.language),
          })}
          confirmLabel={t('transcript.transcribeAgain.confirm')}
          onConfirm={continueToCheckout}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ScrollScreen>
  );
}

export function TranscribeAgainScreen({ route }: MainScreenProps<'TranscribeAgain'>): ReactNode {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <TranscribeAgainForm />
    </OpenProjectGate>
  );
}
