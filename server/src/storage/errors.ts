const FILE_SYSTEM_ERROR_CODES = ['ENOSPC', 'EDQUOT'];
/** The S3 protocol has no standard code for this; these are those of Ceph and MinIO. */
const S3_ERROR_NAMES = [
  'QuotaExceeded',
  'InsufficientCapacity',
  'XMinioStorageFull',
  'XMinioAdminBucketQuotaExceeded',
];

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { name, code = '' }: NodeJS.ErrnoException = error;
  return FILE_SYSTEM_ERROR_CODES.includes(code) || S3_ERROR_NAMES.includes(name);
}
