import { useMutation } from '@tanstack/react-query';
import type { Project } from '../../../../app/services/api/schema.ts';
import type { ProjectContent } from '../../../../app/services/sync/projectContent.ts';
import { convertToClipFrame, getClipTiming } from '../../clips/clipTiming.ts';
import { sendCaptions, sendMarkers, sendTranscript } from '../../exports/sendToPremiere.ts';
import type { Clip } from '../../host/PremiereHost.ts';
import { useAccountScope } from '../../scopes.ts';
import { useProjectClip } from './useProjectClip.ts';

type PremiereAction =
  | { kind: 'seek'; frame: number }
  | { kind: 'linkClip' }
  | { kind: 'sendTranscript' }
  | { kind: 'sendMarkers' }
  | { kind: 'sendCaptions'; language: string; overridesCueErrors: boolean };

export interface PremiereActions {
  /** Undefined during the first search, and null if no clip was found. */
  clip: Clip | null | undefined;
  runAction(action: PremiereAction): void;
  isBusy: boolean;
  /** `successMessage` and `error` are the outcome of the last action. */
  successMessage: string | void;
  error: Error | null;
  clearOutcome(): void;
}

/** `fetchContent` returns the latest content, so that an edit made since the last poll is sent. */
export function usePremiereActions(
  project: Project,
  fetchContent: () => Promise<ProjectContent>,
): PremiereActions {
  const scope = useAccountScope();
  const { clip, requireClip, linkSelectedClip } = useProjectClip(project);

  async function seekToFrame(frame: number): Promise<void> {
    // Searching every bin on each click would be slow in a large project.
    const targetClip = clip ?? (await requireClip());
    const timing = getClipTiming(project, targetClip);
    await scope.host.seekClip(
      targetClip,
      convertToClipFrame(frame, timing),
      timing.framesPerSecond,
    );
  }

  async function performAction(action: PremiereAction): Promise<string | void> {
    switch (action.kind) {
      case 'seek':
        return seekToFrame(action.frame);
      case 'linkClip':
        return linkSelectedClip();
      case 'sendTranscript':
        return sendTranscript(scope.host, await requireClip(), await fetchContent());
      case 'sendMarkers':
        return sendMarkers(scope.host, await requireClip(), await fetchContent());
      case 'sendCaptions': {
        const { language, overridesCueErrors } = action;
        return sendCaptions(scope, project.id, { language, overridesCueErrors });
      }
    }
  }

  const mutation = useMutation({ mutationFn: performAction });
  const isBusy = mutation.isPending && mutation.variables.kind !== 'seek';
  return {
    clip,
    runAction(action) {
      if (!isBusy) mutation.mutate(action);
    },
    isBusy,
    successMessage: mutation.data,
    error: mutation.error,
    clearOutcome() {
      if (!isBusy) mutation.reset();
    },
  };
}
