import { getProjectKeyPrefix } from '../media/storage-keys.ts';

interface ExportIdentity {
  id: string;
  projectId: string;
}

export function getExportKeyPrefix({ id, projectId }: ExportIdentity): string {
  return `${getProjectKeyPrefix(projectId)}exports/${id}/`;
}

export function getExportFileKey(identity: ExportIdentity): string {
  return `${getExportKeyPrefix(identity)}file`;
}
