import { t } from 'i18next';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText.tsx';
import { ProgressBar } from '../../components/ProgressBar.tsx';
import type { ExportProgress } from '../../hooks/useFileExport.ts';
import { convertToPercent } from '../../locales/formatting.ts';

function describeProgress(progress: ExportProgress): { label: string; fraction: number | null } {
  if (progress.stage === 'downloading') {
    const { fraction } = progress;
    return {
      fraction,
      label: t('fileExport.downloading', { percent: convertToPercent(fraction) }),
    };
  }
  if (progress.stage === 'starting' || progress.job.format !== 'burned-in-mp4') {
    return { fraction: null, label: t('fileExport.preparing') };
  }
  const fraction = progress.job.progress;
  if (fraction === 0) return { fraction: null, label: t('fileExport.videoQueued') };
  return {
    fraction,
    label: t('fileExport.renderingVideo', { percent: convertToPercent(fraction) }),
  };
}

export function ExportProgressBar({ progress }: { progress: ExportProgress }): ReactNode {
  const { label, fraction } = describeProgress(progress);
  return (
    <>
      <AppText variant="label">{label}</AppText>
      <ProgressBar label={label} fraction={fraction} />
    </>
  );
}
