import type { Project } from '../../../app/services/api/schema.ts';
import {
  findMatchingProjects,
  type MediaRequirement,
} from '../../../app/services/media/mediaMatching.ts';

/** Describes a clip that uses the first 10 seconds of the file at `path`. Its id is `path`. */
function buildRequirement(path: string, durationSec: number): MediaRequirement {
  return {
    project: { id: path, status: 'draft', durationSec } as Project,
    sourceId: path,
    fileName: path.split('/')[1],
    minDurationSec: 10,
  };
}

function findMatchingPaths(requirements: MediaRequirement[], name: string, durationSec: number) {
  const file = { uri: `file:///${name}`, name, sizeBytes: 1000 };
  const media = { file, durationSec, hasVideo: true, framesPerSecond: 25 };
  return findMatchingProjects(requirements, media).map(({ id }) => id);
}

describe('findMatchingProjects', () => {
  it.each([
    ['another case', 'CAFÉ.MOV'],
    ['a decomposed accent', 'Cafe\u0301.mov'],
    ['another extension', 'Café.mp4'],
  ])('matches a name with %s', (_name, fileName) => {
    const requirements = [buildRequirement('A/Café.mov', 60)];

    expect(findMatchingPaths(requirements, fileName, 60.4)).toEqual(['A/Café.mov']);
  });

  it('prefers the full name to another extension', () => {
    const requirements = [buildRequirement('A/Take.mov', 60), buildRequirement('B/Take.wav', 60)];

    expect(findMatchingPaths(requirements, 'Take.wav', 60)).toEqual(['B/Take.wav']);
  });

  it('distinguishes equal names by duration', () => {
    const requirements = [buildRequirement('A/C01.mp4', 60), buildRequirement('B/C01.mp4', 90)];

    expect(findMatchingPaths(requirements, 'C01.mp4', 90)).toEqual(['B/C01.mp4']);
  });

  it('matches nothing when two source files have the same name and duration', () => {
    const requirements = [buildRequirement('A/C01.mp4', 60), buildRequirement('B/C01.mp4', 60)];

    expect(findMatchingPaths(requirements, 'C01.mp4', 60)).toEqual([]);
  });

  it('accepts any duration that covers the ranges when the package states none', () => {
    const requirements = [buildRequirement('A/C01.mp4', 0)];

    expect(findMatchingPaths(requirements, 'C01.mp4', 500)).toEqual(['A/C01.mp4']);
  });
});
