import { setCueText } from '../../core/cues/editing.ts';
import type { Cue } from '../../core/model.ts';
import { deleteSegment } from '../../core/transcript/paragraphs.ts';
import { replaceWord, SyncTestClient } from './SyncTestClient.ts';

const TRANSCRIPT_SCOPE = { collection: 'segments', language: 'en' } as const;
const CUE_SCOPE = { collection: 'cues', language: 'en' } as const;

let owner: SyncTestClient;

beforeEach(async () => {
  owner = await SyncTestClient.openNewProject();
});

async function undoTranscriptEdit() {
  await owner.synchronize();
  await owner.project.editor.revertEdit(TRANSCRIPT_SCOPE, 'undo');
  await owner.synchronize();
}

function updateFirstCue(fields: Partial<Cue>) {
  return owner.project.editor.saveChanges('cues', ({ rows }) => ({
    savedRows: [{ ...rows.cues[0], ...fields }],
    deletedIds: [],
  }));
}

function rewordFirstCue(text: string) {
  return owner.project.editor.saveChanges('cues', ({ rows }) => setCueText(rows.cues[0], text));
}

describe('an undone split', () => {
  beforeEach(async () => {
    await owner.splitFirstParagraph(7);
    await undoTranscriptEdit();
  });

  it('leaves the original paragraphs', () => {
    expect(owner.paragraphWordCounts).toEqual([17, 12, 14]);
  });

  it('can be redone', async () => {
    await owner.project.editor.revertEdit(TRANSCRIPT_SCOPE, 'redo');
    await owner.synchronize();
    expect(owner.paragraphWordCounts).toEqual([7, 10, 12, 14]);
  });
});

describe('undoing a transcript edit', () => {
  it('restores the times of a cue that it deleted', async () => {
    await updateFirstCue({ startFrame: 10, endFrame: 70, isTimingEdited: true });
    await owner.project.editor.saveChanges('segments', ({ rows }) =>
      deleteSegment(rows.segments[0]),
    );
    await undoTranscriptEdit();
    expect(owner.rows.cues[0]).toMatchObject({ startFrame: 10, endFrame: 70 });
  });

  it('restores the line break of a cue', async () => {
    await updateFirstCue({ text: 'Listen to the sounds\nof the machine.' });
    await owner.correctFirstWord('Attend');
    await undoTranscriptEdit();
    expect(owner.rows.cues[0].text).toBe('Listen to the sounds\nof the machine.');
  });

  it('clears the outdated flag that it set', async () => {
    await rewordFirstCue('Listen to this');
    await owner.correctFirstWord('Attend');
    await undoTranscriptEdit();
    expect(owner.rows.cues[0].isOutdated).toBe(false);
  });

  it('keeps a later edit of the cue', async () => {
    await owner.correctFirstWord('Attend');
    await rewordFirstCue('Attend to this');
    await undoTranscriptEdit();
    expect(owner.rows.cues[0].text).toBe('Attend to this');
  });
});

it('can repeat an undo that the device could not store', async () => {
  await owner.correctFirstWord('Attend');
  jest.spyOn(owner.storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  await Promise.allSettled([owner.project.editor.revertEdit(TRANSCRIPT_SCOPE, 'undo')]);
  await undoTranscriptEdit();
  expect(owner.firstWord).toBe('Listen');
});

it('keeps a cue outdated when an earlier edit of its timing is undone', async () => {
  await rewordFirstCue('Listen to this');
  await updateFirstCue({ startFrame: 20 });
  await owner.correctFirstWord('Attend');
  await owner.project.editor.revertEdit(CUE_SCOPE, 'undo');
  expect(owner.rows.cues[0].isOutdated).toBe(true);
});

describe('with another editor, undo', () => {
  let editor: SyncTestClient;

  beforeEach(async () => {
    await updateFirstCue({ text: 'Listen to the sounds\nof the machine.' });
    await owner.correctFirstWord('Attend');
    await owner.synchronize();
    editor = await owner.openAsMember('editor');
  });

  it('does not overwrite their later correction', async () => {
    await editor.correctFirstWord('Hark');
    await editor.synchronize();
    await undoTranscriptEdit();
    expect(owner.firstWord).toBe('Hark');
  });

  it('reverts a correction after they have renamed the speaker', async () => {
    await editor.renameFirstSpeaker('Proog');
    await editor.synchronize();
    await undoTranscriptEdit();
    expect([owner.rows.segments[0].speaker, owner.firstWord]).toEqual(['Proog', 'Listen']);
  });

  it('changes no cue if it loses against their later save', async () => {
    owner.clockErrorMs = -10_000;
    await owner.project.editor.revertEdit(TRANSCRIPT_SCOPE, 'undo');
    await editor.project.editor.saveChanges('segments', ({ rows }) =>
      replaceWord(rows.segments[0], 3, 'noise'),
    );
    await editor.synchronize();
    await owner.synchronize();
    expect(owner.rows.cues[0].text).toBe('Attend to the noise of the machine.');
  });
});
