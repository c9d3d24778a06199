import Highlighter from 'lucide-react-native/icons/highlighter';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Play from 'lucide-react-native/icons/play';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { convertFrameToSeconds } from '../../../../core/frames.ts';
import type { FrameRange } from '../../../../core/model.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { AppText } from '../../../components/AppText.tsx';
import { BottomBar, BottomBarItem } from '../../../components/BottomBar.tsx';
import { IconButton } from '../../../components/IconButton.tsx';
import { RADIUS, SPACING } from '../../../constants/layout.ts';
import { useProject } from '../../../hooks/useOpenProject.ts';
import { createThemedStyles } from '../../../hooks/useTheme.ts';
import { useScreenScope, type DialogRequest } from '../screenScope.ts';

/** Replaces the bottom bar while words are selected. */
export function SelectionBar({
  range,
  language,
}: {
  range: FrameRange;
  language: string;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const project = useProject();
  const { store, playback } = useScreenScope();
  const durationSec = convertFrameToSeconds(getDurationFrames(range), project.timebase.frameRate);
  const openDialog = (dialog: DialogRequest): void => store.setState({ dialog, selection: null });

  return (
    <View style={styles.container}>
      <View style={styles.hintRow}>
        <AppText aria-live="polite" variant="label" color="infoText" style={styles.hint}>
          {t('transcript.selection.hint', { seconds: durationSec.toFixed(1) })}
        </AppText>
        <IconButton
          icon={X}
          label={t('transcript.selection.cancel')}
          color="infoText"
          onPress={() => store.setState({ selection: null })}
        />
      </View>
      <BottomBar>
        <BottomBarItem
          icon={Play}
          label={t('transcript.selection.preview')}
          onPress={() => playback.playRanges([range], { isLooping: false })}
        />
        {language === project.language && (
          <BottomBarItem
            icon={User}
            label={t('transcript.selection.speaker')}
            onPress={() => openDialog({ kind: 'reassignRange', range })}
          />
        )}
        <BottomBarItem
          icon={MessageSquare}
          label={t('transcript.selection.note')}
          onPress={() => openDialog({ kind: 'addAnnotation', collection: 'notes', range })}
        />
        <BottomBarItem
          icon={Highlighter}
          label={t('transcript.selection.save')}
          onPress={() => openDialog({ kind: 'addAnnotation', collection: 'ranges', range })}
        />
      </BottomBar>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    borderTopLeftRadius: RADIUS.bar,
    borderTopRightRadius: RADIUS.bar,
    backgroundColor: colors.infoTint,
  },
  hintRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  hint: { flex: 1 },
}));
