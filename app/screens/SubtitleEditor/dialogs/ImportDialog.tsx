import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../../core/duration.ts';
import { convertFrameToSeconds } from '../../../../core/frames.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { SwitchRow } from '../../../components/ListRow.tsx';
import { ErrorNotice, Notice } from '../../../components/Notice.tsx';
import { useBlockingTask } from '../../../hooks/useBlockingTask.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { useSubtitleFilePicker, type PickedSubtitleFile } from './useSubtitleFilePicker.ts';

interface ImportDialogProps {
  editedCueCount: number;
  onClose: () => void;
}

function ImportConfirmation({
  file,
  editedCueCount,
  onClose,
}: ImportDialogProps & { file: PickedSubtitleFile }): ReactNode {
  const { t } = useTranslation();
  const { trackCommands, context } = useEditorScope();
  const [subtractsOffset, setSubtractsOffset] = useState(true);
  const offsetFrames = subtractsOffset ? file.offsetFrames : 0;
  const cues = file.cues.map(({ startFrame, endFrame, text }) => ({
    startFrame: startFrame - offsetFrames,
    endFrame: endFrame - offsetFrames,
    text,
  }));
  const pastEndCount = cues.filter((cue) => cue.endFrame > context.frameCount).length;
  const cueImport = useBlockingTask(async () => {
    if (await trackCommands.importCues(cues)) onClose();
  });

  return (
    <AppDialog
      title={t('subtitles.fileImport.title')}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('subtitles.fileImport.confirm'),
          isLoading: cueImport.isRunning,
          onPress: cueImport.runTask,
        },
      ]}
    >
      <AppText>
        {t('subtitles.fileImport.summary', {
          count: cues.length,
          fileName: file.fileName,
          language: getLanguageName(context.language),
        })}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {t('subtitles.fileImport.explanation')}
      </AppText>
      {file.offsetFrames > 0 && (
        <SwitchRow
          label={t('subtitles.fileImport.offset', {
            time: formatDuration(convertFrameToSeconds(file.offsetFrames, context.frameRate)),
          })}
          description={t('subtitles.fileImport.offsetDescription')}
          value={subtractsOffset}
          onValueChange={setSubtractsOffset}
        />
      )}
      {editedCueCount > 0 && (
        <Notice
          tone="warning"
          message={t('subtitles.fileImport.editedCues', { count: editedCueCount })}
        />
      )}
      {pastEndCount > 0 && (
        <Notice
          tone="warning"
          message={t('subtitles.fileImport.pastEnd', { count: pastEndCount })}
        />
      )}
    </AppDialog>
  );
}

/** Opens the file picker, then explains what the file would replace before anything is saved. */
export function ImportDialog(props: ImportDialogProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: pickFile, data: file, error } = useSubtitleFilePicker(props.onClose);
  useEffect(() => pickFile(), [pickFile]);
  if (file) return <ImportConfirmation {...props} file={file} />;

  return (
    <AppDialog
      title={t('subtitles.fileImport.title')}
      onDismiss={props.onClose}
      actions={[
        { label: t('common.cancel'), onPress: props.onClose },
        { label: t('subtitles.fileImport.chooseFile'), isLoading: !error, onPress: pickFile },
      ]}
    >
      {error ? (
        <ErrorNotice error={error} />
      ) : (
        <AppText color="secondaryText">{t('subtitles.fileImport.reading')}</AppText>
      )}
    </AppDialog>
  );
}
