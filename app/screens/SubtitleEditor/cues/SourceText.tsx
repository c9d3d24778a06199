import type { ReactNode } from 'react';
import { View } from 'react-native';
import { joinLines } from '../../../../core/cues/tokens.ts';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { useEditorScope } from '../editing/editorScope.ts';

/** In a translation, the text of the source cues that are on screen at the same time. */
export function SourceText({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const { sourceLanguage } = useEditorScope();
  if (!sourceLanguage || text === '') return null;
  return (
    <View style={styles.quotation}>
      <LanguageText language={sourceLanguage} variant="caption" color="secondaryText">
        {joinLines(text, sourceLanguage)}
      </LanguageText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  quotation: { paddingLeft: SPACING.sm, borderLeftWidth: 2, borderColor: colors.track },
}));
