import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCountMessage } from '../hooks/useOutdatedMessage.ts';
import type { TranslationRefresh } from '../hooks/useTranslationRefresh.ts';
import { AppDialog } from './AppDialog.tsx';
import { AppText } from './AppText.tsx';

/** Asks what to do with hand-edited text. Renders nothing unless `refresh` would replace some. */
export function EditedTextDialog({ refresh }: { refresh: TranslationRefresh }): ReactNode {
  const { t } = useTranslation();
  const { editedCounts, requestRefresh, cancelRequest } = refresh;
  if (!editedCounts) return null;
  return (
    <AppDialog
      title={t('translation.editedText.title')}
      onDismiss={cancelRequest}
      actions={[
        { label: t('common.cancel'), onPress: cancelRequest },
        {
          label: t('translation.editedText.keep'),
          onPress: () => requestRefresh({ editedText: 'keep' }),
        },
        {
          label: t('translation.editedText.replace'),
          variant: 'destructive',
          onPress: () => requestRefresh({ editedText: 'replace' }),
        },
      ]}
    >
      <AppText color="secondaryText">
        {formatCountMessage('translation.editedText.message', editedCounts)}
      </AppText>
    </AppDialog>
  );
}
