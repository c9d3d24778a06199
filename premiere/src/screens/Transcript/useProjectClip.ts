import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Project } from '../../../../app/services/api/schema.ts';
import { formatDuration } from '../../../../core/duration.ts';
import { InvalidInputError } from '../../../../core/errors.ts';
import { findClipFile } from '../../clips/clipFiles.ts';
import { findProjectClip } from '../../clips/clipMatching.ts';
import { hasProjectDuration } from '../../clips/clipTiming.ts';
import type { Clip } from '../../host/PremiereHost.ts';
import { useAccountScope } from '../../scopes.ts';
import { TEXTS } from '../../texts.ts';

interface ProjectClip {
  /** Undefined during the first search, and null if no clip was found. */
  clip: Clip | null | undefined;
  /** Searches Premiere's bins again, and rejects if the clip is not there. */
  requireClip(): Promise<Clip>;
  /** Makes the clip that is selected in Premiere the project's clip. */
  linkSelectedClip(): Promise<void>;
}

export function useProjectClip(project: Project): ProjectClip {
  const { host, files, clipLinks } = useAccountScope();
  const queryClient = useQueryClient();
  const queryKey = ['clip', project.id];
  const clipQuery = useQuery({
    queryKey,
    queryFn: () => findProjectClip(host, project, clipLinks.findMediaPath(project.id)),
    structuralSharing: false,
    gcTime: 0,
  });

  return {
    clip: clipQuery.isError ? null : clipQuery.data,

    async requireClip() {
      const { data: clip } = await clipQuery.refetch({ throwOnError: true });
      if (!clip)
        throw new InvalidInputError(TEXTS.clips.notFound(project.fileName ?? project.title));
      return clip;
    },

    async linkSelectedClip() {
      const selectedItems = await host.listSelectedItems();
      if (selectedItems.length !== 1) throw new InvalidInputError(TEXTS.clips.selectOne);
      const { clip } = selectedItems[0];
      if (!clip) throw new InvalidInputError(TEXTS.clips.notAClip);
      const file = await findClipFile(files, clip);
      if (!file) throw new InvalidInputError(TEXTS.clips.offline);
      if (!hasProjectDuration(project, clip)) {
        const [clipLength, projectLength] = [clip.durationSec, project.durationSec].map(
          formatDuration,
        );
        throw new InvalidInputError(TEXTS.clips.differentLength(clipLength, projectLength));
      }
      clipLinks.linkFile(project.id, file);
      queryClient.setQueryData(queryKey, clip);
    },
  };
}
