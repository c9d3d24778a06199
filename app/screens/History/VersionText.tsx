import { useMemo, type ReactNode } from 'react';
import { Text } from 'react-native';
import { hasOverlap } from '../../../core/frames.ts';
import type { Segment } from '../../../core/model.ts';
import { diffTexts } from '../../../core/transcript/word-diff.ts';
import { joinWords } from '../../../core/word-joining.ts';
import { LanguageText } from '../../components/LanguageText.tsx';
import { useLanguageRows } from '../../hooks/useOpenProject.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';

interface TextRun {
  text: string;
  isDifferent: boolean;
}

/** Splits the text of `version` into runs of words that `segments` have at that time, or lack. */
function splitByDifference(version: Segment, segments: readonly Segment[]): TextRun[] {
  const { words, language } = version;
  const currentTexts = segments
    .filter((segment) => hasOverlap(segment, version))
    .flatMap((segment) => segment.words.map((word) => word.text));
  const hunks = diffTexts(
    currentTexts,
    words.map((word) => word.text),
  );

  const text = joinWords(words, language);
  const runs: TextRun[] = [];
  let offset = 0;
  for (const { nextStart, nextEnd } of hunks) {
    const differentText = joinWords(words.slice(nextStart, nextEnd), language);
    const endOffset = joinWords(words.slice(0, nextEnd), language).length;
    runs.push(
      { text: text.slice(offset, endOffset - differentText.length), isDifferent: false },
      { text: differentText, isDifferent: true },
    );
    offset = endOffset;
  }
  return [...runs, { text: text.slice(offset), isDifferent: false }];
}

/** An earlier version of a paragraph, with the words highlighted that restoring it brings back. */
export function VersionText({ version }: { version: Segment }): ReactNode {
  const styles = useStyles();
  const segments = useLanguageRows('segments', version.language);
  const runs = useMemo(() => splitByDifference(version, segments), [version, segments]);
  return (
    <LanguageText language={version.language}>
      {runs.map(({ text, isDifferent }, index) =>
        isDifferent ? (
          <Text key={index} testID="different-words" style={styles.different}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </LanguageText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  different: { backgroundColor: colors.matchHighlight },
}));
