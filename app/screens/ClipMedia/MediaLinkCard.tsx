import Check from 'lucide-react-native/icons/check';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../../core/duration.ts';
import { AppText } from '../../components/AppText.tsx';
import { FileCard } from '../../components/import/FileCard.tsx';
import { Touchable } from '../../components/Touchable.tsx';
import { SPACING } from '../../constants/layout.ts';
import type { MediaLink } from '../../hooks/useMediaLinking.ts';

interface MediaLinkCardProps {
  link: MediaLink;
  isDisabled: boolean;
  onChoose: () => void;
}

export function MediaLinkCard({ link, isDisabled, onChoose }: MediaLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const { title, durationSec } = link.project;
  return (
    <FileCard
      icon={link.hasMedia ? Check : FileSearch}
      tone={link.hasMedia ? 'success' : 'accent'}
      name={title}
      details={[link.fileName, durationSec > 0 && formatDuration(durationSec)]}
      trailing={
        <Touchable
          label={t(link.hasMedia ? 'editPackage.changeFileOf' : 'editPackage.chooseFileFor', {
            title,
          })}
          disabled={isDisabled}
          onPress={onChoose}
          style={styles.button}
        >
          <AppText variant="label" color={link.hasMedia ? 'secondaryText' : 'accentText'}>
            {t(link.hasMedia ? 'editPackage.change' : 'editPackage.choose')}
          </AppText>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
