import { randomUUID } from 'node:crypto';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { createApiClient } from '../../app/services/api/apiClient.ts';
import { KeyValueStorage } from '../../app/services/storage/KeyValueStorage.ts';
import type { SyncEvent } from '../../app/services/sync/syncDependencies.ts';
import { SyncManager } from '../../app/services/sync/SyncManager.ts';
import type { Segment } from '../../core/model.ts';
import { splitSegment } from '../../core/transcript/paragraphs.ts';
import { renameSpeaker } from '../../core/transcript/speakers.ts';
import { MemoryStorage } from '../support/MemoryStorage.ts';
import { server } from '../support/sharedServer.ts';
import { type TestUser } from '../support/TestServer.ts';

export type NetworkFault = 'none' | 'dropRequest' | 'dropResponse' | 'duplicateRequest';

export function replaceWord(segment: Segment, wordIndex: number, text: string) {
  const words = segment.words.map((word, index) =>
    index === wordIndex ? { ...word, text } : word,
  );
  return { savedRows: [{ ...segment, words }], deletedIds: [] };
}

/** One phone: the app's sync code on in-memory storage, behind a network that can fail. */
export class SyncTestClient {
  readonly storage = new MemoryStorage();
  readonly events: SyncEvent[] = [];
  manager!: SyncManager;
  isOnline = true;
  clockErrorMs = 0;
  /** Each request consumes one entry. */
  faults: NetworkFault[] = [];

  private constructor(
    readonly user: TestUser,
    readonly projectId: string,
  ) {}

  static async openProject(user: TestUser, projectId: string) {
    const client = new SyncTestClient(user, projectId);
    await client.restartApp();
    return client;
  }

  /** Opens a ready project of a new user. */
  static async openNewProject(wordCount?: number) {
    const user = await server.createUser();
    const mediaPath = await server.getMediaPath();
    return this.openProject(user, await server.createReadyProject(user, { mediaPath, wordCount }));
  }

  get project() {
    return this.manager.getProject(this.projectId);
  }

  get rows() {
    return this.project.sync.store.getState().content!.rows;
  }

  get paragraphWordCounts() {
    return this.rows.segments.map((segment) => segment.words.length);
  }

  get firstWord() {
    return this.rows.segments[0].words[0].text;
  }

  /** Opens this client's project on the phone of a new member. */
  async openAsMember(role: 'editor' | 'viewer') {
    const member = await server.createMember(this.projectId, role);
    return SyncTestClient.openProject(member, this.projectId);
  }

  /** Discards everything in memory, and opens the project again. */
  async restartApp() {
    this.manager = new SyncManager({
      api: createApiClient({ ...this.user.session, adapter: this.sendRequest }),
      storage: new KeyValueStorage(this.storage, ''),
      createId: randomUUID,
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
    });
    this.manager.addListener((event) => this.events.push(event));
    await this.manager.load();
    await this.synchronize();
  }

  /** Ignores failed requests, as the app's scheduler does. */
  async synchronize() {
    await this.project.sync.synchronize().catch((error: Error) => {
      if (error.name !== 'ApiError') throw error;
    });
  }

  correctFirstWord(text: string) {
    return this.project.editor.saveChanges('segments', ({ rows }) =>
      replaceWord(rows.segments[0], 0, text),
    );
  }

  renameFirstSpeaker(name: string) {
    return this.project.editor.saveChanges('segments', ({ rows }) =>
      renameSpeaker(rows.segments, rows.segments[0].speaker, name),
    );
  }

  splitFirstParagraph(wordIndex: number) {
    return this.project.editor.saveChanges('segments', ({ rows }) =>
      splitSegment(rows.segments[0], wordIndex, randomUUID),
    );
  }

  private readonly sendRequest: AxiosAdapter = async (config) => {
    const sendOverNetwork = axios.getAdapter('http');
    const fault = this.isOnline ? this.faults.shift() : 'dropRequest';
    if (fault === 'dropResponse' || fault === 'duplicateRequest') {
      await Promise.allSettled([sendOverNetwork(config)]);
    }
    if (fault === 'dropRequest' || fault === 'dropResponse') throw new AxiosError('Network Error');
    return sendOverNetwork(config);
  };
}
