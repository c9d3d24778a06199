import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CueEdge } from '../../../../core/cues/retiming.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useEditorScope } from '../editing/editorScope.ts';

/** Above this, the timecode would cover the icons on a screen 360 points wide. */
const MAX_FONT_SCALE = 1.1;

const NudgeButton = memo(function NudgeButton({
  edge,
  frameOffset,
}: {
  edge: CueEdge;
  frameOffset: -1 | 1;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { cueCommands } = useEditorScope();
  const direction = frameOffset < 0 ? 'earlier' : 'later';
  const Icon = frameOffset < 0 ? Minus : Plus;
  return (
    <Touchable
      label={t(`subtitles.cue.${direction}`, { edge: t(`subtitles.cue.${edge}`) })}
      onPress={() => void cueCommands.nudgeEdge(edge, frameOffset)}
      style={[styles.button, styles[direction]]}
    >
      <Icon size={18} color={colors.accent} />
    </Touchable>
  );
});

/** An in or out point. Each half of the control moves it by one frame. */
export const EdgeStepper = memo(function EdgeStepper({
  edge,
  frame,
}: {
  edge: CueEdge;
  frame: number;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timebase } = useEditorScope();
  return (
    <View style={styles.stepper}>
      <View accessible style={[StyleSheet.absoluteFill, styles.value]}>
        <AppText
          variant="captionStrong"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {t(`subtitles.cue.${edge}`)}
        </AppText>
        <AppText variant="timecode" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTimecode(frame, timebase)}
        </AppText>
      </View>
      <NudgeButton edge={edge} frameOffset={-1} />
      <NudgeButton edge={edge} frameOffset={1} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  value: { alignItems: 'center', justifyContent: 'center' },
  button: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
  earlier: { alignItems: 'flex-start' },
  later: { alignItems: 'flex-end' },
}));
