import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFrameRate, getFramesPerSecond, STANDARD_FRAME_RATES } from '../../../core/frames.ts';
import { AppText } from '../../components/AppText.tsx';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { SpokenLanguageGrid } from '../../components/import/SpokenLanguageGrid.tsx';
import { SwitchRow } from '../../components/ListRow.tsx';
import { RecognitionFields } from '../../components/RecognitionFields.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import type { ImportFormValues } from './importForm.ts';

const MAX_AUDIO_FRAMES_PER_SECOND = 60;
const FRAME_RATE_OPTIONS = STANDARD_FRAME_RATES.map((frameRate) => ({
  value: getFramesPerSecond(frameRate),
  label: formatFrameRate(frameRate),
})).filter(({ value }) => value <= MAX_AUDIO_FRAMES_PER_SECOND);

interface ImportOptionsProps {
  hasAudioFile: boolean;
  hasEditPackage: boolean;
  /** Receives the offset of the language section in the screen's content. */
  onLanguageLayout: (offsetY: number) => void;
}

export function ImportOptions({
  hasAudioFile,
  hasEditPackage,
  onLanguageLayout,
}: ImportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<ImportFormValues>();
  const { field: language } = useController({ control, name: 'language' });
  const { field: frameRate } = useController({ control, name: 'audioFramesPerSecond' });
  const { field: wholeFile } = useController({ control, name: 'transcribesWholeFile' });
  return (
    <>
      <View onLayout={({ nativeEvent }) => onLanguageLayout(nativeEvent.layout.y)}>
        <SectionTitle>{t('mediaImport.spokenLanguage')}</SectionTitle>
      </View>
      <SpokenLanguageGrid selectedCode={language.value} onSelect={language.onChange} />

      <SectionTitle>{t('mediaImport.options')}</SectionTitle>
      {hasEditPackage && (
        <SwitchRow
          label={t('editPackage.wholeFiles')}
          description={t('editPackage.wholeFilesHint')}
          value={wholeFile.value}
          onValueChange={wholeFile.onChange}
        />
      )}
      {hasAudioFile && !hasEditPackage && (
        <View>
          <AppText variant="label">{t('mediaImport.audioFrameRate')}</AppText>
          <ChipGroup
            isFullBleed
            options={FRAME_RATE_OPTIONS}
            selectedValue={frameRate.value}
            onSelect={frameRate.onChange}
          />
        </View>
      )}
      <RecognitionFields />
    </>
  );
}
