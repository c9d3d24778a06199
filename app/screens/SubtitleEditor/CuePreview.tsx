import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { containsFrame } from '../../../core/frames.ts';
import { LanguageText } from '../../components/LanguageText.tsx';
import { SPACING } from '../../constants/layout.ts';
import { usePlaybackState } from '../../hooks/usePlayback.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import { useEditorScope, useUnsavedFields } from './editing/editorScope.ts';
import { useTrack } from './editing/TrackProvider.tsx';
import { findCueAtFrame } from './editing/track.ts';
import { usePreviewFontSize } from './usePreviewFontSize.ts';

const LINE_HEIGHT_RATIO = 1.3;

interface CaptionProps {
  text: string;
  language: string;
  fontSize: number;
}

/** Draws `text` as a subtitle at the bottom of its parent. */
export function Caption({ text, language, fontSize }: CaptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View accessible aria-label={t('subtitles.preview', { text })} style={styles.box}>
        <LanguageText
          language={language}
          color="onMedia"
          allowFontScaling={false}
          style={[styles.text, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
        >
          {text}
        </LanguageText>
      </View>
    </View>
  );
}

/** The cue at the playhead, with any unsaved text and timing. */
export function CuePreview(): ReactNode {
  const { cues, selectedCue } = useTrack();
  const { playback, context } = useEditorScope();
  const [fontSize] = usePreviewFontSize();
  const unsavedFields = useUnsavedFields();
  const editedCue = selectedCue && { ...selectedCue, ...unsavedFields };
  const text = usePlaybackState(playback, ({ frame }) => {
    if (editedCue && containsFrame(editedCue, frame)) return editedCue.text;
    return findCueAtFrame(cues, frame)?.text ?? '';
  });
  if (text === '') return null;
  return <Caption text={text} language={context.language} fontSize={fontSize} />;
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: SPACING.sm,
    pointerEvents: 'none',
  },
  box: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.xs,
    backgroundColor: colors.mediaScrim,
  },
  text: { textAlign: 'center' },
}));
