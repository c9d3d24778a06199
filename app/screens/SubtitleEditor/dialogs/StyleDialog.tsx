import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CHARS_PER_LINE_RANGE, LINES_PER_CUE_RANGE } from '../../../../core/limits.ts';
import { AppDialog } from '../../../components/AppDialog.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { RADIUS } from '../../../constants/layout.ts';
import { useSaveChanges } from '../../../hooks/useProjectEditing.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { Caption } from '../CuePreview.tsx';
import { useEditorScope } from '../editing/editorScope.ts';
import { PREVIEW_FONT_SIZE_RANGE, usePreviewFontSize } from '../usePreviewFontSize.ts';
import { StepperRow } from './StepperRow.tsx';

interface StyleDialogProps {
  /** Called instead of `onClose` once changed limits are saved. */
  onLimitsChange: () => void;
  onClose: () => void;
}

export function StyleDialog({ onLimitsChange, onClose }: StyleDialogProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const saveChanges = useSaveChanges();
  const { context, canEdit } = useEditorScope();
  const [savedFontSize, saveFontSize] = usePreviewFontSize();
  const [fontSize, setFontSize] = useState(savedFontSize);
  const [initialStyle] = useState(context.style);
  const [maxCharsPerLine, setMaxCharsPerLine] = useState(initialStyle.maxCharsPerLine);
  const [maxLines, setMaxLines] = useState(initialStyle.maxLines);

  const saveStyle = async (): Promise<void> => {
    saveFontSize(fontSize);
    if (maxCharsPerLine === initialStyle.maxCharsPerLine && maxLines === initialStyle.maxLines) {
      return onClose();
    }
    const style = { ...context.style, id: context.language, maxCharsPerLine, maxLines };
    const isSaved = await saveChanges('styles', () => ({ savedRows: [style], deletedIds: [] }));
    if (isSaved) onLimitsChange();
  };

  return (
    <AppDialog
      title={t('subtitles.style.title')}
      onDismiss={onClose}
      actions={[
        { label: t('common.cancel'), onPress: onClose },
        { label: t('common.save'), onPress: () => void saveStyle() },
      ]}
    >
      {canEdit && (
        <>
          <StepperRow
            label={t('subtitles.style.maxCharsPerLine')}
            value={maxCharsPerLine}
            range={CHARS_PER_LINE_RANGE}
            onChange={setMaxCharsPerLine}
          />
          <StepperRow
            label={t('subtitles.style.maxLines')}
            value={maxLines}
            range={LINES_PER_CUE_RANGE}
            onChange={setMaxLines}
          />
        </>
      )}
      <StepperRow
        label={t('subtitles.style.fontSize')}
        value={fontSize}
        range={PREVIEW_FONT_SIZE_RANGE}
        onChange={setFontSize}
      />
      <View style={styles.sample}>
        <Caption text={t('subtitles.style.sample')} language={i18n.language} fontSize={fontSize} />
      </View>
      <AppText variant="caption" color="secondaryText">
        {t('subtitles.style.fontSizeHint')}
      </AppText>
    </AppDialog>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sample: { height: 60, borderRadius: RADIUS.input, backgroundColor: colors.mediaBackground },
}));
