import { useDraftProtection } from '../../../hooks/useDraftProtection.ts';
import { useLocalProject } from '../../../hooks/useOpenProject.ts';
import { useScreenScope } from '../screenScope.ts';
import { applyDraft, isDraftChanged, paragraphTextSchema, updateDraft } from './paragraphDraft.ts';
import { useSaveTranscript } from './useSaveTranscript.ts';

/** Returns a function that saves the draft and closes it, unless it is invalid or the save fails. */
export function useDraftSaving(language: string): () => Promise<void> {
  const { store } = useScreenScope();
  const { sync } = useLocalProject();
  const saveTranscript = useSaveTranscript(language);

  const saveDraft = async (): Promise<boolean> => {
    const { draft } = store.getState();
    if (!draft || !isDraftChanged(draft)) return true;
    if (draft.isSaving) return false;

    const { error } = paragraphTextSchema.safeParse(draft.text);
    if (error) {
      updateDraft(store, { errorMessage: error.issues[0].message });
      return false;
    }

    const { baseRow } = draft;
    updateDraft(store, { isSaving: true });
    const isSaved = await saveTranscript((transcript) => applyDraft(transcript, draft), baseRow);
    // The editor stays open after a save in the background, and continues from the saved row.
    const savedRow = sync.store
      .getState()
      .content?.rows.segments.find(({ id }) => id === baseRow.id);
    updateDraft(store, { isSaving: false, baseRow: isSaved && savedRow ? savedRow : baseRow });
    return isSaved;
  };

  useDraftProtection({
    saveDraft,
    getUnsavedText() {
      const { draft } = store.getState();
      return draft && isDraftChanged(draft) ? { rowId: draft.baseRow.id, text: draft.text } : null;
    },
  });

  return async () => {
    if (await saveDraft()) store.setState({ draft: null });
  };
}
