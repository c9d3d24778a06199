import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText.tsx';
import { getDirectionStyle } from '../../../components/LanguageText.tsx';
import { NO_OUTLINE_STYLE, RADIUS, SPACING } from '../../../constants/layout.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useScreenScope, useScreenState } from '../screenScope.ts';
import { PARAGRAPH_TEXT_STYLE } from '../transcript/paragraphLayout.ts';
import { updateDraft } from './paragraphDraft.ts';

const BORDER_WIDTH = 2;

/** The draft's input. Text that is taller than `maxHeight` scrolls inside it. */
export function ParagraphEditor({ maxHeight }: { maxHeight: number }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { store } = useScreenScope();
  const draft = useScreenState((state) => state.draft);
  const [contentHeight, setContentHeight] = useState(0);
  if (!draft) return null;

  const { baseRow, text, initialSelection, errorMessage } = draft;
  return (
    <View style={styles.editor}>
      <View style={[styles.box, errorMessage !== undefined && styles.invalidBox]}>
        <TextInput
          autoFocus
          multiline
          aria-label={t('transcript.paragraph.text')}
          cursorColor={colors.accent}
          value={text}
          selection={initialSelection}
          onSelectionChange={() => updateDraft(store, { initialSelection: undefined })}
          onChangeText={(nextText) =>
            updateDraft(store, {
              text: nextText,
              initialSelection: undefined,
              errorMessage: undefined,
            })
          }
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          style={[
            styles.input,
            getDirectionStyle(baseRow.language),
            { minHeight: Math.min(contentHeight, maxHeight), maxHeight },
          ]}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="errorText">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  editor: { gap: SPACING.xs },
  // The negative margin keeps each word where it was before editing began.
  box: {
    marginHorizontal: -SPACING.sm - BORDER_WIDTH,
    borderRadius: RADIUS.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  invalidBox: { borderColor: colors.error },
  input: {
    ...PARAGRAPH_TEXT_STYLE,
    padding: SPACING.sm,
    color: colors.text,
    textAlignVertical: 'top',
    ...NO_OUTLINE_STYLE,
  },
}));
