import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { InvalidInputError } from '../../core/errors.ts';
import type { Project } from '../services/api/schema.ts';
import { DraftImporter } from '../services/media/DraftImporter.ts';
import { inspectMedia } from '../services/media/fileInspection.ts';
import { isMediaMissing } from '../services/media/MediaLibrary.ts';
import {
  assertMediaFits,
  findMatchingProjects,
  getMediaRequirement,
  type MediaRequirement,
} from '../services/media/mediaMatching.ts';
import { useFilePicker, type FilePicker, type FileSource } from './useFilePicker.ts';
import { useAccountScope, useAppScope } from './useScopes.ts';

export interface MediaLink extends MediaRequirement {
  hasMedia: boolean;
}

interface MediaLinking {
  links: MediaLink[];
  picker: FilePicker;
  /** Picks several files and gives each to the projects that it matches. */
  pickMatchingFiles(source: FileSource): void;
  /** Picks one file for the project, and for the other clips of the same source file. */
  pickProjectFile(requirement: MediaRequirement): void;
}

/** Finds files for `projects` whose media is neither uploaded nor on this device. */
export function useMediaLinking({
  data: projects,
  refetch,
}: UseQueryResult<Project[]>): MediaLinking {
  const { t } = useTranslation();
  const { api, mediaLibrary } = useAccountScope();
  const { files } = useAppScope().device;
  const picker = useFilePicker(refetch);
  const [importer] = useState(() => new DraftImporter(api, mediaLibrary));
  const { copies } = useStore(mediaLibrary.store);
  const requirements = useMemo(() => projects?.map(getMediaRequirement) ?? [], [projects]);

  return {
    picker,
    links: requirements.map((requirement) => ({
      ...requirement,
      hasMedia: !isMediaMissing(copies, requirement.project),
    })),

    pickMatchingFiles: (source) =>
      picker.pickFiles({
        source,
        async acceptFile(file) {
          const media = await inspectMedia(files, file);
          const matches = findMatchingProjects(requirements, media);
          if (matches.length === 0) throw new InvalidInputError(t('editPackage.noMatch'));
          await importer.attachMedia(matches, media);
        },
      }),

    pickProjectFile: (requirement) =>
      picker.pickFiles({
        source: 'singleDocument',
        async acceptFile(file) {
          const media = await inspectMedia(files, file);
          const siblings = requirements.filter(({ sourceId }) => sourceId === requirement.sourceId);
          for (const sibling of siblings) assertMediaFits(sibling, media);
          await importer.attachMedia(
            siblings.map(({ project }) => project),
            media,
          );
        },
      }),
  };
}
