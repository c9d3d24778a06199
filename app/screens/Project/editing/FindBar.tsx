import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import WholeWord from 'lucide-react-native/icons/whole-word';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, TextInput, View, type TextInputProps } from 'react-native';
import type { SearchQuery } from '../../../../core/transcript/search.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Button } from '../../../components/Button.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { showToast } from '../../../components/toasts.ts';
import { Touchable } from '../../../components/Touchable.tsx';
import {
  ICON_SIZE,
  MIN_TOUCH_SIZE,
  NO_OUTLINE_STYLE,
  RADIUS,
  SPACING,
} from '../../../constants/layout.ts';
import { TEXT_STYLES } from '../../../constants/typography.ts';
import { useBlockingTask } from '../../../hooks/useBlockingTask.ts';
import { useCanPerform, useIsProjectComplete } from '../../../hooks/useOpenProject.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useFindAndReplace } from './useFindAndReplace.ts';

function FindInput({ label, children, ...props }: TextInputProps & { label: string }): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.input}
      />
      {children}
    </View>
  );
}

export function FindBar({ language }: { language: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const canEdit = useCanPerform('edit');
  const isProjectComplete = useIsProjectComplete();
  const [query, setQuery] = useState<SearchQuery>({ text: '', isWholeWord: false });
  const [replacement, setReplacement] = useState('');
  const searchedQuery = useDeferredValue(query);
  const { matchCount, currentIndex, moveToMatch, replaceCurrentMatch, replaceAllMatches } =
    useFindAndReplace(language, searchedQuery);
  const hasMatches = matchCount > 0;

  const replaceAll = useBlockingTask(async () => {
    if (await replaceAllMatches(replacement))
      showToast('success', t('transcript.find.replaced', { count: matchCount }));
  });

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <FindInput
          autoFocus
          label={t('transcript.find.query')}
          returnKeyType="search"
          value={query.text}
          onChangeText={(text) => setQuery({ ...query, text })}
        >
          {searchedQuery.text.trim() !== '' && (
            <AppText aria-live="polite" variant="caption" color="secondaryText">
              {hasMatches
                ? t('transcript.find.position', { matchNumber: currentIndex + 1, matchCount })
                : t('transcript.find.noMatches')}
            </AppText>
          )}
        </FindInput>
        <Touchable
          role="checkbox"
          label={t('transcript.find.wholeWords')}
          aria-checked={query.isWholeWord}
          onPress={() => setQuery({ ...query, isWholeWord: !query.isWholeWord })}
          style={[styles.button, query.isWholeWord && styles.checkedButton]}
        >
          <WholeWord size={ICON_SIZE} color={query.isWholeWord ? colors.accentText : colors.text} />
        </Touchable>
        <IconButton
          icon={ChevronUp}
          label={t('transcript.find.previous')}
          isDisabled={!hasMatches}
          onPress={() => moveToMatch(-1)}
        />
        <IconButton
          icon={ChevronDown}
          label={t('transcript.find.next')}
          isDisabled={!hasMatches}
          onPress={() => moveToMatch(1)}
        />
      </View>
      {canEdit && (
        <View style={styles.row}>
          <FindInput
            label={t('transcript.find.replacement')}
            value={replacement}
            onChangeText={setReplacement}
          />
          <Button
            variant="text"
            label={t('transcript.find.replace')}
            isDisabled={!hasMatches}
            onPress={() => replaceCurrentMatch(replacement)}
          />
          <Touchable
            label={t('transcript.find.replaceAll')}
            disabled={!hasMatches || !isProjectComplete || replaceAll.isRunning}
            onPress={replaceAll.runTask}
            style={styles.button}
          >
            {replaceAll.isRunning ? (
              <ActivityIndicator color={colors.accent} />
            ) : (
              <AppText variant="bodyStrong" color="accentText">
                {t('transcript.find.all')}
              </AppText>
            )}
          </Touchable>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    ...NO_OUTLINE_STYLE,
  },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.input },
  checkedButton: { backgroundColor: colors.accentTint },
}));
