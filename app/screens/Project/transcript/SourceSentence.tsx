import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasOverlap, isSimultaneous } from '../../../../core/frames.ts';
import type { Segment } from '../../../../core/model.ts';
import { splitSentences } from '../../../../core/sentences.ts';
import { getSpan } from '../../../../core/transcript/word-timing.ts';
import { joinWords } from '../../../../core/word-joining.ts';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { useLanguageRows } from '../../../hooks/useOpenProject.ts';

interface SourceSentenceProps {
  /** A sentence of a translation. */
  segment: Segment;
  sourceLanguage: string;
}

/** Shows what the transcript says now or, if that speech was deleted, the old text struck through. */
function CorrectedSentence({ segment, sourceLanguage }: SourceSentenceProps): ReactNode {
  const words = useLanguageRows('segments', sourceLanguage)
    .filter((paragraph) => hasOverlap(paragraph, segment))
    .flatMap((paragraph) => splitSentences(paragraph.words, sourceLanguage))
    .filter((sentence) => isSimultaneous(getSpan(sentence), segment))
    .flat();
  const isDeleted = words.length === 0;
  return (
    <LanguageText
      language={sourceLanguage}
      color="secondaryText"
      style={[styles.text, isDeleted && styles.deleted]}
    >
      {isDeleted ? segment.sourceText : joinWords(words, sourceLanguage)}
    </LanguageText>
  );
}

export function SourceSentence(props: SourceSentenceProps): ReactNode {
  const { segment, sourceLanguage } = props;
  if (segment.isOutdated) return <CorrectedSentence {...props} />;
  return (
    <LanguageText language={sourceLanguage} color="secondaryText" style={styles.text}>
      {segment.sourceText}
    </LanguageText>
  );
}

const styles = StyleSheet.create({
  text: { marginBottom: SPACING.sm, fontSize: 14, lineHeight: 20 },
  deleted: { textDecorationLine: 'line-through' },
});
