export interface FakeMarker {
  name: string;
  comments: string;
  startSec: number;
  durationSec: number;
  colorIndex: number;
}

export interface FakeClip {
  name: string;
  /** Empty for a sequence. The fake file system fetches this path from the page's origin. */
  mediaPath: string;
  isOffline: boolean;
  durationSec: number;
  framesPerSecond: number;
  selectedIn: 'projectPanel' | 'timeline' | null;
  markers: FakeMarker[];
  transcriptJson: string | null;
}

/** The fake Premiere's project. Tests and the browser console use it as `window.fakeHost`. */
export interface FakeHostState {
  clips: FakeClip[];
  sourceMonitor: { clipName: string | null; positionSec: number };
  savedTextByPath: Record<string, string>;
  importedPaths: string[];
}

declare global {
  interface Window {
    fakeHost: FakeHostState;
  }
}

export type FakeClipOptions = Partial<FakeClip> & { name: string };

/** Each clip defaults to a selected 20-second video at 25 fps. */
export function createFakeHostState(clips: FakeClipOptions[]): FakeHostState {
  return {
    clips: clips.map((clip) => ({
      mediaPath: `/Footage/${clip.name}`,
      isOffline: false,
      durationSec: 20,
      framesPerSecond: 25,
      selectedIn: 'projectPanel',
      markers: [],
      transcriptJson: null,
      ...clip,
    })),
    sourceMonitor: { clipName: null, positionSec: 0 },
    savedTextByPath: {},
    importedPaths: [],
  };
}
