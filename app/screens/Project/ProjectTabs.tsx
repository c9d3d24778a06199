import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import type { Translation } from '../../../core/model.ts';
import { AppText } from '../../components/AppText.tsx';
import { Badge } from '../../components/Badge.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import { useCanPerform, useProject, useRows } from '../../hooks/useOpenProject.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import { convertToPercent } from '../../locales/formatting.ts';
import { NextUncertainWordButton } from './NextUncertainWordButton.tsx';

const PREVIOUS_TAB_VISIBLE_WIDTH = 80;

interface TabProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  /** A status after the label. */
  children?: ReactNode;
}

function Tab({ label, isSelected, children, ...props }: TabProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="tab" label={label} aria-selected={isSelected} {...props} style={styles.tab}>
      <AppText variant="label" color={isSelected ? 'accentText' : 'secondaryText'}>
        {label}
      </AppText>
      {children}
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

function TranslationStatus({ translation }: { translation: Translation }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (translation.status === 'ready') return null;
  if (translation.status === 'failed') return <CircleAlert size={16} color={colors.errorText} />;
  const percent = convertToPercent(translation.progress);
  return <Badge tone="info" label={t('transcript.percent', { percent })} />;
}

interface ProjectTabsProps {
  /** Null while the Notes tab is selected. */
  selectedLanguage: string | null;
  onSelectLanguage: (language: string) => void;
  onSelectAnnotations: () => void;
}

export function ProjectTabs({
  selectedLanguage,
  onSelectLanguage,
  onSelectAnnotations,
}: ProjectTabsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const sourceLanguage = useProject().language;
  const canEdit = useCanPerform('edit');
  const translations = useRows('translations')
    .filter(({ language }) => language !== sourceLanguage)
    .sort((first, second) =>
      getLanguageName(first.language).localeCompare(getLanguageName(second.language)),
    );
  const annotationCount =
    useRows('bookmarks').length + useRows('notes').length + useRows('ranges').length;

  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetByLanguage, setOffsetByLanguage] = useState<Partial<Record<string, number>>>({});
  const selectedOffset = selectedLanguage === null ? undefined : offsetByLanguage[selectedLanguage];
  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - PREVIOUS_TAB_VISIBLE_WIDTH),
    });
  }, [selectedOffset]);

  const getLanguageTabProps = (language: string): TabProps => ({
    label: getLanguageName(language),
    isSelected: language === selectedLanguage,
    onPress: () => onSelectLanguage(language),
    onLayout: ({ nativeEvent: { layout } }) => {
      // The tabs have no width while they are hidden.
      if (layout.width === 0 || layout.x === offsetByLanguage[language]) return;
      setOffsetByLanguage((offsets) => ({ ...offsets, [language]: layout.x }));
    },
  });

  return (
    <View style={styles.bar}>
      <View role="tablist" style={styles.tabs}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.languages}
        >
          <Tab {...getLanguageTabProps(sourceLanguage)} />
          {translations.map((translation) => (
            <Tab key={translation.id} {...getLanguageTabProps(translation.language)}>
              <TranslationStatus translation={translation} />
            </Tab>
          ))}
        </ScrollView>
        {translations.length > 0 && <View style={styles.divider} />}
        <Tab
          label={t('annotations.tab')}
          isSelected={selectedLanguage === null}
          onPress={onSelectAnnotations}
        >
          {annotationCount > 0 && <Badge tone="accent" label={String(annotationCount)} />}
        </Tab>
      </View>
      {canEdit && selectedLanguage === sourceLanguage && (
        <NextUncertainWordButton language={sourceLanguage} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flex: 1, flexDirection: 'row' },
  languages: { flexGrow: 0 },
  divider: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.border },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    marginHorizontal: SPACING.md,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
