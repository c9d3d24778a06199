import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasOverlap } from '../../../../core/frames.ts';
import { getLanguageName } from '../../../../core/languages.ts';
import type { Cue } from '../../../../core/model.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { ConfirmDialog } from '../../../components/ConfirmDialog.tsx';
import { EditedTextDialog } from '../../../components/EditedTextDialog.tsx';
import { isTranslationInProgress } from '../../../components/TranslationProgress.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { useLanguageRows, useRows } from '../../../hooks/useOpenProject.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { useTranslationRefresh } from '../../../hooks/useTranslationRefresh.ts';
import { useEditorScope } from '../editing/editorScope.ts';

/** Takes the cue's text from the paragraphs of its own language. */
function RefreshCueButton({ cue }: { cue: Cue }): ReactNode {
  const { t } = useTranslation();
  const { cueCommands } = useEditorScope();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        label={t('subtitles.outdated.refresh')}
        onPress={() => (cue.isTextEdited ? setIsConfirming(true) : void cueCommands.refreshText())}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('subtitles.outdated.confirmTitle')}
          message={t('subtitles.outdated.confirmMessage', {
            language: getLanguageName(cue.language),
          })}
          confirmLabel={t('subtitles.outdated.confirm')}
          onConfirm={() => cueCommands.refreshText()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Translates all outdated text of `language` again. */
function RefreshTranslationButton({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const refresh = useTranslationRefresh(language);
  const isTranslating = useRows('translations').some(
    (translation) => translation.language === language && isTranslationInProgress(translation),
  );
  return (
    <>
      <Button
        {...refresh.buttonProps}
        variant="text"
        label={t('subtitles.outdated.refreshAll')}
        isLoading={refresh.buttonProps.isLoading || isTranslating}
      />
      <EditedTextDialog refresh={refresh} />
    </>
  );
}

/** Offers to refresh the selected cue, or to accept it as it is. */
export function OutdatedNotice({ cue }: { cue: Cue }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { cueCommands, sourceLanguage } = useEditorScope();
  const isSentenceOutdated = useLanguageRows('segments', cue.language).some(
    (segment) => segment.isOutdated && hasOverlap(segment, cue),
  );
  // An unedited cue follows its own paragraphs, so only a change to the source can outdate it.
  const hasSourceChanged = sourceLanguage !== null && (isSentenceOutdated || !cue.isTextEdited);
  return (
    <View style={styles.notice}>
      <AppText variant="caption" style={styles.message}>
        {t(hasSourceChanged ? 'subtitles.outdated.sourceMessage' : 'subtitles.outdated.message')}
      </AppText>
      <Button
        variant="text"
        label={t('subtitles.outdated.keep')}
        onPress={() => void cueCommands.keepOutdatedText()}
      />
      {hasSourceChanged ? (
        <RefreshTranslationButton language={cue.language} />
      ) : (
        <RefreshCueButton cue={cue} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.infoTint,
  },
  message: { flex: 1, paddingVertical: SPACING.xs },
}));
