/** Hooks for the screens inside an `OpenProjectGate`. */
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { CueContext } from '../../core/cues/style.ts';
import { canPerformAction, type ProjectAction } from '../../core/roles.ts';
import type { CollectionName, ProjectRows, SyncedRow } from '../../core/sync/collections.ts';
import { getLanguageRows } from '../../core/sync/language-rows.ts';
import type { Project } from '../services/api/schema.ts';
import { EMPTY_ROWS, getCueContext } from '../services/sync/projectContent.ts';
import type { LocalProject } from '../services/sync/SyncManager.ts';
import { useRequiredContext } from './useRequiredContext.ts';

export const LocalProjectContext = createContext<LocalProject | null>(null);
export const ProjectContext = createContext<Project | null>(null);

export function useLocalProject(): LocalProject {
  return useRequiredContext(LocalProjectContext, 'OpenProjectGate');
}

/** The result changes with every poll that brings a change, so list rows should take props. */
export function useProject(): Project {
  return useRequiredContext(ProjectContext, 'OpenProjectGate');
}

export function useCanPerform(action: ProjectAction): boolean {
  return canPerformAction(useProject().role, action);
}

/** Returns false while only the first part of a long project has loaded. */
export function useIsProjectComplete(): boolean {
  return useStore(useLocalProject().sync.store, (state) => state.isComplete);
}

/** Returns the collection's sorted rows, pending edits included. Unchanged rows keep their identity. */
export function useRows<Name extends CollectionName>(collection: Name): ProjectRows[Name] {
  const { store } = useLocalProject().sync;
  return useStore(store, (state) => (state.content?.rows ?? EMPTY_ROWS)[collection]);
}

export function useLanguageRows<Name extends 'segments' | 'cues'>(
  collection: Name,
  language: string,
): readonly SyncedRow<Name>[] {
  const rows: readonly SyncedRow<Name>[] = useRows(collection);
  return getLanguageRows(rows, language);
}

export function useHasSegments(language: string): boolean {
  return useStore(useLocalProject().sync.store, ({ content }) =>
    Boolean(content?.rows.segments.some((segment) => segment.language === language)),
  );
}

export function useCueContext(language: string): CueContext {
  const { timebase, durationSec } = useProject();
  const styles = useRows('styles');
  const shotChanges = useRows('shotChanges');
  return useMemo(
    () => getCueContext({ timebase, durationSec }, { styles, shotChanges }, language),
    [timebase, durationSec, styles, shotChanges, language],
  );
}
