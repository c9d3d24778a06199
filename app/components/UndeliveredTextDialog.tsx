import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUndeliveredTexts } from '../hooks/useUndeliveredTexts.ts';
import { AppDialog } from './AppDialog.tsx';
import { AppText } from './AppText.tsx';
import { showToast } from './toasts.ts';

const MAX_PREVIEW_LENGTH = 5000;

/** Offers the text of edits that can never sync, such as after access was revoked, for copying. */
export function UndeliveredTextDialog(): ReactNode {
  const { t } = useTranslation();
  const { projectTitles, text, copyText, discardText } = useUndeliveredTexts();
  if (text === '') return null;

  const copyAndClose = async (): Promise<void> => {
    await copyText();
    await discardText();
    showToast('success', t('sync.textCopied'));
  };

  return (
    <AppDialog
      title={t('sync.undeliveredTitle')}
      actions={[
        { label: t('common.discard'), variant: 'destructive', onPress: discardText },
        { label: t('sync.copyText'), onPress: copyAndClose },
      ]}
    >
      <AppText color="secondaryText">
        {t('sync.undeliveredMessage', { titles: projectTitles.join(', ') })}
      </AppText>
      <AppText selectable>{text.slice(0, MAX_PREVIEW_LENGTH)}</AppText>
    </AppDialog>
  );
}
