import { createApiClient, type ApiClient } from '../../app/services/api/apiClient.ts';
import type { SignInResult } from '../../app/services/api/schema.ts';
import type { Session } from '../../app/stores/sessionStore.ts';
import type { SegmentContent } from '../../core/model.ts';
import type { Role } from '../../core/roles.ts';

export interface TestUser {
  id: string;
  email: string;
  session: Session;
  api: ApiClient;
}

export interface TestProjectOptions {
  title?: string;
  language?: string;
  mediaPath?: string;
  segments?: SegmentContent[];
  durationSec?: number;
  /** Generates a transcript of this length, and extends the project's duration to hold it. */
  wordCount?: number;
}

export function convertToTestUser(result: SignInResult, serverUrl: string): TestUser {
  const session = { ...result, serverUrl };
  return { id: result.user.id, email: result.user.email, session, api: createApiClient(session) };
}

/** Arranges data on a server that `startTestServerProcess` started. */
export class TestServer {
  constructor(readonly url: string) {}

  /** Creates a signed-in user with 15 free minutes, no password and an unverified email. */
  async createUser(displayName = 'Maya'): Promise<TestUser> {
    const result = await this.callTestRoute<SignInResult>('users', { displayName });
    return convertToTestUser(result, this.url);
  }

  /**
   * Returns the id of "Harbour interview", by default a 20-second video at 25 fps with the three
   * paragraphs of server/tests/support/scripted-speech.ts.
   */
  createReadyProject(owner: TestUser, options: TestProjectOptions = {}): Promise<string> {
    return this.callTestRoute('projects', { ownerId: owner.id, options });
  }

  async createMember(projectId: string, role: Role, displayName = 'Jonas'): Promise<TestUser> {
    const user = await this.createUser(displayName);
    await this.callTestRoute('members', { projectId, userId: user.id, role });
    return user;
  }

  /** Returns the path of a generated Interview.m4a or Interview.mp4. */
  getMediaPath(
    options: { durationSec?: number; hasVideo?: boolean; audio?: 'tone' | 'silent' | 'none' } = {},
  ): Promise<string> {
    return this.callTestRoute('media', options);
  }

  /** Makes a ready project one whose media phones cannot play, and whose proxy job has failed. */
  failProxy(projectId: string): Promise<null> {
    return this.callTestRoute('proxy-failure', { projectId });
  }

  listMail(to: string): Promise<{ subject: string; text: string }[]> {
    return this.callTestRoute('mail', { to });
  }

  private async callTestRoute<Result>(name: string, body: object): Promise<Result> {
    const response = await fetch(`${this.url}/test/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`/test/${name} failed: ${await response.text()}`);
    return response.json();
  }
}
