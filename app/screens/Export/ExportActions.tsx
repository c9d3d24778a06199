import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.tsx';
import { Notice } from '../../components/Notice.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useIsProjectComplete, useProject } from '../../hooks/useOpenProject.ts';
import type { ExportRequest } from '../../services/exports/exportJobs.ts';
import { useBlockingCues, useEmptyFileReason, type ExportSettings } from './useExportSettings.ts';

interface ExportActionsProps {
  settings: ExportSettings;
  onExport: (request: ExportRequest) => void;
}

/** The Export button, with the reason when it is blocked or disabled. */
export function ExportActions({ settings, onExport }: ExportActionsProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: projectId } = useProject();
  const isOnline = useIsOnline();
  const isProjectComplete = useIsProjectComplete();
  const blockingCues = useBlockingCues(settings);
  const emptyFileReason = useEmptyFileReason(settings);
  const { language, options, file } = settings;
  const request = { format: file.format, language, options };

  if (isOnline && blockingCues.length > 0) {
    const frame = blockingCues[0].startFrame;
    return (
      <>
        <Notice
          tone="error"
          message={t('fileExport.blocked', { count: blockingCues.length })}
          action={{
            label: t('fileExport.exportAnyway'),
            onPress: () => onExport({ ...request, overridesCueErrors: true }),
          }}
        />
        <Button
          label={t('fileExport.fixSubtitles')}
          onPress={() => navigation.navigate('SubtitleEditor', { projectId, language, frame })}
        />
      </>
    );
  }

  const disabledReason = isOnline ? isProjectComplete && emptyFileReason : 'offline';
  return (
    <>
      {disabledReason && <Notice tone="info" message={t(`fileExport.${disabledReason}`)} />}
      <Button
        label={t('fileExport.exportFormat', { format: t(`fileExport.formats.${file.format}`) })}
        isDisabled={Boolean(disabledReason)}
        onPress={() => onExport(request)}
      />
    </>
  );
}
