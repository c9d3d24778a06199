import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES, type Language } from '../../core/language-table.ts';
import { findLanguage } from '../../core/languages.ts';
import { SPACING } from '../constants/layout.ts';
import { AppText } from './AppText.tsx';
import { Button } from './Button.tsx';
import { SelectableCard } from './Card.tsx';
import { playSelectionHaptic } from './haptics.ts';
import { SearchField } from './SearchField.tsx';

const COMMON_CODES = ['en', 'es', 'fr', 'de', 'it', 'ja', 'pt', 'nl', 'ru'];
const COLLAPSED_COUNT = 8;

const ORDERED_LANGUAGES = [
  ...new Set([...COMMON_CODES.flatMap((code) => findLanguage(code) ?? []), ...LANGUAGES]),
];

function normalizeLanguageName(name: string): string {
  return name
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function matchesSearch({ name, nativeName }: Language, searchText: string): boolean {
  return normalizeLanguageName(`${name} ${nativeName}`).includes(normalizeLanguageName(searchText));
}

interface LanguageGridProps {
  availableCodes: readonly string[];
  selectedCodes: readonly string[];
  role: 'radio' | 'checkbox';
  onPress: (code: string) => void;
}

/** A searchable two-column grid that starts with the common and the selected languages. */
export function LanguageGrid({
  availableCodes,
  selectedCodes,
  role,
  onPress,
}: LanguageGridProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const matches = ORDERED_LANGUAGES.filter(
    (language) => availableCodes.includes(language.code) && matchesSearch(language, searchText),
  );
  const visibleLanguages = matches.filter(
    ({ code }, index) => isExpanded || index < COLLAPSED_COUNT || selectedCodes.includes(code),
  );

  return (
    <View style={styles.container}>
      <SearchField
        label={t('common.searchLanguages')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={styles.grid}>
        {visibleLanguages.map(({ code, name, nativeName }) => (
          <View key={code} style={styles.cell}>
            <SelectableCard
              role={role}
              label={name}
              isSelected={selectedCodes.includes(code)}
              onPress={() => {
                playSelectionHaptic();
                onPress(code);
              }}
              style={styles.card}
            >
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption" color="secondaryText">
                {nativeName}
              </AppText>
            </SelectableCard>
          </View>
        ))}
      </View>
      {matches.length === 0 && (
        <AppText color="secondaryText" isCentered>
          {t('common.noLanguageMatch')}
        </AppText>
      )}
      {visibleLanguages.length < matches.length && (
        <Button
          variant="text"
          label={t('common.showAllLanguages', { count: matches.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  card: { flexGrow: 1, alignItems: 'flex-start', paddingVertical: SPACING.sm },
});
