import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { setCueText } from '../../core/cues/editing.ts';
import { NO_CHANGES } from '../../core/model.ts';
import { joinSegments, splitSegment } from '../../core/transcript/paragraphs.ts';
import { renameSpeaker } from '../../core/transcript/speakers.ts';
import { server } from '../support/sharedServer.ts';
import { replaceWord, SyncTestClient, type NetworkFault } from './SyncTestClient.ts';

const SEED = 20_270_108;
const SCENARIO_COUNT = 10;
const STEP_COUNT = 70;

interface Step {
  clientIndex: number;
  action: keyof typeof ACTIONS;
  rowIndex: number;
  wordIndex: number;
  faults: NetworkFault[];
}

const pickItem = <Item>(items: readonly Item[], index: number) => items[index % items.length];

/** `createText` returns a text that no other step uses, and records it as saved. */
type Action = (client: SyncTestClient, step: Step, createText: () => string) => Promise<unknown>;

const ACTIONS: Record<string, Action> = {
  correctWord: ({ project }, { rowIndex, wordIndex }, createText) =>
    project.editor.saveChanges('segments', ({ rows }) => {
      const segment = pickItem(rows.segments, rowIndex);
      return replaceWord(segment, wordIndex % segment.words.length, createText());
    }),
  editCue: ({ project }, { rowIndex }, createText) =>
    project.editor.saveChanges('cues', ({ rows }) =>
      setCueText(pickItem(rows.cues, rowIndex), createText()),
    ),
  splitParagraph: ({ project }, { rowIndex, wordIndex }) =>
    project.editor.saveChanges('segments', ({ rows }) => {
      const segment = pickItem(rows.segments, rowIndex);
      return splitSegment(segment, wordIndex % segment.words.length, randomUUID);
    }),
  joinParagraphs: ({ project }, { rowIndex }) =>
    project.editor.saveChanges('segments', ({ rows }) => {
      const [first, second] = rows.segments.slice(rowIndex % rows.segments.length);
      return second ? joinSegments(first, second) : NO_CHANGES;
    }),
  renameSpeaker: ({ project }, { rowIndex, wordIndex }) =>
    project.editor.saveChanges('segments', ({ rows }) =>
      renameSpeaker(rows.segments, pickItem(rows.segments, rowIndex).speaker, `Name ${wordIndex}`),
    ),
  undo: ({ project }) =>
    project.editor.revertEdit({ collection: 'segments', language: 'en' }, 'undo'),
  synchronize(client, { faults }) {
    client.faults = [...faults];
    return client.synchronize();
  },
  restart(client, { faults }) {
    client.faults = [...faults];
    return client.restartApp();
  },
};

const stepArbitrary = fc.record<Step>({
  clientIndex: fc.nat(2),
  action: fc.constantFrom(...Object.keys(ACTIONS), 'correctWord', 'synchronize', 'synchronize'),
  rowIndex: fc.nat(20),
  wordIndex: fc.nat(20),
  faults: fc.array(
    fc.constantFrom<NetworkFault>('none', 'dropRequest', 'dropResponse', 'duplicateRequest'),
    { maxLength: 3 },
  ),
});

const scenarios = fc.sample(
  fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
  { seed: SEED, numRuns: SCENARIO_COUNT },
);

function listWordFrames({ rows }: SyncTestClient) {
  return rows.segments.flatMap((segment) => segment.words.map((word) => word.startFrame));
}

describe.each(scenarios.map((steps, index) => ({ index, steps })))(
  'after scenario $index on three clients',
  ({ steps }) => {
    const savedTexts: string[] = [];
    let clients: SyncTestClient[];
    let newClient: SyncTestClient;
    let originalWordFrames: number[];

    function createText() {
      savedTexts.push(`text${savedTexts.length}x`);
      return savedTexts[savedTexts.length - 1];
    }

    beforeAll(async () => {
      const owner = await server.createUser();
      const projectId = await server.createReadyProject(owner, {
        mediaPath: await server.getMediaPath(),
      });
      const editors = [
        await server.createMember(projectId, 'editor'),
        await server.createMember(projectId, 'editor'),
      ];
      clients = await Promise.all(
        [owner, ...editors].map((user) => SyncTestClient.openProject(user, projectId)),
      );
      originalWordFrames = listWordFrames(clients[0]);

      for (const step of steps)
        await ACTIONS[step.action](clients[step.clientIndex], step, createText);
      for (const client of [...clients, ...clients]) {
        client.faults = [];
        await client.synchronize();
      }
      newClient = await SyncTestClient.openProject(owner, projectId);
    });

    it("every client has the server's rows", () => {
      expect(clients.map((client) => client.rows)).toEqual(clients.map(() => newClient.rows));
    });

    it('every word occurs exactly once', () => {
      expect(listWordFrames(newClient)).toEqual(originalWordFrames);
    });

    it('every saved text is current or in the history', async () => {
      const { user, projectId, rows } = newClient;
      const history = await user.api.get('/projects/{projectId}/history', {
        params: { projectId },
        query: { limit: 1000 },
      });
      const storedText = JSON.stringify([rows, history]);
      expect(savedTexts.filter((text) => !storedText.includes(text))).toEqual([]);
    });
  },
);
