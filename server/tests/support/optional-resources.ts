import { existsSync } from 'node:fs';
import { join } from 'node:path';

/**
 * Returns `isAvailable`, for `describe.runIf`. Throws instead of letting the tests be skipped
 * when `resourceName` is listed in the comma-separated REQUIRED_TEST_RESOURCES.
 */
export function checkResource(
  resourceName: 'models' | 'reference-data' | 's3' | 'dev-engines',
  isAvailable: boolean,
): boolean {
  const requiredNames = process.env.REQUIRED_TEST_RESOURCES?.split(',') ?? [];
  if (!isAvailable && requiredNames.includes(resourceName)) {
    throw new Error(`Test resource "${resourceName}" is in REQUIRED_TEST_RESOURCES but is missing`);
  }
  return isAvailable;
}

export function getReferencePath(...pathSegments: string[]): string {
  return join(process.env.REFERENCE_DATA_DIRECTORY ?? '', ...pathSegments);
}

export function hasReferenceData(): boolean {
  return checkResource('reference-data', existsSync(process.env.REFERENCE_DATA_DIRECTORY ?? ''));
}
