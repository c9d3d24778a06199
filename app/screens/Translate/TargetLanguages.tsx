import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLanguageName } from '../../../core/languages.ts';
import { LanguageGrid } from '../../components/LanguageGrid.tsx';
import { Notice } from '../../components/Notice.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useProject, useRows } from '../../hooks/useOpenProject.ts';
import { useTargetLanguages } from '../../hooks/useTargetLanguages.ts';

interface TargetLanguagesProps {
  selectedCodes: readonly string[];
  onToggle: (code: string) => void;
}

/** The languages that can be ordered. A selected one stays listed, so that it can be deselected. */
export function TargetLanguages({ selectedCodes, onToggle }: TargetLanguagesProps): ReactNode {
  const { t } = useTranslation();
  const language = getLanguageName(useProject().language);
  const isOnline = useIsOnline();
  const targetsQuery = useTargetLanguages();
  const orderedCodes = useRows('translations')
    .filter(({ status }) => status !== 'failed')
    .map((translation) => translation.language);
  if (!isOnline) return <Notice tone="info" message={t('translation.offline')} />;

  const renderGrid = (targetCodes: string[]): ReactNode => {
    const codes = [...selectedCodes, ...targetCodes.filter((code) => !orderedCodes.includes(code))];
    if (codes.length === 0) {
      const key = targetCodes.length === 0 ? 'translation.noTargets' : 'translation.allTranslated';
      return <Notice tone="info" message={t(key, { language })} />;
    }
    return (
      <>
        <SectionTitle>{t('translation.targetHeading', { language })}</SectionTitle>
        <LanguageGrid
          role="checkbox"
          availableCodes={codes}
          selectedCodes={selectedCodes}
          onPress={onToggle}
        />
      </>
    );
  };
  return <QueryResult query={targetsQuery}>{renderGrid}</QueryResult>;
}
