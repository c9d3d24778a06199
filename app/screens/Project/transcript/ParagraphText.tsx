import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, type AccessibilityActionEvent } from 'react-native';
import { containsFrame, findLastStartedIndex } from '../../../../core/frames.ts';
import type { FrameRange } from '../../../../core/model.ts';
import type { SyncedRow } from '../../../../core/sync/collections.ts';
import { isLowConfidence } from '../../../../core/transcript/confidence.ts';
import { getSpan } from '../../../../core/transcript/word-timing.ts';
import { getWordSeparator } from '../../../../core/word-joining.ts';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { useStableCallback } from '../../../hooks/useStableCallback.ts';
import { useScreenScope } from '../screenScope.ts';
import { PARAGRAPH_TEXT_STYLE } from './paragraphLayout.ts';
import { useHighlights, type HighlightKind } from './useHighlights.ts';
import { useWordStyles, WordSpan } from './WordSpan.tsx';

/**
 * Words are spans, which cannot have gesture handlers. Each only records that it was touched;
 * this component handles the tap, and `TranscriptList` the long press.
 */
export function ParagraphText({ segment }: { segment: SyncedRow<'segments'> }): ReactNode {
  const { t } = useTranslation();
  const { store, playback } = useScreenScope();
  const wordStyles = useWordStyles();
  const highlights = useHighlights(segment);
  const { words, language } = segment;

  const recordTouchedWord = useStableCallback((wordIndex: number) =>
    store.setState({ touchedWord: { segment, wordIndex } }),
  );

  const findHighlight = (firstIndex: number, lastIndex: number): HighlightKind | undefined =>
    highlights.find(
      ({ startWordIndex, endWordIndex }) =>
        startWordIndex <= firstIndex && lastIndex < endWordIndex,
    )?.kind;

  const seekOrExtendSelection = (range: FrameRange): void => {
    const anchor = store.getState().selection?.anchor;
    if (anchor) store.setState({ selection: { anchor, range: getSpan([anchor, range]) } });
    else playback.seekToFrame(range.startFrame);
  };

  const handlePress = (): void => {
    const { touchedWord } = store.getState();
    if (touchedWord) seekOrExtendSelection(touchedWord.segment.words[touchedWord.wordIndex]);
  };

  // A screen reader focuses whole paragraphs, so its menu acts on the spoken or the first word.
  const handleAccessibilityAction = ({ nativeEvent }: AccessibilityActionEvent): void => {
    if (nativeEvent.actionName === 'activate') return seekOrExtendSelection(segment);
    const frame = playback.getFrame();
    const wordIndex = containsFrame(segment, frame) ? findLastStartedIndex(words, frame) : 0;
    const { width, height } = Dimensions.get('window');
    store.setState({
      wordMenu: { segment, wordIndex: Math.max(0, wordIndex), x: width / 2, y: height / 2 },
    });
  };

  return (
    <LanguageText
      testID="paragraph-text"
      language={language}
      suppressHighlighting
      accessibilityRole="text"
      accessibilityActions={[
        { name: 'activate', label: t('transcript.word.playFromHere') },
        { name: 'longpress', label: t('transcript.word.showActions') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={handlePress}
      style={PARAGRAPH_TEXT_STYLE}
    >
      {words.map((word, index) => (
        <WordSpan
          key={index}
          index={index}
          text={word.text}
          separator={
            index + 1 < words.length ? getWordSeparator(word.text, words[index + 1], language) : ''
          }
          highlight={findHighlight(index, index)}
          separatorHighlight={findHighlight(index, index + 1)}
          isUncertain={isLowConfidence(word)}
          styles={wordStyles}
          onTouchStart={recordTouchedWord}
        />
      ))}
    </LanguageText>
  );
}
