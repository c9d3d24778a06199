import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '../../../core/duration.ts';
import { IconButton } from '../../components/IconButton.tsx';
import { FileCard } from '../../components/import/FileCard.tsx';
import type { ImportSelection } from '../../hooks/useImportSelection.ts';
import { formatFileSize } from '../../locales/formatting.ts';
import type { DeviceFile } from '../../services/device/FileService.ts';

export function PickedFiles({ selection }: { selection: ImportSelection }): ReactNode {
  const { t } = useTranslation();
  const renderRemoveButton = (file: DeviceFile): ReactNode => (
    <IconButton
      icon={X}
      color="secondaryText"
      label={t('mediaImport.removeFile', { name: file.name })}
      onPress={() => selection.removeFile(file)}
    />
  );
  return (
    <>
      {selection.mediaFiles.map(({ file, durationSec, hasVideo }) => (
        <FileCard
          key={file.uri}
          icon={hasVideo ? Film : undefined}
          name={file.name}
          details={[formatDuration(durationSec), formatFileSize(file.sizeBytes)]}
          trailing={renderRemoveButton(file)}
        />
      ))}
      {selection.editPackages.map(({ file, clips }) => (
        <FileCard
          key={file.uri}
          icon={Clapperboard}
          name={file.name}
          details={[
            t('editPackage.clipCount', { count: clips.length }),
            formatFileSize(file.sizeBytes),
          ]}
          trailing={renderRemoveButton(file)}
        />
      ))}
    </>
  );
}
