import type { Cue, CueContent, RowChanges } from '../model.ts';

export function hasSameContent(first: CueContent, second: CueContent): boolean {
  return (
    first.startFrame === second.startFrame &&
    first.endFrame === second.endFrame &&
    first.text === second.text
  );
}

/** Returns the changes from `previous` to `next`. A cue with the same text and times is omitted. */
export function diffCues(previous: readonly Cue[], next: readonly Cue[]): RowChanges<Cue> {
  const previousById = new Map(previous.map((cue) => [cue.id, cue]));
  const nextIds = new Set(next.map((cue) => cue.id));
  return {
    savedRows: next.filter((cue) => {
      const previousCue = previousById.get(cue.id);
      return !previousCue || !hasSameContent(previousCue, cue);
    }),
    deletedIds: previous.map((cue) => cue.id).filter((id) => !nextIds.has(id)),
  };
}
