import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useLocalProject, useProject } from './useOpenProject.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

interface ProtectedDraft {
  /** Returns null if nothing has been typed since the last save. */
  getUnsavedText(): { rowId: string; text: string } | null;
  saveDraft(): Promise<unknown>;
}

/**
 * Saves typed text when the app leaves the foreground or the screen unmounts. If the project has
 * been removed from the device by then, the text is offered for copying instead.
 */
export function useDraftProtection({ getUnsavedText, saveDraft }: ProtectedDraft): void {
  const { crashReporter } = useAppScope().device;
  const { undeliveredTexts } = useAccountScope().syncManager;
  const { sync } = useLocalProject();
  const projectTitle = useProject().title;

  const preserveText = useEffectEvent((): void => {
    const unsavedText = getUnsavedText();
    if (!unsavedText) return;
    const { rowId, text } = unsavedText;
    const result = sync.store.getState().content
      ? saveDraft()
      : undeliveredTexts.addText(rowId, { projectTitle, text });
    result.catch(crashReporter.recordError);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') preserveText();
    });
    return () => {
      subscription.remove();
      preserveText();
    };
  }, []);
}
