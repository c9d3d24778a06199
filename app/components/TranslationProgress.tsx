import { t } from 'i18next';
import type { ReactNode } from 'react';
import type { Translation } from '../../core/model.ts';
import { convertToPercent } from '../locales/formatting.ts';
import { AppText } from './AppText.tsx';
import { ProgressBar } from './ProgressBar.tsx';

export function isTranslationInProgress({ status, isRefreshing }: Translation): boolean {
  return status === 'queued' || status === 'translating' || isRefreshing;
}

export function getProgressLabel({ status, progress, isRefreshing }: Translation): string {
  if (status === 'queued') return t('translation.queued');
  const percent = convertToPercent(progress);
  return t(isRefreshing ? 'translation.refreshing' : 'translation.translating', { percent });
}

export function TranslationProgress({ translation }: { translation: Translation }): ReactNode {
  const label = getProgressLabel(translation);
  return (
    <>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <ProgressBar
        label={label}
        fraction={translation.status === 'queued' ? null : translation.progress}
      />
    </>
  );
}
