import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { getCueContext } from '../../app/services/sync/projectContent.ts';
import { mergeCues, setCueText, splitCue } from '../../core/cues/editing.ts';
import { moveCueEdge, shiftCues } from '../../core/cues/retiming.ts';
import type { CueContext } from '../../core/cues/style.ts';
import { NO_CHANGES, type Cue, type RowChanges, type Segment } from '../../core/model.ts';
import {
  addSegment,
  correctSegmentText,
  deleteSegment,
  joinSegments,
  splitSegment,
  type Transcript,
} from '../../core/transcript/paragraphs.ts';
import { joinWords } from '../../core/word-joining.ts';
import { SyncTestClient } from './SyncTestClient.ts';

const SEED = 20_270_108;
const SCENARIO_COUNT = 5;
const STEP_COUNT = 40;

/** `number` chooses the row, and the word or frame within it. */
type Action = (client: SyncTestClient, number: number) => Promise<unknown>;

function createTranscriptAction(
  buildChanges: (transcript: Transcript, index: number, number: number) => RowChanges<Segment>,
): Action {
  return (client, number) =>
    client.project.editor.saveChanges('segments', ({ project, rows }) => {
      const { segments } = rows;
      if (segments.length === 0) return NO_CHANGES;
      const transcript = { ...getCueContext(project, rows, 'en'), segments };
      return buildChanges(transcript, number % segments.length, number);
    });
}

function createCueAction(
  buildChanges: (cuesFromChosen: readonly Cue[], context: CueContext) => RowChanges<Cue>,
): Action {
  return (client, number) =>
    client.project.editor.saveChanges('cues', ({ project, rows }) => {
      const cues = rows.cues.slice(number % rows.cues.length);
      return cues.length > 0 ? buildChanges(cues, getCueContext(project, rows, 'en')) : NO_CHANGES;
    });
}

const ACTIONS: Record<string, Action> = {
  rewriteWords: createTranscriptAction((transcript, index, number) => {
    const { words } = transcript.segments[index];
    const wordIndex = number % words.length;
    const typedWords = [
      ...words.slice(0, wordIndex),
      { text: 'new words.' },
      ...words.slice(wordIndex + 4),
    ];
    return correctSegmentText(transcript, index, joinWords(typedWords, 'en'));
  }),
  addParagraph: createTranscriptAction((transcript, _index, frame) =>
    addSegment(transcript, { frame, speaker: 'Emo', text: 'Go on then.' }, randomUUID),
  ),
  deleteParagraph: createTranscriptAction(({ segments }, index) => deleteSegment(segments[index])),
  splitParagraph: createTranscriptAction(({ segments }, index) =>
    splitSegment(segments[index], 3, randomUUID),
  ),
  joinParagraphs: createTranscriptAction(({ segments }, index) =>
    index > 0 ? joinSegments(segments[index - 1], segments[index]) : NO_CHANGES,
  ),
  rewordCue: createCueAction(([cue]) => setCueText(cue, 'Typed by hand')),
  nudgeCue: createCueAction(([cue], context) =>
    moveCueEdge(cue, 'endFrame', cue.endFrame - 1, context),
  ),
  splitCue: createCueAction(([cue], context) => splitCue(cue, 8, [], context, randomUUID)),
  mergeCues: createCueAction(([cue, next], context) =>
    next ? mergeCues(cue, next, context) : NO_CHANGES,
  ),
  shiftCues: createCueAction((cues, context) => shiftCues(cues, 2, context)),
  undoTranscript: ({ project }) =>
    project.editor.revertEdit({ collection: 'segments', language: 'en' }, 'undo'),
  redoTranscript: ({ project }) =>
    project.editor.revertEdit({ collection: 'segments', language: 'en' }, 'redo'),
  undoCues: ({ project }) =>
    project.editor.revertEdit({ collection: 'cues', language: 'en' }, 'undo'),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'rewriteWords', 'undoTranscript'),
  number: fc.nat(499),
});
const scenarios = fc.sample(
  fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  {
    seed: SEED,
    numRuns: SCENARIO_COUNT,
    unbiased: true,
  },
);

it.each(scenarios.map((steps, index) => ({ index, steps })))(
  'the server stores exactly the rows that an offline phone showed after scenario $index',
  async ({ steps }) => {
    const client = await SyncTestClient.openNewProject();
    client.isOnline = false;
    for (const { action, number } of steps) await ACTIONS[action](client, number);
    await client.restartApp();
    const offlineRows = client.rows;

    client.isOnline = true;
    await client.synchronize();

    expect((await client.openAsMember('viewer')).rows).toEqual(offlineRows);
  },
);
