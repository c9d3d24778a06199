import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useScreenScope, useScreenState } from './screenScope.ts';

/**
 * Makes Back finish the draft, or close the word menu, the selection or the find bar, before it
 * leaves the screen. A dialog that holds typed text stays open.
 */
export function useBackNavigation(finishDraft: () => Promise<void>): void {
  const { store } = useScreenScope();
  const isFocused = useIsFocused();
  const isBusy = useScreenState(({ draft, wordMenu, selection, search, dialog }) =>
    Boolean(draft ?? wordMenu ?? selection ?? search ?? dialog),
  );
  usePreventRemove(isFocused && isBusy, () => {
    store.setState({ wordMenu: null, selection: null, search: null });
    void finishDraft();
  });
}
