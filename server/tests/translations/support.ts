import { randomUUID } from 'node:crypto';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import type { Cue, RowChanges, Segment, Translation } from '../../../core/model.ts';
import type { RowByCollection, SyncedRow } from '../../../core/sync/collections.ts';
import { diffRows, indexById } from '../../../core/sync/edits.ts';
import { addSegment, correctSegmentText } from '../../../core/transcript/paragraphs.ts';
import { joinWords } from '../../../core/word-joining.ts';
import type { TextCollectionName } from '../../src/translations/passages.ts';
import { createFakeTranslator } from '../support/fake-translator.ts';
import { buildEdit } from '../support/row-edits.ts';
import { createUser, payOrder, waitUntil, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import type { TestProjectOptions, TestServer } from '../support/test-server.ts';

const FRAME_COUNT = 500;

function getText(row: Segment | Cue) {
  return 'words' in row ? joinWords(row.words, row.language) : row.text.replaceAll('\n', ' ');
}

/** A fake translator that lets a test act while a job is running. */
export function createInterceptingTranslator() {
  const translator = createFakeTranslator();
  const interceptors: (() => unknown)[] = [];
  return {
    ...translator,
    /** `interceptor` runs before the next request is answered, and can throw to fail it. */
    interceptNextRequest: (interceptor: () => unknown) => interceptors.push(interceptor),
    async translate(...request: Parameters<typeof translator.translate>) {
      await interceptors.shift()?.();
      return translator.translate(...request);
    },
  };
}

/**
 * A ready project, and the requests that its owner makes. The default transcript has five
 * sentences: each of the first four has one cue, and the last has two.
 */
export class TestProject {
  readonly path: string;

  private constructor(
    readonly owner: TestUser,
    readonly id: string,
  ) {
    this.path = `/projects/${id}`;
  }

  static async create(server: TestServer, options?: TestProjectOptions) {
    const owner = await createUser(server);
    const mediaPath = await getTestMediaPath();
    return new TestProject(
      owner,
      await server.createReadyProject(owner.id, { mediaPath, ...options }),
    );
  }

  async listTranslations(): Promise<Translation[]> {
    return (await this.owner.api.get(`${this.path}/translations`).expect(200)).body.translations;
  }

  waitForTranslations() {
    const isFinished = ({ status, isRefreshing }: Translation) =>
      status === 'failed' || (status === 'ready' && !isRefreshing);
    return waitUntil(
      () => this.listTranslations(),
      (translations) => translations.every(isFinished),
    );
  }

  orderTranslations(...languages: string[]) {
    return payOrder(this.owner, `${this.path}/translations`, { languages });
  }

  async translateInto(...languages: string[]) {
    await this.orderTranslations(...languages);
    return this.waitForTranslations();
  }

  requestSpanishRefresh(editedText?: 'keep' | 'replace') {
    return this.owner.api.post(`${this.path}/translations/es/refresh`).send({ editedText });
  }

  async refreshSpanish(editedText?: 'keep' | 'replace') {
    await this.requestSpanishRefresh(editedText).expect(204);
    return this.waitForTranslations();
  }

  saveGlossaryEntry(fields: object, entryId = randomUUID()) {
    const entry = { language: null, translation: null, ...fields };
    return this.owner.api.put(`${this.path}/glossary/${entryId}`).send(entry);
  }

  async listRows<Name extends TextCollectionName>(
    collection: Name,
    language: string,
  ): Promise<SyncedRow<Name>[]> {
    const request = this.owner.api.get(`${this.path}/${collection}`).query({ language });
    return (await request.expect(200)).body[collection];
  }

  async listSpanishTexts(collection: TextCollectionName) {
    return (await this.listRows(collection, 'es')).map(getText);
  }

  async listCueTimes(language: string) {
    return (await this.listRows('cues', language)).map((cue) => [cue.startFrame, cue.endFrame]);
  }

  /** Returns the indexes of the outdated Spanish sentences and cues. */
  async getOutdatedIndexes() {
    const listIndexes = async (collection: TextCollectionName) =>
      (await this.listRows(collection, 'es')).flatMap((row, index) =>
        row.isOutdated ? index : [],
      );
    return { sentences: await listIndexes('segments'), cues: await listIndexes('cues') };
  }

  /** Returns a function that undoes the edit. */
  async editRows<Name extends TextCollectionName>(
    collection: Name,
    language: string,
    buildChanges: (rows: SyncedRow<Name>[]) => RowChanges<RowByCollection[Name]>,
  ): Promise<() => Promise<unknown>> {
    const rows = await this.listRows(collection, language);
    const changes = diffRows(indexById(rows), buildChanges(rows));
    await this.owner.api.patch(`${this.path}/${collection}`).send(buildEdit(changes)).expect(204);
    const createdIds = changes.filter(({ base }) => base === null).map(({ id }) => id);
    return () =>
      this.editRows(collection, language, () => ({ savedRows: rows, deletedIds: createdIds }));
  }

  updateCue(language: string, index: number, fields: Partial<Cue>) {
    return this.editRows('cues', language, (cues) => ({
      savedRows: [{ ...cues[index], ...fields }],
      deletedIds: [],
    }));
  }

  /** Replaces the first occurrence of `text` in the paragraphs of `language`. */
  correctText(text: string, replacement: string, language = 'en') {
    return this.editRows('segments', language, (segments) => {
      const index = segments.findIndex((segment) => getText(segment).includes(text));
      const transcript = {
        segments,
        language,
        frameRate: DEFAULT_FRAME_RATE,
        frameCount: FRAME_COUNT,
      };
      return correctSegmentText(
        transcript,
        index,
        getText(segments[index]).replace(text, replacement),
      );
    });
  }

  /** Adds an English paragraph after the scripted speech. */
  addSpeech(text: string) {
    return this.editRows('segments', 'en', (segments) =>
      addSegment(
        { segments, language: 'en', frameRate: DEFAULT_FRAME_RATE, frameCount: FRAME_COUNT },
        { frame: 450, speaker: 'Speaker 2', text },
        randomUUID,
      ),
    );
  }
}
