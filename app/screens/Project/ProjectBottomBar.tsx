import { useNavigation } from '@react-navigation/native';
import Captions from 'lucide-react-native/icons/captions';
import Languages from 'lucide-react-native/icons/languages';
import Share from 'lucide-react-native/icons/share';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, BottomBarItem } from '../../components/BottomBar.tsx';
import { useIsOnline } from '../../hooks/useConnectivity.ts';
import { useCanPerform, useHasSegments, useProject } from '../../hooks/useOpenProject.ts';
import { useScreenScope, useScreenState } from './screenScope.ts';
import { SelectionBar } from './transcript/SelectionBar.tsx';

export function ProjectBottomBar({ selectedLanguage }: { selectedLanguage: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playback } = useScreenScope();
  const { id: projectId, language: sourceLanguage } = useProject();
  const canTranslate = useCanPerform('translate');
  const canExport = useCanPerform('export');
  const isOnline = useIsOnline();
  // An unfinished or failed translation has nothing to subtitle or export.
  const hasText = useHasSegments(selectedLanguage);
  const language = hasText ? selectedLanguage : sourceLanguage;
  const selectedRange = useScreenState(({ selection }) => selection?.range);
  if (selectedRange) return <SelectionBar range={selectedRange} language={language} />;

  return (
    <BottomBar>
      {canTranslate && (
        <BottomBarItem
          icon={Languages}
          label={t('transcript.translate')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Translate', { projectId })}
        />
      )}
      <BottomBarItem
        icon={Captions}
        label={t('transcript.subtitles')}
        onPress={() =>
          navigation.navigate('SubtitleEditor', { projectId, language, frame: playback.getFrame() })
        }
      />
      <BottomBarItem
        icon={UserPlus}
        label={t('transcript.share')}
        onPress={() => navigation.navigate('Share', { projectId })}
      />
      {canExport && (
        <BottomBarItem
          icon={Share}
          label={t('transcript.export')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('Export', { projectId, language })}
        />
      )}
    </BottomBar>
  );
}
