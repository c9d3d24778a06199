import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { containsFrame } from '../../../../core/frames.ts';
import { AppText } from '../../../components/AppText.tsx';
import { Badge } from '../../../components/Badge.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { useIsProjectComplete, useRows } from '../../../hooks/useOpenProject.ts';
import { useColors } from '../../../hooks/useTheme.ts';
import { HiddenWhile } from '../HiddenWhile.tsx';
import { hasDraft, useScreenScope } from '../screenScope.ts';
import { PARAGRAPH_HEADER_HEIGHT } from './paragraphLayout.ts';
import { ParagraphMenu, type ParagraphMenuProps } from './ParagraphMenu.tsx';

export interface ParagraphHeaderProps extends ParagraphMenuProps {
  /** The speaker's position in order of appearance, which determines the colour. */
  speakerIndex: number;
}

export function ParagraphHeader({ speakerIndex, ...menuProps }: ParagraphHeaderProps): ReactNode {
  const { segment, timecode, canRestructure } = menuProps;
  const { speaker } = segment;
  const { t } = useTranslation();
  const colors = useColors();
  const { store } = useScreenScope();
  const isProjectComplete = useIsProjectComplete();
  const hasBookmark = useRows('bookmarks').some(({ frame }) => containsFrame(segment, frame));
  const color = colors.speakerTexts[speakerIndex % colors.speakerTexts.length];

  const speakerName = (
    <>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <AppText variant="label" numberOfLines={1} style={[styles.name, { color }]}>
        {speaker}
      </AppText>
    </>
  );

  return (
    <View style={styles.header}>
      {canRestructure && isProjectComplete ? (
        <Touchable
          label={t('transcript.speaker.renameNamed', { speaker })}
          onPress={() => store.setState({ dialog: { kind: 'renameSpeaker', speaker } })}
          style={styles.speaker}
        >
          {speakerName}
        </Touchable>
      ) : (
        <View style={styles.speaker}>{speakerName}</View>
      )}
      <AppText variant="timecode" color="secondaryText">
        {timecode}
      </AppText>
      {hasBookmark && (
        <View accessible role="img" aria-label={t('transcript.paragraph.bookmarked')}>
          <Bookmark size={16} color={colors.accent} fill={colors.accent} />
        </View>
      )}
      {segment.isOutdated && <Badge tone="warning" label={t('transcript.outdated')} />}
      <HiddenWhile condition={hasDraft} style={styles.menu}>
        {/* The key closes an open menu when playback recycles this cell for another paragraph. */}
        <ParagraphMenu key={segment.id} {...menuProps} />
      </HiddenWhile>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: PARAGRAPH_HEADER_HEIGHT,
    marginBottom: -SPACING.xs,
  },
  speaker: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  name: { flexShrink: 1 },
  menu: { marginLeft: 'auto', marginRight: -SPACING.md },
});
