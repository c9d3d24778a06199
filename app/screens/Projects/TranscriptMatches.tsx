import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLanguageName } from '../../../core/languages.ts';
import { AppText } from '../../components/AppText.tsx';
import { Card } from '../../components/Card.tsx';
import { EmptyState } from '../../components/EmptyState.tsx';
import { LanguageText } from '../../components/LanguageText.tsx';
import { QueryResult } from '../../components/QueryResult.tsx';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import { createThemedStyles } from '../../hooks/useTheme.ts';
import type { TranscriptMatch } from '../../services/api/schema.ts';
import { useTranscriptSearch } from './useTranscriptSearch.ts';

function MatchCard({ match }: { match: TranscriptMatch }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { projectId, projectTitle, language, frame, timecode, speaker, snippet } = match;
  return (
    <Touchable
      label={`${snippet.before}${snippet.match}${snippet.after} ${projectTitle}, ${timecode}`}
      onPress={() => navigation.navigate('Project', { projectId, language, frame })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="label" numberOfLines={1} style={styles.title}>
            {projectTitle}
          </AppText>
          <AppText variant="timecode" color="secondaryText">
            {timecode}
          </AppText>
        </View>
        <LanguageText language={language} numberOfLines={3}>
          {snippet.before}
          <AppText variant="bodyStrong" style={styles.highlight}>
            {snippet.match}
          </AppText>
          {snippet.after}
        </LanguageText>
        <AppText variant="caption" color="secondaryText">
          {`${speaker} · ${getLanguageName(language)}`}
        </AppText>
      </Card>
    </Touchable>
  );
}

interface TranscriptMatchesProps {
  searchText: string;
  hasTitleMatches: boolean;
}

export function TranscriptMatches({
  searchText,
  hasTitleMatches,
}: TranscriptMatchesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryResult query={useTranscriptSearch(searchText)}>
      {(matches) => (
        <>
          {matches.length > 0 && <SectionTitle>{t('projects.inTranscripts')}</SectionTitle>}
          {matches.map((match) => (
            <MatchCard key={`${match.projectId}/${match.segmentId}`} match={match} />
          ))}
          {matches.length === 0 && !hasTitleMatches && (
            <EmptyState
              title={t('projects.noMatchTitle')}
              message={t('projects.noTextMatch', { text: searchText })}
            />
          )}
        </>
      )}
    </QueryResult>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.xs, paddingVertical: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  highlight: { backgroundColor: colors.spokenWordHighlight },
}));
