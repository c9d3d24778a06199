import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDuration } from '../../../core/duration.ts';
import { convertFrameToSeconds } from '../../../core/frames.ts';
import { formatTimecode } from '../../../core/timecode.ts';
import { sumDurationFrames } from '../../../core/transcript/word-timing.ts';
import { AppText } from '../../components/AppText.tsx';
import { Button } from '../../components/Button.tsx';
import { Card } from '../../components/Card.tsx';
import { ExpandableList } from '../../components/import/ExpandableList.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { ICON_SIZE, SPACING } from '../../constants/layout.ts';
import { createThemedStyles, useColors } from '../../hooks/useTheme.ts';
import type { EditPackageClip } from '../../services/api/schema.ts';

const INITIAL_CLIP_COUNT = 6;
const LISTED_RANGE_COUNT = 3;

interface ClipRowProps {
  clip: EditPackageClip;
  isIncluded: boolean;
  onToggle: () => void;
}

function ClipRow({ clip, isIncluded, onToggle }: ClipRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const { clipName, fileName, ranges, timebase } = clip.sourceClipRef;
  const frameCount = sumDurationFrames(ranges);
  const length = formatDuration(convertFrameToSeconds(frameCount, timebase.frameRate));
  const Icon = isIncluded ? CircleCheck : Circle;
  return (
    <Touchable
      role="checkbox"
      label={clipName}
      aria-checked={isIncluded}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon size={ICON_SIZE} color={isIncluded ? colors.accent : colors.secondaryText} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isIncluded ? 'text' : 'secondaryText'}
          numberOfLines={2}
        >
          {clipName}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {t('editPackage.usedLength', { length, fileName })}
        </AppText>
        {ranges.slice(0, LISTED_RANGE_COUNT).map(({ startFrame, endFrame }) => (
          <AppText key={startFrame} variant="timecode" color="secondaryText">
            {`${formatTimecode(startFrame, timebase)} – ${formatTimecode(endFrame, timebase)}`}
          </AppText>
        ))}
        {ranges.length > LISTED_RANGE_COUNT && (
          <AppText variant="caption" color="secondaryText">
            {t('editPackage.moreRanges', { count: ranges.length - LISTED_RANGE_COUNT })}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

interface ClipChecklistProps {
  clips: readonly EditPackageClip[];
  excludedClips: ReadonlySet<EditPackageClip>;
  onChange: (excludedClips: ReadonlySet<EditPackageClip>) => void;
}

export function ClipChecklist({ clips, excludedClips, onChange }: ClipChecklistProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const includedCount = clips.filter((clip) => !excludedClips.has(clip)).length;
  const areAllIncluded = includedCount === clips.length;

  function toggleClip(clip: EditPackageClip): void {
    const nextClips = new Set(excludedClips);
    if (excludedClips.has(clip)) nextClips.delete(clip);
    else nextClips.add(clip);
    onChange(nextClips);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.text}>
          {t('editPackage.includedClips', { includedCount, count: clips.length })}
        </AppText>
        <Button
          variant="text"
          label={t(areAllIncluded ? 'editPackage.selectNone' : 'editPackage.selectAll')}
          onPress={() => onChange(new Set(areAllIncluded ? clips : []))}
        />
      </View>
      <ExpandableList
        items={clips}
        initialCount={INITIAL_CLIP_COUNT}
        renderItem={(clip, index) => (
          <ClipRow
            key={index}
            clip={clip}
            isIncluded={!excludedClips.has(clip)}
            onToggle={() => toggleClip(clip)}
          />
        )}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: SPACING.xs },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1 },
}));
