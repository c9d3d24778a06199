import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { findLastStartedIndex } from '../../../../core/frames.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { addSegment } from '../../../../core/transcript/paragraphs.ts';
import { listSpeakers } from '../../../../core/transcript/speakers.ts';
import { ChipGroup } from '../../../components/ChipGroup.tsx';
import { getDirectionStyle } from '../../../components/LanguageText.tsx';
import { useLanguageRows, useProject } from '../../../hooks/useOpenProject.ts';
import { ProtectedPromptDialog } from '../ProtectedPromptDialog.tsx';
import { paragraphTextSchema } from './paragraphDraft.ts';
import { useSaveTranscript } from './useSaveTranscript.ts';

/** Adds speech that the recogniser missed to the transcript, at `frame`. */
export function AddParagraphDialog({
  frame,
  onClose,
}: {
  frame: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language, timebase } = useProject();
  const segments = useLanguageRows('segments', language);
  const saveTranscript = useSaveTranscript(language);
  const nearestSegment = segments.at(Math.max(0, findLastStartedIndex(segments, frame)));
  const [speaker, setSpeaker] = useState(
    nearestSegment?.speaker ?? t('transcript.speaker.defaultName'),
  );
  return (
    <ProtectedPromptDialog
      title={t('transcript.paragraph.addTitle', { timecode: formatTimecode(frame, timebase) })}
      field={{
        label: t('transcript.paragraph.text'),
        multiline: true,
        style: getDirectionStyle(language),
      }}
      schema={paragraphTextSchema}
      onSubmit={(text) =>
        saveTranscript((transcript) => addSegment(transcript, { frame, speaker, text }, randomUUID))
      }
      onClose={onClose}
    >
      <ChipGroup
        options={listSpeakers(segments).map((name) => ({ value: name, label: name }))}
        selectedValue={speaker}
        onSelect={setSpeaker}
      />
    </ProtectedPromptDialog>
  );
}
