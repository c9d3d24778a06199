import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { Cue } from '../../../../core/model.ts';
import { getNominalFrameRate } from '../../../../core/timecode.ts';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { ChipGroup } from '../../../components/ChipGroup.tsx';
import { FormTextField } from '../../../components/FormTextField.tsx';
import { SwitchRow } from '../../../components/ListRow.tsx';
import { Notice } from '../../../components/Notice.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { useEditorScope } from '../editing/editorScope.ts';
import { useTrack } from '../editing/TrackProvider.tsx';

const FIELD_NAMES = ['seconds', 'frames'] as const;

/** `shiftCues` would reduce such an offset, and the user must not get less than they asked for. */
function movesCueOutOfMedia(
  cues: readonly Cue[],
  offsetFrames: number,
  frameCount: number,
): boolean {
  return cues.some((cue) =>
    offsetFrames < 0
      ? cue.endFrame + offsetFrames <= 0
      : cue.startFrame + offsetFrames >= frameCount,
  );
}

export function ShiftDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { trackCommands, context } = useEditorScope();
  const { cues, selectedIndex } = useTrack();
  const [direction, setDirection] = useState(1);
  const [startsAtSelection, setStartsAtSelection] = useState(false);
  const amountSchema = z.string().trim().regex(/^\d*$/, t('subtitles.shift.invalidNumber'));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ seconds: amountSchema, frames: amountSchema })),
    defaultValues: { seconds: '', frames: '' },
  });

  const submitShift = handleSubmit(async ({ seconds, frames }) => {
    const offsetFrames =
      direction * (Number(seconds) * getNominalFrameRate(context.frameRate) + Number(frames));
    const shiftedCues = startsAtSelection ? cues.slice(selectedIndex) : cues;
    if (offsetFrames === 0) {
      setError('root', { message: t('subtitles.shift.missingAmount') });
    } else if (movesCueOutOfMedia(shiftedCues, offsetFrames, context.frameCount)) {
      setError('root', { message: t('subtitles.shift.outOfRange') });
    } else if (await trackCommands.shiftTimes(shiftedCues.at(0)?.startFrame ?? 0, offsetFrames)) {
      onClose();
    }
  });

  const errorMessage = formState.errors.root?.message;
  return (
    <AppDialog
      title={t('subtitles.shift.action')}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        {
          label: t('subtitles.shift.confirm'),
          isLoading: formState.isSubmitting,
          onPress: submitShift,
        },
      ]}
    >
      <ChipGroup
        options={[
          { value: -1, label: t('subtitles.shift.earlier') },
          { value: 1, label: t('subtitles.shift.later') },
        ]}
        selectedValue={direction}
        onSelect={setDirection}
      />
      <View style={styles.fields}>
        {FIELD_NAMES.map((name) => (
          <View key={name} style={styles.field}>
            <FormTextField
              control={control}
              name={name}
              label={t(`subtitles.shift.${name}`)}
              placeholder="0"
              inputMode="numeric"
            />
          </View>
        ))}
      </View>
      {selectedIndex > 0 && (
        <SwitchRow
          label={t('subtitles.shift.fromSelected', { cueNumber: selectedIndex + 1 })}
          value={startsAtSelection}
          onValueChange={setStartsAtSelection}
        />
      )}
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
    </AppDialog>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});
