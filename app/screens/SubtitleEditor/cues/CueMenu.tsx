import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import ListPlus from 'lucide-react-native/icons/list-plus';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionMenu } from '../../../components/ActionMenu.tsx';
import { SPACING } from '../../../constants/layout.ts';
import { useEditorScope } from '../editing/editorScope.ts';

/** The less frequent actions on the selected cue. */
export const CueMenu = memo(function CueMenu(): ReactNode {
  const { t } = useTranslation();
  const { cueCommands, playback } = useEditorScope();
  return (
    <View style={styles.menu}>
      <ActionMenu
        label={t('subtitles.cue.menu')}
        actions={[
          {
            icon: ArrowLeftToLine,
            label: t('subtitles.cue.startAtPlayhead'),
            onPress: () => void cueCommands.setEdge('startFrame', playback.getFrame()),
          },
          {
            icon: ArrowRightToLine,
            label: t('subtitles.cue.endAtPlayhead'),
            onPress: () => void cueCommands.setEdge('endFrame', playback.getFrame()),
          },
          {
            icon: TextWrap,
            label: t('subtitles.cue.balanceLines'),
            onPress: () => void cueCommands.balanceLines(),
          },
          {
            icon: ListPlus,
            label: t('subtitles.cue.insertAfter'),
            onPress: () => void cueCommands.insertAfterSelectedCue(),
          },
          {
            icon: Trash,
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => void cueCommands.deleteSelectedCue(),
          },
        ]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The touch target extends into the card's padding, so that it adds no height.
  menu: { margin: -SPACING.md },
});
