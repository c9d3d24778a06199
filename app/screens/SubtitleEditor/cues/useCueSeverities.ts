import { useMemo } from 'react';
import type { CueContext } from '../../../../core/cues/style.ts';
import type { Cue } from '../../../../core/model.ts';
import { getUnsavedFields, useEditorScope, useEditorState } from '../editing/editorScope.ts';
import { getSeverity, type Severity } from './cueProblems.ts';

/** The severity of each cue's worst problem, at the cue's index. Null for a cue without one. */
export type CueSeverities = readonly (Severity | null)[];

interface CacheEntry {
  previousCue: Cue | undefined;
  nextCue: Cue | undefined;
  severity: Severity | null;
}

/** The returned function validates a cue again only if it or one of its neighbours has changed. */
function createCachedValidator(context: CueContext): (cues: readonly Cue[]) => CueSeverities {
  const entryByCue = new WeakMap<Cue, CacheEntry>();
  return (cues) =>
    cues.map((cue, index) => {
      const previousCue = cues[index - 1];
      const nextCue = cues[index + 1];
      const entry = entryByCue.get(cue);
      if (entry && entry.previousCue === previousCue && entry.nextCue === nextCue) {
        return entry.severity;
      }
      const severity = getSeverity({ cue, previousCue, nextCue }, context);
      entryByCue.set(cue, { previousCue, nextCue, severity });
      return severity;
    });
}

/** Includes the selected cue's unsaved input. A keystroke renders only if it changes the severity. */
export function useCueSeverities(cues: readonly Cue[], selectedIndex: number): CueSeverities {
  const { context } = useEditorScope();
  const listSeverities = useMemo(() => createCachedValidator(context), [context]);
  const savedSeverities = useMemo(() => listSeverities(cues), [listSeverities, cues]);
  const selectedSeverity = useEditorState((state) => {
    if (selectedIndex < 0) return null;
    const cue = { ...cues[selectedIndex], ...getUnsavedFields(state) };
    const previousCue = cues[selectedIndex - 1];
    const nextCue = cues[selectedIndex + 1];
    return getSeverity({ cue, previousCue, nextCue }, context);
  });
  return useMemo(() => {
    if (selectedSeverity === savedSeverities[selectedIndex]) return savedSeverities;
    return savedSeverities.map((severity, index) =>
      index === selectedIndex ? selectedSeverity : severity,
    );
  }, [savedSeverities, selectedIndex, selectedSeverity]);
}
