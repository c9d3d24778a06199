import { createFakeHostState, type FakeClipOptions } from '../../premiere/dev/FakeHostState.ts';
import { createFakePremiere } from '../../premiere/dev/fakePremiere.ts';
import { findProjectClip } from '../../premiere/src/clips/clipMatching.ts';
import { PremiereHost } from '../../premiere/src/host/PremiereHost.ts';
import { buildProject } from './support.ts';

const SAME_NAME_CLIPS = [
  { name: 'Day 1', mediaPath: '/Day 1/Interview.mp4' },
  { name: 'Day 2', mediaPath: '/Day 2/Interview.mp4' },
];

async function findClipName(clips: FakeClipOptions[], linkedPath?: string) {
  const host = new PremiereHost(createFakePremiere(createFakeHostState(clips)));
  const clip = await findProjectClip(host, buildProject(), linkedPath);
  return clip?.name ?? null;
}

describe('findProjectClip', () => {
  it('matches the file name in a Windows path, in any case', async () => {
    const clips = [{ name: 'Take 1', mediaPath: 'D:\\Footage\\INTERVIEW.MP4' }];

    expect(await findClipName(clips)).toBe('Take 1');
  });

  it('matches a file with another extension', async () => {
    expect(await findClipName([{ name: 'Interview.mxf' }])).toBe('Interview.mxf');
  });

  it('prefers the full file name', async () => {
    const clips = [{ name: 'Interview.wav' }, { name: 'Interview.mp4' }];

    expect(await findClipName(clips)).toBe('Interview.mp4');
  });

  it('rejects a file of the same name and another duration', async () => {
    expect(await findClipName([{ name: 'Interview.mp4', durationSec: 90 }])).toBeNull();
  });

  it('returns null when two files match', async () => {
    expect(await findClipName(SAME_NAME_CLIPS)).toBeNull();
  });

  it('returns the linked file when two files match', async () => {
    expect(await findClipName(SAME_NAME_CLIPS, '/Day 2/Interview.mp4')).toBe('Day 2');
  });
});
