import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { formatFrameRate } from '../../../core/frames.ts';
import type { Timebase } from '../../../core/model.ts';
import { formatTimecode, supportsDropFrame } from '../../../core/timecode.ts';
import { SwitchRow } from '../../components/ListRow.tsx';
import type { TextFieldProps } from '../../components/TextField.tsx';
import { TextPromptDialog } from '../../components/TextPromptDialog.tsx';
import { TEXT_STYLES } from '../../constants/typography.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import { useUpdateOpenProject } from '../../hooks/useUpdateOpenProject.ts';
import { useScreenScope } from './screenScope.ts';
import { findFrameOfTypedTimecode, parseTypedTimecode } from './typedTimecode.ts';

function createTimecodeField(label: string): TextFieldProps {
  return {
    label,
    hint: t('transcript.timecode.hint'),
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
    style: { fontFamily: TEXT_STYLES.timecode.fontFamily },
  };
}

function createTimecodeSchema(timebase: Timebase): z.ZodString {
  return z.string().refine((text) => parseTypedTimecode(text, timebase) !== null, {
    error: t('transcript.timecode.invalid', { frameRate: formatFrameRate(timebase.frameRate) }),
  });
}

export function GoToTimecodeDialog({
  frame,
  onClose,
}: {
  frame: number;
  onClose: () => void;
}): ReactNode {
  const { timebase } = useProject();
  const { playback } = useScreenScope();
  const getFrame = (text: string): number => findFrameOfTypedTimecode(text, timebase) ?? 0;
  const schema = createTimecodeSchema(timebase).refine(
    (text) => getFrame(text) < playback.frameCount,
    {
      error: t('transcript.timecode.outOfRange', {
        first: formatTimecode(0, timebase),
        last: formatTimecode(playback.frameCount - 1, timebase),
      }),
    },
  );
  return (
    <TextPromptDialog
      title={t('transcript.timecode.goTo')}
      field={createTimecodeField(t('transcript.timecode.label'))}
      initialText={formatTimecode(frame, timebase)}
      submitLabel={t('transcript.timecode.go')}
      schema={schema}
      onSubmit={async (text) => playback.seekToFrame(getFrame(text))}
      onClose={onClose}
    />
  );
}

export function StartTimecodeDialog({ onClose }: { onClose: () => void }): ReactNode {
  const savedTimebase = useProject().timebase;
  const updateProject = useUpdateOpenProject();
  const [isDropFrame, setIsDropFrame] = useState(savedTimebase.isDropFrame);
  const timebase = { frameRate: savedTimebase.frameRate, isDropFrame, startTimecodeFrame: 0 };
  return (
    <TextPromptDialog
      title={t('transcript.timecode.start')}
      field={createTimecodeField(t('transcript.timecode.startLabel'))}
      initialText={formatTimecode(0, savedTimebase)}
      schema={createTimecodeSchema(timebase)}
      onSubmit={(text) =>
        updateProject({ startTimecodeFrame: parseTypedTimecode(text, timebase) ?? 0, isDropFrame })
      }
      onClose={onClose}
    >
      {supportsDropFrame(timebase.frameRate) && (
        <SwitchRow
          label={t('transcript.timecode.dropFrame')}
          value={isDropFrame}
          onValueChange={setIsDropFrame}
        />
      )}
    </TextPromptDialog>
  );
}
