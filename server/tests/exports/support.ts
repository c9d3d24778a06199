import type { ExportJob, ExportRequest } from '../../src/exports/schemas.ts';
import { createRow } from '../support/row-edits.ts';
import { waitUntil, type TestUser } from '../support/test-client.ts';

/** Defaults to SRT in English. */
export function requestExport(
  { api }: TestUser,
  projectId: string,
  request: Partial<ExportRequest> = {},
) {
  return api
    .post(`/projects/${projectId}/exports`)
    .send({ format: 'srt', language: 'en', ...request });
}

export function getExportPath({ projectId, id }: ExportJob) {
  return `/projects/${projectId}/exports/${id}`;
}

export function waitForExport({ api }: TestUser, job: ExportJob): Promise<ExportJob> {
  return waitUntil(
    async () => (await api.get(getExportPath(job)).expect(200)).body,
    ({ status }) => status !== 'pending',
  );
}

export async function runExport(
  user: TestUser,
  projectId: string,
  request?: Partial<ExportRequest>,
) {
  return waitForExport(user, (await requestExport(user, projectId, request).expect(200)).body);
}

/** The response's body is a Buffer. */
export function downloadExport({ api }: TestUser, { fileUrl }: ExportJob) {
  return api.get(String(fileUrl)).responseType('blob');
}

export async function exportFile(
  user: TestUser,
  projectId: string,
  request?: Partial<ExportRequest>,
): Promise<string> {
  const job = await runExport(user, projectId, request);
  return (await downloadExport(user, job).expect(200)).body.toString();
}

/** Adds an English cue with a 50-character line after the scripted speech. */
export function createInvalidCue(user: TestUser, projectId: string) {
  return createRow(user, projectId, 'cues', {
    language: 'en',
    startFrame: 440,
    endFrame: 490,
    text: 'x'.repeat(50),
    isTextEdited: true,
    isTimingEdited: true,
    isOutdated: false,
  });
}
