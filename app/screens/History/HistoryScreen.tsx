import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Segment } from '../../../core/model.ts';
import { joinWords } from '../../../core/word-joining.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { ChipGroup } from '../../components/ChipGroup.tsx';
import { LanguageText } from '../../components/LanguageText.tsx';
import { OpenProjectGate } from '../../components/OpenProjectGate.tsx';
import { Screen } from '../../components/Screen.tsx';
import { SPACING } from '../../constants/layout.ts';
import type { HistoryFilter } from '../../hooks/useHistoryEntries.ts';
import { useRows } from '../../hooks/useOpenProject.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import type { MainScreenProps } from '../../navigation/routeParams.ts';
import { HistoryList } from './HistoryList.tsx';

const FILTER_NAMES = ['all', 'rejected', 'segments', 'cues', 'notes'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

function createFilter(name: FilterName): HistoryFilter {
  if (name === 'all') return {};
  return name === 'rejected' ? { isRejected: 'true' } : { collection: name };
}

function ProjectHistory(): ReactNode {
  const { t } = useTranslation();
  const [filterName, setFilterName] = useState<FilterName>('all');
  return (
    <Screen title={t('history.projectTitle')}>
      <HistoryList
        filter={createFilter(filterName)}
        header={
          <ChipGroup
            isFullBleed
            options={FILTER_NAMES.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
            selectedValue={filterName}
            onSelect={setFilterName}
          />
        }
      />
    </Screen>
  );
}

/** Filters by time, not by id, which includes the paragraphs that `segment` was split or joined from. */
function ParagraphHistory({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, startFrame, endFrame, words } = segment;
  return (
    <Screen title={t('history.paragraphTitle')}>
      <HistoryList
        filter={{ collection: 'segments', language, startFrame, endFrame }}
        header={
          <Card style={styles.currentCard}>
            <AppText variant="label" color="accentText">
              {t('history.currentText')}
            </AppText>
            <LanguageText language={language}>{joinWords(words, language)}</LanguageText>
          </Card>
        }
      />
    </Screen>
  );
}

function HistoryContent({ segmentId }: { segmentId: string | undefined }): ReactNode {
  const segment = useRows('segments').find(({ id }) => id === segmentId);
  return segment ? <ParagraphHistory segment={segment} /> : <ProjectHistory />;
}

export function HistoryScreen({ route }: MainScreenProps<'History'>): ReactNode {
  return (
    <OpenProjectGate projectId={route.params.projectId}>
      <HistoryContent segmentId={route.params.segmentId} />
    </OpenProjectGate>
  );
}

const useStyles = createThemedStyles((colors) => ({
  currentCard: { gap: SPACING.sm, backgroundColor: colors.accentTint },
}));
