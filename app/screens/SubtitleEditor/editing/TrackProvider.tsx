import { createContext, useMemo, type ReactNode } from 'react';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { useLanguageRows } from '../../../hooks/useOpenProject.ts';
import { useRequiredContext } from '../../../hooks/useRequiredContext.ts';
import { useCueSeverities, type CueSeverities } from '../cues/useCueSeverities.ts';
import { useEditorScope } from './editorScope.ts';
import { useCueSelection } from './useCueSelection.ts';

interface TrackState {
  cues: readonly SyncedRow<'cues'>[];
  /** The cues of the transcript's language. The same as `cues` unless a translation is open. */
  sourceCues: readonly SyncedRow<'cues'>[];
  severities: CueSeverities;
  /** -1 while no cue is selected. */
  selectedIndex: number;
  selectedCue: SyncedRow<'cues'> | undefined;
}

const TrackContext = createContext<TrackState | null>(null);

/** Provides the language's cues, so that an edit renders only the components that read them. */
export function TrackProvider({ children }: { children: ReactNode }): ReactNode {
  const { context, sourceLanguage } = useEditorScope();
  const cues = useLanguageRows('cues', context.language);
  const sourceCues = useLanguageRows('cues', sourceLanguage ?? context.language);
  const selectedIndex = useCueSelection(cues);
  const severities = useCueSeverities(cues, selectedIndex);
  const state = useMemo(
    () => ({ cues, sourceCues, severities, selectedIndex, selectedCue: cues[selectedIndex] }),
    [cues, sourceCues, severities, selectedIndex],
  );
  return <TrackContext value={state}>{children}</TrackContext>;
}

export function useTrack(): TrackState {
  return useRequiredContext(TrackContext, 'TrackProvider');
}
