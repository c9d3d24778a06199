import { randomUUID } from 'expo-crypto';
import User from 'lucide-react-native/icons/user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasOverlap } from '../../../../core/frames.ts';
import { MAX_SPEAKER_NAME_LENGTH } from '../../../../core/limits.ts';
import {
  NO_CHANGES,
  type FrameRange,
  type RowChanges,
  type Segment,
} from '../../../../core/model.ts';
import {
  listSpeakers,
  reassignSegment,
  reassignWords,
  renameSpeaker,
} from '../../../../core/transcript/speakers.ts';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { ActionRow } from '../../../components/ListRow.tsx';
import { TextPromptDialog } from '../../../components/TextPromptDialog.tsx';
import { createRequiredTextSchema } from '../../../config/formSchemas.ts';
import { useLanguageRows } from '../../../hooks/useOpenProject.ts';
import { findWordRange } from '../wordRanges.ts';
import { useSaveTranscript } from './useSaveTranscript.ts';

const speakerNameSchema = createRequiredTextSchema(MAX_SPEAKER_NAME_LENGTH);

interface SpeakerDialogProps {
  language: string;
  onClose: () => void;
}

interface SpeakerPickerProps extends SpeakerDialogProps {
  title: string;
  /** When set, only the other existing speakers are offered. */
  mergedSpeaker?: string;
  buildChanges: (segments: readonly Segment[], speaker: string) => RowChanges<Segment>;
}

function SpeakerPicker({
  language,
  title,
  mergedSpeaker,
  buildChanges,
  onClose,
}: SpeakerPickerProps): ReactNode {
  const { t } = useTranslation();
  const saveTranscript = useSaveTranscript(language);
  const speakers = listSpeakers(useLanguageRows('segments', language));
  const [isAddingSpeaker, setIsAddingSpeaker] = useState(false);
  const saveSpeaker = (speaker: string): Promise<boolean> =>
    saveTranscript(({ segments }) => buildChanges(segments, speaker));

  if (isAddingSpeaker) {
    return (
      <TextPromptDialog
        title={t('transcript.speaker.new')}
        field={{ label: t('transcript.speaker.name'), autoCapitalize: 'words' }}
        schema={speakerNameSchema}
        onSubmit={saveSpeaker}
        onClose={onClose}
      />
    );
  }
  return (
    <AppDialog
      title={title}
      onDismiss={onClose}
      actions={[{ label: t('common.cancel'), onPress: onClose }]}
    >
      {speakers
        .filter((speaker) => speaker !== mergedSpeaker)
        .map((speaker) => (
          <ActionRow
            key={speaker}
            icon={User}
            label={speaker}
            onPress={async () => {
              if (await saveSpeaker(speaker)) onClose();
            }}
          />
        ))}
      {mergedSpeaker === undefined && (
        <ActionRow
          icon={UserPlus}
          label={t('transcript.speaker.new')}
          onPress={() => setIsAddingSpeaker(true)}
        />
      )}
    </AppDialog>
  );
}

export function RenameSpeakerDialog({
  speaker,
  language,
  onClose,
}: SpeakerDialogProps & { speaker: string }): ReactNode {
  const { t } = useTranslation();
  const saveTranscript = useSaveTranscript(language);
  return (
    <TextPromptDialog
      title={t('transcript.speaker.rename')}
      field={{
        label: t('transcript.speaker.name'),
        hint: t('transcript.speaker.renameHint'),
        autoCapitalize: 'words',
        selectTextOnFocus: true,
      }}
      initialText={speaker}
      schema={speakerNameSchema}
      onSubmit={(name) => saveTranscript(({ segments }) => renameSpeaker(segments, speaker, name))}
      onClose={onClose}
    />
  );
}

export function MergeSpeakerDialog({
  speaker,
  ...props
}: SpeakerDialogProps & { speaker: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SpeakerPicker
      {...props}
      title={t('transcript.speaker.mergeTitle', { speaker })}
      mergedSpeaker={speaker}
      buildChanges={(segments, otherSpeaker) => renameSpeaker(segments, speaker, otherSpeaker)}
    />
  );
}

export function ReassignParagraphDialog({
  segmentId,
  ...props
}: SpeakerDialogProps & { segmentId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <SpeakerPicker
      {...props}
      title={t('transcript.speaker.changeTitle')}
      buildChanges={(segments, speaker) => {
        const segment = segments.find(({ id }) => id === segmentId);
        return segment ? reassignSegment(segment, speaker) : NO_CHANGES;
      }}
    />
  );
}

export function ReassignRangeDialog({
  range,
  ...props
}: SpeakerDialogProps & { range: FrameRange }): ReactNode {
  const { t } = useTranslation();
  return (
    <SpeakerPicker
      {...props}
      title={t('transcript.speaker.changeTitle')}
      buildChanges={(segments, speaker) => ({
        savedRows: segments
          .filter((segment) => hasOverlap(segment, range))
          .map((segment) =>
            reassignWords(segment, findWordRange(segment, range), speaker, randomUUID),
          )
          .flatMap((changes) => changes.savedRows),
        deletedIds: [],
      })}
    />
  );
}
