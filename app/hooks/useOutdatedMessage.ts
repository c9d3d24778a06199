import { t, type ParseKeys } from 'i18next';
import type { Translation } from '../../core/model.ts';
import { useIsProjectComplete, useLanguageRows } from './useOpenProject.ts';

export interface TextCounts {
  sentenceCount: number;
  cueCount: number;
}

/** Fills the text at `key` with a subject such as "1 sentence and 2 subtitles". */
export function formatCountMessage(
  key: ParseKeys,
  { sentenceCount, cueCount }: TextCounts,
): string {
  const sentences = t('translation.sentenceCount', { count: sentenceCount });
  const cues = t('translation.cueCount', { count: cueCount });
  const count = sentenceCount + cueCount;
  if (cueCount === 0) return t(key, { count, subject: sentences });
  if (sentenceCount === 0) return t(key, { count, subject: cues });
  return t(key, { count, subject: t('translation.sentencesAndCues', { sentences, cues }) });
}

/** Describes what a refresh would translate. Null if the translation is up to date. */
export function useOutdatedMessage({
  language,
  untranslatedFingerprints,
}: Translation): string | null {
  const sentenceCount = useLanguageRows('segments', language).filter(
    (row) => row.isOutdated,
  ).length;
  const cueCount = useLanguageRows('cues', language).filter((row) => row.isOutdated).length;
  const isProjectComplete = useIsProjectComplete();
  if (!isProjectComplete) return null;
  if (sentenceCount + cueCount > 0) {
    return formatCountMessage('translation.outdated', { sentenceCount, cueCount });
  }
  return untranslatedFingerprints.length > 0 ? t('translation.untranslated') : null;
}
