import { listClipMarkers } from '../../premiere/src/exports/clipMarkers.ts';

const ROW = { id: 'row', userId: 'user', authorName: 'Maya', createdAt: '2026-01-01T00:00:00Z' };
const NO_ANNOTATIONS = { bookmarks: [], notes: [], ranges: [] };

describe('listClipMarkers', () => {
  it('names a select that has no label', () => {
    const ranges = [{ ...ROW, startFrame: 10, endFrame: 60, label: '', position: 1 }];

    const markers = listClipMarkers(
      { ...NO_ANNOTATIONS, ranges },
      { framesPerSecond: 25, frameRatio: 1 },
    );

    expect(markers).toMatchObject([{ name: 'Select', startFrame: 10, endFrame: 60 }]);
  });

  it('merges bookmarks that share a frame at the lower rate of the clip', () => {
    const bookmarks = [
      { ...ROW, frame: 99, label: 'First' },
      { ...ROW, frame: 100, label: 'Second' },
    ];

    const markers = listClipMarkers(
      { ...NO_ANNOTATIONS, bookmarks },
      { framesPerSecond: 25, frameRatio: 0.5 },
    );

    expect(markers).toMatchObject([{ name: 'First / Second', startFrame: 50, endFrame: 51 }]);
  });
});
