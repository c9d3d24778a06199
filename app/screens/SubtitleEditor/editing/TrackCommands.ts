import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { diffCues } from '../../../../core/cues/cue-changes.ts';
import { fixCues } from '../../../../core/cues/fixing.ts';
import { createCue } from '../../../../core/cues/generation.ts';
import { breakLines } from '../../../../core/cues/line-breaking.ts';
import { rebuildAllCues, rebuildUneditedCues } from '../../../../core/cues/rebuilding.ts';
import { shiftCues } from '../../../../core/cues/retiming.ts';
import type { CueContext } from '../../../../core/cues/style.ts';
import { findTextErrors } from '../../../../core/cues/validation.ts';
import type { Cue, CueContent, RowChanges } from '../../../../core/model.ts';
import { showToast } from '../../../components/toasts.ts';
import type { EditorSession } from './EditorSession.ts';
import { selectTrack, type Track } from './track.ts';

/**
 * Operations on all cues of the language. Each is one edit that can be undone, announces its
 * result, and resolves to false if it could not be saved.
 */
export class TrackCommands {
  constructor(
    private readonly session: EditorSession,
    private readonly context: CueContext,
  ) {}

  async fixProblems(): Promise<boolean> {
    const changes = await this.editTrack(({ cues, segments }) =>
      fixCues(cues, segments, this.context, randomUUID),
    );
    return announceChanges(changes, t('subtitles.fix.unfixable'));
  }

  async rebuildCues({ keepsEdits }: { keepsEdits: boolean }): Promise<boolean> {
    const rebuild = keepsEdits ? rebuildUneditedCues : rebuildAllCues;
    return announceChanges(
      await this.editTrack(({ cues, segments }) =>
        rebuild(cues, segments, this.context, randomUUID),
      ),
    );
  }

  /** The rebuild of a translation, whose cues must keep the times of the source cues. */
  async rebreakLines(): Promise<boolean> {
    const { language, style } = this.context;
    const rebreakCue = (cue: Cue): Cue =>
      cue.isTextEdited || findTextErrors(cue.text, this.context).length === 0
        ? cue
        : { ...cue, text: breakLines(cue.text, language, style) };
    return announceChanges(
      await this.editTrack(({ cues }) => diffCues(cues, cues.map(rebreakCue))),
    );
  }

  /** Shifts the cues that start at or after `firstFrame`. */
  async shiftTimes(firstFrame: number, offsetFrames: number): Promise<boolean> {
    const changes = await this.editTrack(({ cues }) => {
      const shiftedCues = cues.filter((cue) => cue.startFrame >= firstFrame);
      return shiftCues(shiftedCues, offsetFrames, this.context);
    });
    return announceChanges(changes);
  }

  async importCues(contents: readonly CueContent[]): Promise<boolean> {
    const changes = await this.editTrack(({ cues }) => ({
      savedRows: contents.map((content) => ({
        ...createCue(content, randomUUID(), this.context.language),
        isTextEdited: true,
        isTimingEdited: true,
      })),
      deletedIds: cues.map(({ id }) => id),
    }));
    if (changes) showToast('success', t('subtitles.fileImport.done', { count: contents.length }));
    return changes !== null;
  }

  private editTrack(
    buildChanges: (track: Track) => RowChanges<Cue>,
  ): Promise<RowChanges<Cue> | null> {
    return this.session.saveOperation((rows) =>
      buildChanges(selectTrack(rows, this.context.language)),
    );
  }
}

/** Returns false, and announces nothing, for the null `changes` of a failed save. */
function announceChanges(
  changes: RowChanges<Cue> | null,
  unchangedMessage: string = t('subtitles.unchanged'),
): boolean {
  if (!changes) return false;
  const count = changes.savedRows.length || changes.deletedIds.length;
  if (count === 0) showToast('info', unchangedMessage);
  else showToast('success', t('subtitles.changed', { count }));
  return true;
}
