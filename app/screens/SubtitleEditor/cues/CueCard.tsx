import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTimecode } from '../../../../core/timecode.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Badge } from '../../../components/Badge.tsx';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { useEditorScope } from '../editing/editorScope.ts';
import { useCueCardStyles, type CueCardProps } from './cueCardBase.ts';
import { describeProblems } from './cueProblems.ts';
import { ProblemLine } from './ProblemLine.tsx';
import { SourceText } from './SourceText.tsx';

/** A cue that is not being edited. Pressing it selects it. */
export const CueCard = memo(function CueCard({
  cueNumber,
  sourceText,
  isSelected,
  ...cueWithNeighbors
}: CueCardProps & { isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useCueCardStyles();
  const { session, context, timebase } = useEditorScope();
  const { cue } = cueWithNeighbors;
  const problem = describeProblems(cueWithNeighbors, context, timebase).at(0);
  const labelParts = [
    t('subtitles.cue.label', { cueNumber }),
    cue.text,
    problem?.text,
    cue.isOutdated && t('subtitles.outdated.badge'),
  ];

  return (
    <Touchable
      label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => session.showCue(cue)}
      style={[styles.card, problem && styles[problem.severity], isSelected && styles.selected]}
    >
      <View style={styles.header}>
        <AppText variant="captionStrong" color="secondaryText" style={styles.headerTitle}>
          {cueNumber}
        </AppText>
        {cue.isOutdated && <Badge tone="info" label={t('subtitles.outdated.badge')} />}
        <AppText variant="timecode" color="secondaryText">
          {formatTimecode(cue.startFrame, timebase)}
        </AppText>
      </View>
      <SourceText text={sourceText} />
      <LanguageText language={context.language}>{cue.text}</LanguageText>
      {problem && <ProblemLine {...problem} />}
    </Touchable>
  );
});
