import Captions from 'lucide-react-native/icons/captions';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMAT_TRAITS } from '../../../core/export-formats.ts';
import { SectionTitle } from '../../components/SectionTitle.tsx';
import { useProject } from '../../hooks/useOpenProject.ts';
import { DestinationCard } from './DestinationCard.tsx';
import { DESTINATION_SECTIONS, type Destination } from './destinations.ts';
import { FileSettings } from './FileSettings.tsx';
import type { ExportSettings } from './useExportSettings.ts';

const ICON_BY_SECTION = { subtitles: Captions, editors: Clapperboard, documents: FileText };

interface DestinationListProps {
  settings: ExportSettings;
  onCardExpanded: (offsetY: number) => void;
}

export function DestinationList({ settings, onCardExpanded }: DestinationListProps): ReactNode {
  const { t } = useTranslation();
  const hasVideo = useProject().pictureSize !== null;
  const isAvailable = ({ files }: Destination): boolean =>
    hasVideo || !EXPORT_FORMAT_TRAITS[files[0].format].requiresVideo;

  return DESTINATION_SECTIONS.map((section) => (
    <Fragment key={section.id}>
      <SectionTitle>{t(`fileExport.sections.${section.id}`)}</SectionTitle>
      {section.destinations.filter(isAvailable).map((destination) => (
        <DestinationCard
          key={destination.id}
          destination={destination}
          icon={ICON_BY_SECTION[section.id]}
          isSelected={destination === settings.destination}
          onSelect={() => settings.updateChoice({ destination, file: destination.files[0] })}
          onExpanded={onCardExpanded}
        >
          <FileSettings settings={settings} />
        </DestinationCard>
      ))}
    </Fragment>
  ));
}
