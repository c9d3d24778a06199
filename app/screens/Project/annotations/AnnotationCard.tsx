import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { containsFrame } from '../../../../core/frames.ts';
import { formatTimecode } from '../../../../core/timecode.ts';
import { ActionMenu } from '../../../components/ActionMenu.tsx';
import { AppText } from '../../../components/AppText.tsx';
import { Card } from '../../../components/Card.tsx';
import { playSelectionHaptic } from '../../../components/haptics.ts';
import { IconButton } from '../../../components/IconButton.tsx';
import { LanguageText } from '../../../components/LanguageText.tsx';
import { Touchable } from '../../../components/Touchable.tsx';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/layout.ts';
import { useCanPerform, useProject, useRows } from '../../../hooks/useOpenProject.ts';
import { usePlaybackState } from '../../../hooks/usePlayback.ts';
import { useSaveChanges } from '../../../hooks/useProjectEditing.ts';
import { createThemedStyles, useColors } from '../../../hooks/useTheme.ts';
import { useUser } from '../../../hooks/useUser.ts';
import { useScreenScope } from '../screenScope.ts';
import { moveRange, type Annotation } from './annotationRows.ts';
import { useExcerpt } from './useExcerpt.ts';

const ICON_BY_COLLECTION = {
  bookmarks: { Icon: Bookmark, color: 'accent' },
  notes: { Icon: MessageSquare, color: 'warningText' },
  ranges: { Icon: Highlighter, color: 'successText' },
} as const;

function ReorderButtons({ rangeId, text }: { rangeId: string; text: string }): ReactNode {
  const { t } = useTranslation();
  const ranges = useRows('ranges');
  const saveChanges = useSaveChanges();
  if (ranges.length < 2) return null;

  const moveSelect = (direction: 1 | -1): void => {
    playSelectionHaptic();
    void saveChanges('ranges', ({ rows }) => moveRange(rows.ranges, rangeId, direction));
  };
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label={t('annotations.moveEarlier', { text })}
        isDisabled={ranges[0].id === rangeId}
        onPress={() => moveSelect(-1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('annotations.moveLater', { text })}
        isDisabled={ranges.at(-1)?.id === rangeId}
        onPress={() => moveSelect(1)}
      />
    </>
  );
}

interface AnnotationCardProps {
  annotation: Annotation;
  language: string;
  onShowTranscript: () => void;
}

export function AnnotationCard({
  annotation,
  language,
  onShowTranscript,
}: AnnotationCardProps): ReactNode {
  const { collection, row, startFrame } = annotation;
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { store, playback } = useScreenScope();
  const canEdit = useCanPerform('edit');
  const isOwnBookmark = useUser().id === row.userId && collection === 'bookmarks';
  const canChange = canEdit || isOwnBookmark;
  const canReorder = canEdit && collection === 'ranges';
  const isAtPlayhead = usePlaybackState(playback, ({ frame }) => containsFrame(annotation, frame));
  const timecode = formatTimecode(startFrame, useProject().timebase);
  const excerpt = useExcerpt(collection, annotation, language);
  const text = annotation.text || excerpt;
  const kind = t(`annotations.${collection}.kind`);
  const { Icon, color } = ICON_BY_COLLECTION[collection];

  const showInTranscript = (): void => {
    playback.seekToFrame(startFrame);
    onShowTranscript();
  };

  return (
    <Card style={[styles.card, isAtPlayhead && styles.currentCard]}>
      <Touchable
        label={t('annotations.cardLabel', { kind, timecode, authorName: row.authorName, text })}
        onPress={() => playback.seekToFrame(startFrame)}
        style={styles.content}
      >
        <View style={[styles.details, canReorder && styles.reorderableDetails]}>
          <Icon size={16} color={colors[color]} />
          <AppText variant="timecode" color="secondaryText">
            {timecode}
          </AppText>
          <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.author}>
            {row.authorName}
          </AppText>
        </View>
        {annotation.text !== '' && (
          <AppText variant={collection === 'notes' ? 'body' : 'bodyStrong'}>
            {annotation.text}
          </AppText>
        )}
        {excerpt !== '' && (
          <LanguageText
            language={language}
            variant="caption"
            color="secondaryText"
            numberOfLines={2}
          >
            {t('annotations.excerpt', { excerpt })}
          </LanguageText>
        )}
      </Touchable>
      <View style={styles.buttons}>
        {canReorder && <ReorderButtons rangeId={row.id} text={text} />}
        <ActionMenu
          label={t('annotations.menu', { text })}
          actions={[
            {
              icon: LocateFixed,
              label: t('annotations.showInTranscript'),
              onPress: showInTranscript,
            },
            canChange && {
              icon: Pencil,
              label: t(`annotations.${collection}.edit`),
              onPress: () => store.setState({ dialog: { kind: 'editAnnotation', annotation } }),
            },
            canChange && {
              icon: Trash,
              label: t('common.delete'),
              isDestructive: true,
              onPress: () => store.setState({ dialog: { kind: 'deleteAnnotation', annotation } }),
            },
          ]}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: 0,
    borderWidth: 2,
    borderColor: colors.card,
  },
  currentCard: { borderColor: colors.accent },
  content: { gap: SPACING.xs, padding: SPACING.md },
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginRight: MIN_TOUCH_SIZE - SPACING.lg,
    marginBottom: SPACING.xs,
  },
  reorderableDetails: { marginRight: 3 * MIN_TOUCH_SIZE - SPACING.lg },
  buttons: { position: 'absolute', top: 0, right: 0, flexDirection: 'row' },
  author: { flex: 1 },
}));
