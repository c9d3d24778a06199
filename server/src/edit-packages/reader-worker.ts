import { InvalidInputError } from '../../../core/errors.ts';
import {
  readEditPackage,
  type EditPackageClip,
} from '../formats/edit-package/read-edit-package.ts';

type ReaderResult = { clips: EditPackageClip[] } | { invalidInputMessage: string };

/** Returns an InvalidInputError as a value, because an error loses its class between processes. */
export function readClips(bytes: Uint8Array): ReaderResult {
  try {
    return readEditPackage(bytes);
  } catch (error) {
    if (error instanceof InvalidInputError) return { invalidInputMessage: error.message };
    throw error;
  }
}
