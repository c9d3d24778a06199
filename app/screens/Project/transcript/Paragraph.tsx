import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { containsFrame } from '../../../../core/frames.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { useRows } from '../../../hooks/useOpenProject.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { ParagraphEditor } from '../editing/ParagraphEditor.tsx';
import { ParagraphHeader, type ParagraphHeaderProps } from './ParagraphHeader.tsx';
import { ParagraphText } from './ParagraphText.tsx';
import { SourceSentence } from './SourceSentence.tsx';

const NOTE_PREVIEW_LINE_COUNT = 3;

/** Shows the notes that start in `range`. */
function ParagraphNotes({ range }: { range: FrameRange }): ReactNode {
  const styles = useStyles();
  return useRows('notes')
    .filter((note) => containsFrame(range, note.startFrame))
    .map(({ id, authorName, body }) => (
      <View key={id} style={styles.note}>
        <AppText variant="captionStrong" color="warningText">
          {authorName}
        </AppText>
        <AppText variant="caption" numberOfLines={NOTE_PREVIEW_LINE_COUNT}>
          {body}
        </AppText>
      </View>
    ));
}

interface ParagraphProps extends ParagraphHeaderProps {
  sourceLanguage: string;
  /** Null unless this paragraph is being edited. */
  editorMaxHeight: number | null;
}

/** A paragraph of the transcript, or a card with one source sentence above its translation. */
export const Paragraph = memo(function Paragraph({
  sourceLanguage,
  editorMaxHeight,
  ...headerProps
}: ParagraphProps): ReactNode {
  const styles = useStyles();
  const { segment } = headerProps;
  const isTranslated = segment.sourceText !== null;
  const Container = isTranslated ? Card : View;
  return (
    <Container style={isTranslated ? styles.card : styles.paragraph}>
      <ParagraphHeader {...headerProps} />
      {isTranslated && <SourceSentence segment={segment} sourceLanguage={sourceLanguage} />}
      {editorMaxHeight === null ? (
        <>
          <ParagraphText segment={segment} />
          <ParagraphNotes range={segment} />
        </>
      ) : (
        <ParagraphEditor maxHeight={editorMaxHeight} />
      )}
    </Container>
  );
});

const useStyles = createThemedStyles((colors) => ({
  paragraph: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  card: {
    marginHorizontal: SPACING.lg,
    marginTop: SPACING.md,
    paddingTop: 0,
    paddingBottom: SPACING.md,
  },
  note: {
    marginTop: SPACING.sm,
    paddingLeft: SPACING.sm,
    borderLeftWidth: 3,
    borderColor: colors.warning,
  },
}));
