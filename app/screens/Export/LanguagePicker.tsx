import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { TranslationBanner } from '../../components/TranslationBanner.tsx';
import { SPACING } from '../../constants/layout.ts';
import type { ExportSettings } from './useExportSettings.ts';

/** Also warns if the chosen translation is outdated. */
export function LanguagePicker({ settings }: { settings: ExportSettings }): ReactNode {
  return (
    <View>
      <ChipGroup
        isFullBleed
        options={settings.languages.map((value) => ({ value, label: getLanguageName(value) }))}
        selectedValue={settings.language}
        onSelect={(language) => settings.updateChoice({ language })}
      />
      <View style={styles.banner}>
        <TranslationBanner language={settings.language} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The banner has its own horizontal padding.
  banner: { marginHorizontal: -SPACING.lg },
});
