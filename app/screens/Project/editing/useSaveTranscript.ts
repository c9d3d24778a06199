import { useCallback } from 'react';
import { countFrames } from '../../../../core/frames.ts';
import type { RowChanges, Segment } from '../../../../core/model.ts';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { getLanguageRows } from '../../../../core/sync/language-rows.ts';
import type { Transcript } from '../../../../core/transcript/paragraphs.ts';
import { useSaveChanges } from '../../../hooks/useProjectEditing.ts';

type TranscriptOperation = (transcript: Transcript) => RowChanges<Segment>;

type SaveTranscript = (
  operation: TranscriptOperation,
  baseRow?: SyncedRow<'segments'>,
) => Promise<boolean>;

/** Returns `useSaveChanges` for operations on the latest paragraphs of `language`. */
export function useSaveTranscript(language: string): SaveTranscript {
  const saveChanges = useSaveChanges();
  return useCallback(
    (operation, baseRow) =>
      saveChanges(
        'segments',
        ({ project, rows }) => {
          const { frameRate } = project.timebase;
          const frameCount = countFrames(project.durationSec, frameRate);
          const segments = getLanguageRows(rows.segments, language);
          return operation({ segments, language, frameRate, frameCount });
        },
        baseRow,
      ),
    [saveChanges, language],
  );
}
