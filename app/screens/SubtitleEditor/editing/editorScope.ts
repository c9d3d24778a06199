import { createContext, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { CueContext } from '../../../../core/cues/style.ts';
import { splitLines } from '../../../../core/cues/tokens.ts';
import type { Cue, Timebase } from '../../../../core/model.ts';
import {
  useCanPerform,
  useCueContext,
  useLocalProject,
  useProject,
} from '../../../hooks/useOpenProject.ts';
import { usePlayback } from '../../../hooks/usePlayback.ts';
import { useSaveChanges } from '../../../hooks/useProjectEditing.ts';
import { useRequiredContext } from '../../../hooks/useRequiredContext.ts';
import type { Playback } from '../../../stores/Playback.ts';
import { CueCommands } from './CueCommands.ts';
import { EditorSession, type EditorState } from './EditorSession.ts';
import { TrackCommands } from './TrackCommands.ts';

/** What every part of the editor shares. It keeps its identity while cues change. */
interface EditorScope {
  session: EditorSession;
  cueCommands: CueCommands;
  trackCommands: TrackCommands;
  playback: Playback;
  context: CueContext;
  timebase: Timebase;
  /** The transcript's language if a translation is open, and otherwise null. */
  sourceLanguage: string | null;
  canEdit: boolean;
}

export const EditorScopeContext = createContext<EditorScope | null>(null);

export function useCreateEditorScope(language: string, initialFrame?: number): EditorScope {
  const { timebase, language: transcriptLanguage } = useProject();
  const { sync } = useLocalProject();
  const saveChanges = useSaveChanges();
  const playback = usePlayback(initialFrame);
  const context = useCueContext(language);
  const canEdit = useCanPerform('edit');
  const sourceLanguage = language === transcriptLanguage ? null : transcriptLanguage;
  const [session] = useState(() => new EditorSession(sync, saveChanges, playback));
  return useMemo(
    () => ({
      session,
      cueCommands: new CueCommands(session, context),
      trackCommands: new TrackCommands(session, context),
      playback,
      context,
      timebase,
      sourceLanguage,
      canEdit,
    }),
    [session, playback, context, timebase, sourceLanguage, canEdit],
  );
}

export function useEditorScope(): EditorScope {
  return useRequiredContext(EditorScopeContext, 'SubtitleEditorScreen');
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditorScope().session.store, selector);
}

/** Returns the selected cue's fields that the user is changing, as they would be saved. */
export function getUnsavedFields({ draft, draggedEdge }: EditorState): Partial<Cue> {
  return {
    ...(draft && { text: splitLines(draft.text).join('\n') }),
    ...(draggedEdge && { [draggedEdge.edge]: draggedEdge.frame }),
  };
}

export function useUnsavedFields(): Partial<Cue> {
  return useEditorState(useShallow(getUnsavedFields));
}
