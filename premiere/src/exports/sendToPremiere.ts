/** Each function returns the message that tells the user its outcome. */
import { ApiError } from '../../../app/services/api/ApiError.ts';
import {
  startExport,
  waitForExport,
  type ExportRequest,
} from '../../../app/services/exports/exportJobs.ts';
import type { ProjectContent } from '../../../app/services/sync/projectContent.ts';
import { InvalidInputError } from '../../../core/errors.ts';
import { getClipTiming } from '../clips/clipTiming.ts';
import type { Clip, PremiereHost } from '../host/PremiereHost.ts';
import type { AccountScope } from '../scopes.ts';
import { TEXTS } from '../texts.ts';
import { listClipMarkers } from './clipMarkers.ts';
import { buildPremiereTranscript } from './premiereTranscript.ts';

/** Long enough to tell apart the projects of one clip. */
const TAG_ID_LENGTH = 8;

export async function sendTranscript(
  host: PremiereHost,
  clip: Clip,
  { project, rows }: ProjectContent,
): Promise<string> {
  const segments = rows.segments.filter(({ language }) => language === project.language);
  if (segments.length === 0) throw new InvalidInputError(TEXTS.transcript.empty);
  const transcript = buildPremiereTranscript(segments, getClipTiming(project, clip));
  await host.importTranscript(clip, JSON.stringify(transcript));
  return TEXTS.send.transcriptSent;
}

/** Replaces the markers that this project sent before, and leaves the clip's other markers. */
export async function sendMarkers(
  host: PremiereHost,
  clip: Clip,
  { project, rows }: ProjectContent,
): Promise<string> {
  const timing = getClipTiming(project, clip);
  const markers = listClipMarkers(rows, timing);
  const tag = `[Cuefinch ${project.id.slice(0, TAG_ID_LENGTH)}]`;
  await host.replaceMarkers(clip, { markers, tag, framesPerSecond: timing.framesPerSecond });
  return markers.length > 0 ? TEXTS.send.markersSent(markers.length) : TEXTS.send.noMarkers;
}

async function downloadText(url: string): Promise<string> {
  const response = await fetch(url).catch(() => null);
  if (!response) throw new ApiError(null, 'network_error');
  if (!response.ok) throw new ApiError(response.status, 'unexpected_response');
  return response.text();
}

export async function sendCaptions(
  { api, files, host }: AccountScope,
  projectId: string,
  request: Pick<ExportRequest, 'language' | 'overridesCueErrors'>,
): Promise<string> {
  const job = await startExport(api, projectId, { ...request, format: 'srt' });
  const { url, fileName } = await waitForExport(api, job);
  await host.importFile(await files.saveTextFile(fileName, await downloadText(url)));
  return TEXTS.send.captionsSent(fileName);
}
