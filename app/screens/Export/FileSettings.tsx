import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatFrameRate } from '../../../core/frames.ts';
import { formatTimecode } from '../../../core/timecode.ts';
import { AppText } from '../../components/AppText.tsx';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { SwitchRow } from '../../components/ListRow.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useProject } from '../../hooks/useOpenProject.ts';
import type { ExportSettings } from './useExportSettings.ts';

/** The selected destination's files, how to import the chosen one, and its options. */
export function FileSettings({ settings }: { settings: ExportSettings }): ReactNode {
  const { t } = useTranslation();
  const { timebase } = useProject();
  const { destination, file, options, optionNames, updateChoice } = settings;
  const timing = {
    frameRate: formatFrameRate(timebase.frameRate),
    startTimecode: formatTimecode(0, timebase),
  };
  return (
    <>
      {destination.files.length > 1 && (
        <ChipGroup
          options={destination.files.map((value) => ({
            value,
            label: t(`fileExport.formats.${value.format}`),
          }))}
          selectedValue={file}
          onSelect={(value) => updateChoice({ file: value })}
        />
      )}
      <AppText variant="caption" style={styles.instruction}>
        {t(`fileExport.instructions.${file.instructionKey}`, timing)}
      </AppText>
      {optionNames.map((name) => (
        <SwitchRow
          key={name}
          label={t(`fileExport.options.${name}`, timing)}
          value={options[name]}
          onValueChange={(value) => updateChoice({ [name]: value })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  instruction: { paddingVertical: SPACING.xs },
});
