import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../../components/ConfirmDialog.tsx';
import { useDraftProtection } from '../../../hooks/useDraftProtection.ts';
import { useEditorScope, useEditorState } from './editorScope.ts';

/** Saves typed text when the user leaves the screen or the app, and asks before discarding it. */
export function DraftGuard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = useEditorScope();
  const hasDraft = useEditorState((state) => state.draft !== null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasDraft, async ({ data: { action } }) => {
    if (await session.saveDraft()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  useDraftProtection({
    getUnsavedText() {
      const { draft } = session.store.getState();
      return draft && { rowId: draft.baseCue.id, text: draft.text };
    },
    saveDraft: () => session.saveDraft(),
  });

  // Android's back button hides the keyboard but leaves the input focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => void session.saveDraft());
    return () => subscription.remove();
  }, [session]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('subtitles.discardTitle')}
      message={t('subtitles.discardMessage')}
      confirmLabel={t('common.discard')}
      onConfirm={() => {
        session.store.setState({ draft: null });
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
