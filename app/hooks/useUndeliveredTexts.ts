import { setStringAsync } from 'expo-clipboard';
import { useStore } from 'zustand';
import { useAccountScope } from './useScopes.ts';

interface UndeliveredTextControls {
  projectTitles: string[];
  /** Empty if every edit has been delivered. */
  text: string;
  copyText(): Promise<unknown>;
  discardText(): Promise<void>;
}

export function useUndeliveredTexts(): UndeliveredTextControls {
  const { undeliveredTexts } = useAccountScope().syncManager;
  const entries = useStore(undeliveredTexts.store, (state) => state.texts);
  const text = entries.map((entry) => entry.text).join('\n\n');
  return {
    projectTitles: [...new Set(entries.map((entry) => entry.projectTitle))],
    text,
    copyText: () => setStringAsync(text),
    discardText: () => undeliveredTexts.clear(),
  };
}
