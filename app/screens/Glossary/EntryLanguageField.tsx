import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { LanguageGrid } from '../../components/LanguageGrid.tsx';
import { ActionRow } from '../../components/ListRow.tsx';

interface EntryLanguageFieldProps {
  /** The first is the default. */
  availableCodes: readonly string[];
  /** Null keeps the term untranslated in every language. */
  language: string | null;
  onChange: (language: string | null) => void;
}

export function EntryLanguageField({
  availableCodes,
  language,
  onChange,
}: EntryLanguageFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectLanguage = (code: string | null): void => {
    setIsChoosing(false);
    onChange(code);
  };
  const toggleGrid = (): void => {
    Keyboard.dismiss();
    setIsChoosing(!isChoosing);
  };
  const fixedLanguage = language ?? availableCodes.at(0);
  if (!fixedLanguage) return null;

  return (
    <>
      <ChipGroup
        options={[
          { value: null, label: t('translation.glossary.keepOption') },
          { value: fixedLanguage, label: t('translation.glossary.fixOption') },
        ]}
        selectedValue={language}
        onSelect={selectLanguage}
      />
      {language !== null && (
        <ActionRow
          icon={ChevronDown}
          label={t('translation.glossary.language', { language: getLanguageName(language) })}
          onPress={toggleGrid}
        />
      )}
      {isChoosing && (
        <LanguageGrid
          role="radio"
          availableCodes={availableCodes}
          selectedCodes={[fixedLanguage]}
          onPress={selectLanguage}
        />
      )}
    </>
  );
}
