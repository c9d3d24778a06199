import { InvalidInputError } from '../../../../core/errors.ts';
import { collectClips, type EditPackageClip } from './collect-clips.ts';
import { readFcpxmlTimeline } from './fcpxml.ts';
import { flattenTimeline } from './flatten-timeline.ts';
import { parsePackage } from './parse-package.ts';
import { readXmemlTimeline } from './xmeml.ts';

export type { EditPackageClip };

/** Returns the clips with sound, if any, in an FCPXML file, a zipped bundle or an xmeml file. */
export function listEditPackageClips(bytes: Uint8Array): EditPackageClip[] {
  const root = parsePackage(bytes);
  const items = root.name === 'fcpxml' ? readFcpxmlTimeline(root) : readXmemlTimeline(root);
  return collectClips(flattenTimeline(items));
}

/** Reads a package for import. Throws InvalidInputError unless it has a clip with sound. */
export function readEditPackage(bytes: Uint8Array): { clips: EditPackageClip[] } {
  const clips = listEditPackageClips(bytes);
  if (clips.length === 0) {
    throw new InvalidInputError(
      'This edit package has no clips with sound, so there is nothing to transcribe.',
    );
  }
  return { clips };
}
