/** Holds every call to Premiere. */
import type {
  Action,
  ClipProjectItem,
  Marker as PremiereMarker,
  premierepro,
  Project,
  ProjectItem,
  TickTime,
} from '@adobe/premierepro';
import { InvalidInputError } from '../../../core/errors.ts';
import type { Marker } from '../../../core/markers.ts';
import { TEXTS } from '../texts.ts';

/** A project item that plays one media file. */
export interface Clip {
  item: ClipProjectItem;
  name: string;
  mediaPath: string;
  isOffline: boolean;
  /** Follows Interpret Footage, as `framesPerSecond` does. */
  durationSec: number;
  /** For a sound file, this is not a video frame rate. */
  framesPerSecond: number;
}

interface SelectedItem {
  name: string;
  /** Null for a bin, a sequence, a merged or multi-camera clip, or generated media. */
  clip: Clip | null;
}

/** Runs the actions as one undo step. Premiere requires them to be created under the lock. */
function executeActions(project: Project, undoLabel: string, createActions: () => Action[]): void {
  let isExecuted = false;
  project.lockedAccess(() => {
    isExecuted = project.executeTransaction((compoundAction) => {
      for (const action of createActions()) compoundAction.addAction(action);
    }, undoLabel);
  });
  if (!isExecuted) throw new InvalidInputError(TEXTS.host.changeRefused);
}

export class PremiereHost {
  constructor(private readonly premiere: premierepro) {}

  /** Returns the selection of the Project panel or, if that is empty, of the active sequence. */
  async listSelectedItems(): Promise<SelectedItem[]> {
    const project = await this.getActiveProject();
    const panelSelection = await this.premiere.ProjectUtils.getSelection(project);
    const panelItems = await panelSelection.getItems();
    const items = panelItems.length > 0 ? panelItems : await this.listTimelineSelection(project);
    return Promise.all(
      items.map(async (item) => ({ name: item.name, clip: await this.readClip(item) })),
    );
  }

  /** Returns the clips in every bin of the active project whose media path passes `matchesPath`. */
  async findClips(matchesPath: (mediaPath: string) => boolean): Promise<Clip[]> {
    const project = await this.getActiveProject();
    const rootBin = await project.getRootItem();
    const queue = [...(await rootBin.getItems())];
    const clips: Clip[] = [];
    for (const item of queue) {
      const bin = this.premiere.FolderItem.cast(item);
      if (bin) queue.push(...(await bin.getItems()));
      const mediaPath = await this.getMediaPath(item);
      const clip = mediaPath && matchesPath(mediaPath) ? await this.readClip(item) : null;
      if (clip) clips.push(clip);
    }
    return clips;
  }

  /** Opens `clip` in the Source Monitor and moves the playhead to `frame`. */
  async seekClip(clip: Clip, frame: number, framesPerSecond: number): Promise<void> {
    const { ProjectItem, SourceMonitor } = this.premiere;
    if (await clip.item.isOffline()) throw new InvalidInputError(TEXTS.clips.offline);
    const isOpen = await SourceMonitor.openProjectItem(ProjectItem.cast(clip.item));
    const hasMoved =
      isOpen && (await SourceMonitor.setPosition(this.createTime(frame, framesPerSecond)));
    if (!hasMoved) throw new InvalidInputError(TEXTS.host.seekRefused);
  }

