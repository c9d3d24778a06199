import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { getTextWidth } from '../../../../core/cues/text-width.ts';
import { splitLines } from '../../../../core/cues/tokens.ts';
import { getCharsPerSecond } from '../../../../core/cues/validation.ts';
import { convertFrameToSeconds, containsFrame } from '../../../../core/frames.ts';
import { MAX_CUE_TEXT_LENGTH } from '../../../../core/limits.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { AppText } from '../../../components/AppText.tsx';
import { getDirectionStyle } from '../../../components/LanguageText.tsx';
import { MIN_TOUCH_SIZE, NO_OUTLINE_STYLE } from '../../../constants/layout.ts';
import { TEXT_STYLES } from '../../../constants/typography.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useEditorScope, useEditorState, useUnsavedFields } from '../editing/editorScope.ts';
import { useEditorLayout } from '../useEditorLayout.ts';
import { useCueCardStyles, type CueCardProps } from './cueCardBase.ts';
import { CueMenu } from './CueMenu.tsx';
import { describeProblems } from './cueProblems.ts';
import { EdgeStepper } from './EdgeStepper.tsx';
import { OutdatedNotice } from './OutdatedNotice.tsx';
import { ProblemLine } from './ProblemLine.tsx';
import { SourceText } from './SourceText.tsx';

/** The selected cue. It validates unsaved input, so a problem shows before the edit is saved. */
export function EditableCueCard({
  cue,
  previousCue,
  nextCue,
  cueNumber,
  sourceText,
}: CueCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const cardStyles = useCueCardStyles();
  const styles = useStyles();
  const { session, playback, context, timebase } = useEditorScope();
  const { isCompact } = useEditorLayout();
  const hasAutoFocus = useEditorState((state) => state.autoFocusCueId === cue.id);
  const typedText = useEditorState((state) => state.draft?.text ?? cue.text);

  const editedCue = { ...cue, ...useUnsavedFields() };
  const lines = splitLines(editedCue.text);
  const problems = describeProblems({ cue: editedCue, previousCue, nextCue }, context, timebase);
  const severity = problems.at(0)?.severity;
  const durationSec = convertFrameToSeconds(getDurationFrames(editedCue), context.frameRate);

  // An input that is unmounted, such as when the list recycles its cell, reports no blur.
  useEffect(() => () => void session.saveDraft(), [session]);

  const startTyping = (): void => {
    session.store.setState({ autoFocusCueId: null });
    session.pauseUnlessLooping();
    if (!containsFrame(cue, playback.getFrame())) session.showCue(cue);
  };

  return (
    <View
      role="group"
      aria-label={t('subtitles.cue.label', { cueNumber })}
      style={[
        cardStyles.card,
        severity && cardStyles[severity],
        severity === 'error' ? cardStyles.selectedError : cardStyles.selected,
      ]}
    >
      <View style={cardStyles.header}>
        <AppText variant="captionStrong" color="secondaryText" style={cardStyles.headerTitle}>
          {t('subtitles.cue.summary', { cueNumber, seconds: durationSec.toFixed(1) })}
        </AppText>
        {lines.length > 0 && durationSec > 0 && (
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.metrics}>
            {t('subtitles.cue.metrics', {
              lineLengths: lines.map(getTextWidth).join(' + '),
              charsPerSecond: Math.ceil(getCharsPerSecond(editedCue, context)),
            })}
          </AppText>
        )}
        <CueMenu />
      </View>
      <SourceText text={sourceText} />
      <TextInput
        multiline
        aria-label={t('subtitles.cue.textLabel')}
        placeholder={t('subtitles.cue.textLabel')}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoFocus={hasAutoFocus}
        scrollEnabled={false}
        maxLength={MAX_CUE_TEXT_LENGTH}
        value={typedText}
        onFocus={startTyping}
        onChangeText={(text) => session.setDraftText(cue, text)}
        onSelectionChange={({ nativeEvent }) =>
          session.store.setState({ cursorOffset: nativeEvent.selection.start })
        }
        onBlur={() => void session.saveDraft()}
        style={[
          styles.input,
          getDirectionStyle(context.language),
          { minHeight: Math.max(MIN_TOUCH_SIZE, lines.length * TEXT_STYLES.body.lineHeight) },
        ]}
      />
      {!isCompact && (
        <View style={styles.steppers}>
          <EdgeStepper edge="startFrame" frame={editedCue.startFrame} />
          <EdgeStepper edge="endFrame" frame={editedCue.endFrame} />
        </View>
      )}
      {problems.map((problem, index) => (
        <ProblemLine key={index} {...problem} />
      ))}
      {cue.isOutdated && typedText === cue.text && <OutdatedNotice cue={cue} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  metrics: { flexShrink: 1 },
  input: {
    ...TEXT_STYLES.body,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    ...NO_OUTLINE_STYLE,
  },
  steppers: { flexDirection: 'row', gap: 6 },
}));
