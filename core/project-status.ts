import type { ProjectStatus } from './model.ts';

export const IN_PROGRESS_STATUSES: readonly ProjectStatus[] = [
  'uploading',
  'queued',
  'transcribing',
];

export function isProjectInProgress({ status }: { status: ProjectStatus }): boolean {
  return IN_PROGRESS_STATUSES.includes(status);
}