  /** Replaces the clip's markers whose comment contains `tag`. `markers` must be in time order. */
  async replaceMarkers(
    clip: Clip,
    { markers, tag, framesPerSecond }: { markers: Marker[]; tag: string; framesPerSecond: number },
  ): Promise<void> {
    const project = await clip.item.getProject();
    const clipMarkers = await this.premiere.Markers.getMarkers(clip.item);
    const listTaggedMarkers = (): PremiereMarker[] =>
      clipMarkers
        .getMarkers()
        .filter((marker) => marker.getComments().includes(tag))
        .sort((first, second) => first.getStart().seconds - second.getStart().seconds);
    if (markers.length === 0 && listTaggedMarkers().length === 0) return;

    executeActions(project, TEXTS.host.undoMarkers, () => [
      ...listTaggedMarkers().map((marker) => clipMarkers.createRemoveMarkerAction(marker)),
      ...markers.map(({ name, comment, startFrame, endFrame }) =>
        clipMarkers.createAddMarkerAction(
          name,
          this.premiere.Marker.MARKER_TYPE_COMMENT,
          this.createTime(startFrame, framesPerSecond),
          this.createTime(endFrame - startFrame, framesPerSecond),
          `${comment}\n${tag}`.trim(),
        ),
      ),
    ]);
    if (markers.length === 0) return;

    // A marker's colour can be set only after the marker exists.
    const { BLUE, YELLOW, GREEN } = this.premiere.Constants.MarkerColor;
    const indexByColor = { Blue: BLUE, Yellow: YELLOW, Green: GREEN };
    executeActions(project, TEXTS.host.undoMarkerColors, () =>
      listTaggedMarkers().map((marker, index) =>
        marker.createSetColorByIndexAction(indexByColor[markers[index].color]),
      ),
    );
  }

  async importTranscript(clip: Clip, transcriptJson: string): Promise<void> {
    const { Transcript } = this.premiere;
    executeActions(await clip.item.getProject(), TEXTS.host.undoTranscript, () => [
      Transcript.createImportTextSegmentsAction(
        Transcript.importFromJSON(transcriptJson),
        clip.item,
      ),
    ]);
  }

  /** Imports the file into the current bin of the active project. */
  async importFile(path: string): Promise<void> {
    const project = await this.getActiveProject();
    const suppressesDialogs = true;
    const isImported = await project.importFiles(
      [path],
      suppressesDialogs,
      await project.getInsertionBin(),
    );
    if (!isImported) throw new InvalidInputError(TEXTS.host.changeRefused);
  }

  private async getActiveProject(): Promise<Project> {
    const project = await this.premiere.Project.getActiveProject();
    if (!project) throw new InvalidInputError(TEXTS.host.noProject);
    return project;
  }

  /** Linked picture and sound are separate track items of one project item, which is returned once. */
  private async listTimelineSelection(project: Project): Promise<ProjectItem[]> {
    const sequence = await project.getActiveSequence();
    if (!sequence) return [];
    const selection = await sequence.getSelection();
    const trackItems = await selection.getTrackItems();
    const items = await Promise.all(trackItems.map((trackItem) => trackItem.getProjectItem()));
    // A graphic has no project item.
    return [...new Map(items.filter(Boolean).map((item) => [item.getId(), item])).values()];
  }

  private async getMediaPath(projectItem: ProjectItem): Promise<string | null> {
    const item = this.premiere.ClipProjectItem.cast(projectItem);
    if (!item || (await item.isSequence()) || (await item.isMergedClip())) return null;
    return (await item.getMediaFilePath()) || null;
  }

  private async readClip(projectItem: ProjectItem): Promise<Clip | null> {
    const mediaPath = await this.getMediaPath(projectItem);
    if (!mediaPath) return null;
    const item = this.premiere.ClipProjectItem.cast(projectItem);
    // Adobe's sample awaits this property, although its declared type is not a promise.
    const duration = await (await item.getMedia()).duration;
    return {
      item,
      name: item.name,
      mediaPath,
      isOffline: await item.isOffline(),
      durationSec: duration.seconds,
      framesPerSecond: (await item.getFootageInterpretation())?.getFrameRate() ?? 0,
    };
  }

  private createTime(frameCount: number, framesPerSecond: number): TickTime {
    const frameRate = this.premiere.FrameRate.createWithValue(framesPerSecond);
    return this.premiere.TickTime.createWithFrameAndFrameRate(frameCount, frameRate);
  }
}
