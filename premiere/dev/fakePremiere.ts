/** A stand-in for the `premierepro` module, built from Adobe's types. Every clip is in one bin. */
import type * as Premiere from '@adobe/premierepro';
import type { FakeClip, FakeHostState, FakeMarker } from './FakeHostState.ts';

type FakeAction = Premiere.Action & { apply(): void };
type FakeClipItem = Premiere.ClipProjectItem & Premiere.ProjectItem & { clip: FakeClip };
type FakeBinItem = Premiere.FolderItem & Premiere.ProjectItem;
type FakeMarkerItem = Premiere.Marker & { marker: FakeMarker };

const MARKER_COLORS = { GREEN: 0, YELLOW: 4, BLUE: 5 };

/** Checks `members` against Adobe's type, and leaves the other members undefined. */
function createStub<Type>(members: Partial<Type>): Type {
  return members as Type;
}

/** Premiere returns null in several places where its types promise an object. */
function getNull(): never {
  return null as never;
}

function createAction(apply: () => void): FakeAction {
  return { apply };
}

function createMarkerItem(marker: FakeMarker): FakeMarkerItem {
  return createStub<FakeMarkerItem>({
    marker,
    getComments: () => marker.comments,
    getStart: () => createStub<Premiere.TickTime>({ seconds: marker.startSec }),
    createSetColorByIndexAction: (index) => createAction(() => (marker.colorIndex = index)),
  });
}

function createMarkers(clip: FakeClip): Premiere.Markers {
  return createStub<Premiere.Markers>({
    getMarkers: () => clip.markers.map(createMarkerItem),
    createRemoveMarkerAction: ({ marker }: FakeMarkerItem) =>
      createAction(() => clip.markers.splice(clip.markers.indexOf(marker), 1)),
    createAddMarkerAction(name, _type, start, duration, comments = '') {
      const times = { startSec: start?.seconds ?? 0, durationSec: duration?.seconds ?? 0 };
      return createAction(() =>
        clip.markers.push({ name, comments, ...times, colorIndex: MARKER_COLORS.GREEN }),
      );
    },
  });
}

function createClipItem(clip: FakeClip, project: Premiere.Project): FakeClipItem {
  const duration = createStub<Premiere.TickTime>({ seconds: clip.durationSec });
  return createStub<FakeClipItem>({
    clip,
    name: clip.name,
    getId: () => clip.name,
    getProject: async () => project,
    isSequence: async () => clip.mediaPath === '',
    isMergedClip: async () => false,
    isOffline: async () => clip.isOffline,
    getMediaFilePath: async () => clip.mediaPath,
    getMedia: async () => createStub<Premiere.Media>({ duration }),
    getFootageInterpretation: async () =>
      createStub<Premiere.FootageInterpretation>({ getFrameRate: () => clip.framesPerSecond }),
  });
}

function createBinItem(items: Premiere.ProjectItem[]): FakeBinItem {
  return createStub<FakeBinItem>({ getItems: async () => items });
}

/** Each item is selected twice, as its picture and its sound. */
function createSequence(selectedItems: FakeClipItem[]): Premiere.Sequence {
  const trackItems = [...selectedItems, ...selectedItems].map((item) =>
    createStub<Premiere.AudioClipTrackItem>({ getProjectItem: async () => item }),
  );
  const selection = createStub<Premiere.TrackItemSelection>({
    getTrackItems: async () => trackItems,
  });
  return createStub<Premiere.Sequence>({ getSelection: async () => selection });
}

export function createFakePremiere(state: FakeHostState): Premiere.premierepro {
  const listItems = (): FakeClipItem[] => state.clips.map((clip) => createClipItem(clip, project));
  const listSelectedItems = (selectedIn: FakeClip['selectedIn']): FakeClipItem[] =>
    listItems().filter(({ clip }) => clip.selectedIn === selectedIn);

  const project = createStub<Premiere.Project>({
    getRootItem: async () => createBinItem([createBinItem(listItems())]),
    getInsertionBin: async () => createBinItem(listItems()),
    getActiveSequence: async () => createSequence(listSelectedItems('timeline')),
    lockedAccess: (callback) => callback(),
    executeTransaction(callback) {
      const actions: FakeAction[] = [];
      callback(
        createStub<Premiere.CompoundAction>({
          addAction: (action: FakeAction) => actions.push(action) > 0,
        }),
      );
      for (const action of actions) action.apply();
      return true;
    },
    async importFiles(paths) {
      state.importedPaths.push(...paths);
      return true;
    },
  });

  return createStub<Premiere.premierepro>({
    Constants: { MarkerColor: MARKER_COLORS } as Premiere.premierepro['Constants'],
    Project: createStub<Premiere.ProjectStatic>({ getActiveProject: async () => project }),
    ProjectUtils: createStub<Premiere.ProjectUtilsStatic>({
      getSelection: async () => ({ getItems: async () => listSelectedItems('projectPanel') }),
    }),
    ProjectItem: createStub<Premiere.ProjectItemStatic>({ cast: (item: FakeClipItem) => item }),
    ClipProjectItem: {
      cast: (item: FakeClipItem | FakeBinItem) => ('clip' in item ? item : getNull()),
    },
    FolderItem: { cast: (item: FakeClipItem | FakeBinItem) => ('clip' in item ? getNull() : item) },
    FrameRate: { createWithValue: (value) => createStub<Premiere.FrameRate>({ value }) },
    TickTime: createStub<Premiere.TickTimeStatic>({
      createWithFrameAndFrameRate: (frameCount, { value }) =>
        createStub<Premiere.TickTime>({ seconds: frameCount / value }),
    }),
    Marker: createStub<Premiere.MarkerStatic>({ MARKER_TYPE_COMMENT: 'Comment' }),
    Markers: { getMarkers: async ({ clip }: FakeClipItem) => createMarkers(clip) },
    SourceMonitor: createStub<Premiere.SourceMonitorStatic>({
      async openProjectItem({ name }) {
        state.sourceMonitor.clipName = name;
        return true;
      },
      async setPosition({ seconds }) {
        state.sourceMonitor.positionSec = seconds;
        return true;
      },
    }),
    Transcript: createStub<Premiere.TranscriptStatic>({
      importFromJSON: (json) => ({ json }),
      createImportTextSegmentsAction: ({ json }: { json: string }, { clip }: FakeClipItem) =>
        createAction(() => (clip.transcriptJson = json)),
    }),
  });
}
