import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../components/Button.tsx';
import { showErrorToast } from '../components/toasts.ts';
import { hasErrorCode } from '../services/api/ApiError.ts';
import type { RefreshRequest } from '../services/api/schema.ts';
import { useIsOnline } from './useConnectivity.ts';
import { useLocalProject } from './useOpenProject.ts';
import type { TextCounts } from './useOutdatedMessage.ts';
import { useAccountScope } from './useScopes.ts';

export interface TranslationRefresh {
  buttonProps: ButtonProps;
  /** Set while the user has to choose between keeping and replacing hand-edited text. */
  editedCounts: TextCounts | null;
  requestRefresh(request: RefreshRequest): void;
  cancelRequest(): void;
}

function getEditedCounts(error: unknown): TextCounts | null {
  if (!hasErrorCode(error, 'edited_text')) return null;
  const { sentenceCount, cueCount } = error.details;
  return { sentenceCount: Number(sentenceCount), cueCount: Number(cueCount) };
}

/** Translates the outdated text of `language` again. Render `EditedTextDialog` with the result. */
export function useTranslationRefresh(language: string): TranslationRefresh {
  const { t } = useTranslation();
  const { api } = useAccountScope();
  const { sync } = useLocalProject();
  const isOnline = useIsOnline();
  const request = useMutation({
    async mutationFn(body: RefreshRequest) {
      const params = { projectId: sync.projectId, language };
      // Pending edits change what is outdated and what is hand-edited, so they are sent first.
      await sync.synchronize();
      await api.post('/projects/{projectId}/translations/{language}/refresh', { params, body });
      await sync.synchronize();
    },
    onError(error) {
      if (!getEditedCounts(error)) showErrorToast(error);
    },
  });

  return {
    buttonProps: {
      label: t('translation.refresh'),
      isDisabled: !isOnline,
      isLoading: request.isPending,
      onPress: () => request.mutate({}),
    },
    editedCounts: getEditedCounts(request.error),
    requestRefresh: request.mutate,
    cancelRequest: request.reset,
  };
}
