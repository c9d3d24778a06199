import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_SPEAKER_COUNT } from '../../core/limits.ts';
import type { RecognitionFormValues } from '../config/recognitionForm.ts';
import { AppText } from './AppText.tsx';
import { ChipGroup } from './ChipGroup.tsx';
import { FormTextField } from './FormTextField.tsx';

const SPEAKER_COUNT_OPTIONS = Array.from({ length: MAX_SPEAKER_COUNT }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

/** Needs a FormProvider whose schema includes `recognitionFormSchema`. */
export function RecognitionFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<RecognitionFormValues>();
  const { field: speakerCount } = useController({ control, name: 'speakerCount' });
  return (
    <>
      <View>
        <AppText variant="label">{t('mediaImport.speakerCount')}</AppText>
        <ChipGroup
          isFullBleed
          options={[
            { value: null, label: t('mediaImport.detectSpeakers') },
            ...SPEAKER_COUNT_OPTIONS,
          ]}
          selectedValue={speakerCount.value}
          onSelect={speakerCount.onChange}
        />
      </View>
      <FormTextField
        control={control}
        name="termsText"
        label={t('mediaImport.terms')}
        hint={t('mediaImport.termsHint')}
        multiline
        autoCorrect={false}
      />
    </>
  );
}
