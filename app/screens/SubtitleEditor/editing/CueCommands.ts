import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { diffCues } from '../../../../core/cues/cue-changes.ts';
import { deleteCue, insertCue, mergeCues, splitCue } from '../../../../core/cues/editing.ts';
import { breakLines } from '../../../../core/cues/line-breaking.ts';
import { refreshCue } from '../../../../core/cues/rebuilding.ts';
import { moveCueEdge, type CueEdge } from '../../../../core/cues/retiming.ts';
import type { CueContext } from '../../../../core/cues/style.ts';
import { splitLines } from '../../../../core/cues/tokens.ts';
import { NO_CHANGES, type Cue, type FrameRange, type RowChanges } from '../../../../core/model.ts';
import { getDurationFrames } from '../../../../core/transcript/word-timing.ts';
import { playImpactHaptic, playSelectionHaptic } from '../../../components/haptics.ts';
import { showToast } from '../../../components/toasts.ts';
import type { EditorSession } from './EditorSession.ts';
import { selectTrack, type Track } from './track.ts';

/** Returns the first or the last frame on which the cue is visible. */
export function getVisibleEdgeFrame(range: FrameRange, edge: CueEdge): number {
  return edge === 'startFrame' ? range.startFrame : range.endFrame - 1;
}

/** Without a cursor inside `text`, a split falls on the first line break or else in the middle. */
function getSplitOffset(text: string, typedTextBeforeCursor: string): number {
  // Saving removes blank lines and spaces around lines, which moves the cursor's offset.
  const cursorOffset = splitLines(typedTextBeforeCursor).join('\n').length;
  if (cursorOffset > 0 && cursorOffset < text.length) return cursorOffset;
  return text.includes('\n') ? text.indexOf('\n') : Math.floor(text.length / 2);
}

/** Operations on one cue. Each is one edit that can be undone. */
export class CueCommands {
  constructor(
    private readonly session: EditorSession,
    private readonly context: CueContext,
  ) {}

  nudgeEdge(edge: CueEdge, frameOffset: number): Promise<void> {
    return this.moveEdge(edge, (cue) => cue[edge] + frameOffset);
  }

  setEdge(edge: CueEdge, frame: number): Promise<void> {
    return this.moveEdge(edge, () => frame);
  }

  async splitAtCursor(): Promise<void> {
    const { draft, cursorOffset } = this.session.store.getState();
    const changes = await this.editSelectedCue((cue, { segments }) => {
      const offset = getSplitOffset(cue.text, (draft ?? cue).text.slice(0, cursorOffset ?? 0));
      return splitCue(cue, offset, segments, this.context, randomUUID);
    });
    if (changes?.savedRows.length === 0) showToast('info', t('subtitles.cue.cannotSplit'));
    else this.showFirstSavedCue(changes);
  }

  async mergeWithNext(): Promise<void> {
    const changes = await this.editSelectedCue((cue, { cues }) => {
      const nextCue = cues.at(cues.indexOf(cue) + 1);
      return nextCue ? mergeCues(cue, nextCue, this.context) : NO_CHANGES;
    });
    this.showFirstSavedCue(changes);
  }

  insertAtFrame(frame: number): Promise<void> {
    return this.insertEmptyCue(() => frame);
  }

  insertAfterSelectedCue(): Promise<void> {
    const { selectedCueId } = this.session.store.getState();
    return this.insertEmptyCue(
      (cues) => cues.find(({ id }) => id === selectedCueId)?.startFrame ?? 0,
    );
  }

  async deleteSelectedCue(): Promise<void> {
    if (await this.editSelectedCue(deleteCue)) showToast('success', t('subtitles.cue.deleted'));
  }

  /** No word changes, so `isTextEdited` stays as it is. */
  async balanceLines(): Promise<void> {
    const { language, style } = this.context;
    await this.editSelectedCue((cue) =>
      diffCues([cue], [{ ...cue, text: breakLines(cue.text, language, style) }]),
    );
  }

  async refreshText(): Promise<void> {
    await this.editSelectedCue((cue, { cues, segments }) =>
      refreshCue(cue, cues, segments, this.context),
    );
  }

  async keepOutdatedText(): Promise<void> {
    await this.editSelectedCue((cue) => ({
      savedRows: [{ ...cue, isOutdated: false }],
      deletedIds: [],
    }));
  }

  /** `getFrame` receives the latest version of the cue, so that nudges in quick succession add up. */
  private async moveEdge(edge: CueEdge, getFrame: (cue: Cue) => number): Promise<void> {
    playSelectionHaptic();
    this.session.pauseUnlessLooping();
    const changes = await this.editSelectedCue((cue) => {
      const frame = getFrame(cue);
      if (getDurationFrames({ ...cue, [edge]: frame }) > 0)
        return moveCueEdge(cue, edge, frame, this.context);
      showToast('info', t('subtitles.cue.invalidEdge'));
      return NO_CHANGES;
    });
    const movedCue = changes?.savedRows.at(0);
    if (movedCue) this.session.showCue(movedCue, getVisibleEdgeFrame(movedCue, edge));
  }

  private async insertEmptyCue(getFrame: (cues: readonly Cue[]) => number): Promise<void> {
    this.session.pauseUnlessLooping();
    const id = randomUUID();
    this.session.store.setState({ autoFocusCueId: id });
    const changes = await this.session.saveOperation((rows) => {
      const { cues } = selectTrack(rows, this.context.language);
      return insertCue(cues, { frame: getFrame(cues), text: '' }, this.context, () => id);
    });
    if (changes?.savedRows.length === 0) showToast('info', t('subtitles.cue.noRoom'));
    else this.showFirstSavedCue(changes);
  }

  private editSelectedCue(
    buildChanges: (cue: Cue, track: Track) => RowChanges<Cue>,
  ): Promise<RowChanges<Cue> | null> {
    const { selectedCueId } = this.session.store.getState();
    return this.session.saveOperation((rows) => {
      const track = selectTrack(rows, this.context.language);
      const cue = track.cues.find(({ id }) => id === selectedCueId);
      return cue ? buildChanges(cue, track) : NO_CHANGES;
    });
  }

  private showFirstSavedCue(changes: RowChanges<Cue> | null): void {
    const cue = changes?.savedRows.at(0);
    if (!cue) return;
    playImpactHaptic();
    this.session.store.setState({ cursorOffset: null });
    this.session.showCue(cue);
  }
}
