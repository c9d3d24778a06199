import { createStore } from 'zustand/vanilla';
import { setCueText } from '../../../../core/cues/editing.ts';
import type { CueEdge } from '../../../../core/cues/retiming.ts';
import type { Cue, RowChanges } from '../../../../core/model.ts';
import type { ProjectRows, SyncedRow } from '../../../../core/sync/collections.ts';
import type { SaveChanges } from '../../../hooks/useProjectEditing.ts';
import type { ProjectSync } from '../../../services/sync/ProjectSync.ts';
import type { Playback } from '../../../stores/Playback.ts';

export interface EditorState {
  selectedCueId: string | null;
  /** Unsaved text of the selected cue. `baseCue` is that cue as it was when typing began. */
  draft: { baseCue: SyncedRow<'cues'>; text: string } | null;
  /** The cursor's offset in the selected cue's text, or null if the user has not set it. */
  cursorOffset: number | null;
  /** The unsaved position of the selected cue's edge while it is being dragged. */
  draggedEdge: { edge: CueEdge; frame: number } | null;
  /** The cue whose text input takes the focus as soon as it is mounted. */
  autoFocusCueId: string | null;
}

/** Holds the selection and the unsaved input, outside the list's recycled cells. */
export class EditorSession {
  readonly store = createStore<EditorState>(() => ({
    selectedCueId: null,
    draft: null,
    cursorOffset: null,
    draggedEdge: null,
    autoFocusCueId: null,
  }));
  private pendingDraftSave: Promise<boolean> | null = null;

  constructor(
    private readonly projectSync: ProjectSync,
    private readonly saveChanges: SaveChanges,
    private readonly playback: Playback,
  ) {}

  setDraftText(cue: SyncedRow<'cues'>, text: string): void {
    this.store.setState(({ draft }) => ({ draft: { baseCue: draft?.baseCue ?? cue, text } }));
  }

  /** Resolves to true once no unsaved text remains. After a failure, the draft is kept. */
  saveDraft(): Promise<boolean> {
    this.pendingDraftSave ??= this.writeDraft().finally(() => {
      this.pendingDraftSave = null;
    });
    return this.pendingDraftSave;
  }

  /** Saves the draft, then the operation. Resolves to its changes, or null if a save failed. */
  async saveOperation(
    buildChanges: (rows: ProjectRows) => RowChanges<Cue>,
  ): Promise<RowChanges<Cue> | null> {
    if (!(await this.saveDraft())) return null;
    let changes: RowChanges<Cue> | null = null;
    const isSaved = await this.saveChanges('cues', ({ rows }) => {
      changes = buildChanges(rows);
      return changes;
    });
    return isSaved ? changes : null;
  }

  /** The selection stays where it is if its draft cannot be saved. */
  async selectCue({ id }: Cue): Promise<void> {
    if (id === this.store.getState().selectedCueId) return;
    if (await this.saveDraft()) {
      this.store.setState({ selectedCueId: id, cursorOffset: null, draggedEdge: null });
    }
  }

  /** Selects `cue` and moves the playhead to `frame`, or moves a running loop to the cue. */
  showCue(cue: Cue, frame = cue.startFrame): void {
    const { isPlaying, playlist } = this.playback.store.getState();
    if (isPlaying && playlist) this.playback.playRanges([cue], { isLooping: true });
    else this.playback.seekToFrame(frame);
    void this.selectCue(cue);
  }

  /** A loop keeps playing, so that the user can type or adjust an edge while listening. */
  pauseUnlessLooping(): void {
    if (!this.playback.store.getState().playlist) this.playback.pause();
  }

  private async writeDraft(): Promise<boolean> {
    const { draft } = this.store.getState();
    if (!draft) return true;
    // The project has been removed from the device; `useDraftProtection` offers the text for copying.
    if (!this.projectSync.store.getState().content) return false;
    const { baseCue, text } = draft;
    if (!(await this.saveChanges('cues', () => setCueText(baseCue, text), baseCue))) return false;

    const latestText = this.store.getState().draft?.text ?? text;
    if (latestText === text) {
      this.store.setState({ draft: null });
      return true;
    }
    // Text that was typed during the save is a further edit of the row that the save produced.
    const cues = this.projectSync.store.getState().content?.rows.cues;
    const savedCue = cues?.find(({ id }) => id === baseCue.id) ?? baseCue;
    this.store.setState({ draft: { baseCue: savedCue, text: latestText } });
    return this.writeDraft();
  }
}
