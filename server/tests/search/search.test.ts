import { afterAll, describe, expect, it } from 'vitest';
import type { TranscriptMatch } from '../../src/transcripts/search.ts';
import { createScriptedSegments } from '../support/scripted-speech.ts';
import { createMember, createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer, type TestProjectOptions } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

async function createOwner(options: TestProjectOptions = {}) {
  const user = await createUser(server);
  const mediaPath = await getTestMediaPath();
  return {
    ...user,
    projectId: await server.createReadyProject(user.id, { mediaPath, ...options }),
  };
}

/** Words are separated by spaces in `text`, and last ten frames each. */
function buildSegment(text: string) {
  const words = text.split(' ').map((wordText, index) => ({
    text: wordText,
    startFrame: index * 10,
    endFrame: index * 10 + 10,
    confidence: 1,
  }));
  return { speaker: 'Speaker 1', startFrame: 0, endFrame: words.length * 10, words };
}

async function searchTranscripts({ api }: TestUser, text: string): Promise<TranscriptMatch[]> {
  return (await api.get('/transcripts/search').query({ text }).expect(200)).body.matches;
}

const owner = await createOwner();

describe('transcript search', () => {
  it("returns the word's frame, timecode and context", async () => {
    expect(await searchTranscripts(owner, 'harbour')).toEqual([
      {
        projectId: owner.projectId,
        projectTitle: 'Harbour interview',
        segmentId: expect.any(String),
        language: 'en',
        speaker: 'Speaker 1',
        frame: 137,
        timecode: '00:00:05:12',
        snippet: {
          before: '…been running since before the ',
          match: 'harbour',
          after: ' was built.',
        },
      },
    ]);
  });

  it.each([
    ['an incomplete last word', 'en', 'the ferry stays', 'ferry sta', 'ferry stays'],
    ['another case', 'ru', 'это Москва', 'МОСКВА', 'Москва'],
    ['no accents', 'fr', 'un café crème', 'cafe creme', 'café crème'],
    ['a curly apostrophe', 'en', "I don't know", 'don’t', "don't"],
    ['part of a Japanese word', 'ja', '昨日 は 東京駅 で 友達 に', '東京', '東京駅'],
    ['several Japanese words', 'ja', '昨日 は 東京駅 で 友達 に', '駅で友達', '東京駅で友達'],
    ['Latin text next to Chinese', 'zh-Hans', '我 用 iPhone 拍摄', '用iphone', '用iPhone'],
    ['several Thai words', 'th', 'วันนี้ อากาศ ดี มาก', 'อากาศดี', 'อากาศดี'],
    ['a Hindi word', 'hi', 'यह किताब है', 'किताब', 'किताब'],
    ['a Korean word without its particle', 'ko', '나는 서울에서 왔다', '서울', '서울에서'],
  ])('matches a query with %s', async (_name, language, transcript, query, expectedMatch) => {
    const user = await createOwner({ language, segments: [buildSegment(transcript)] });

    const matches = await searchTranscripts(user, query);

    expect(matches.map(({ snippet }) => snippet.match)).toEqual([expectedMatch]);
  });

  it('requires the words of a phrase to be adjacent', async () => {
    expect(await searchTranscripts(owner, 'ferry port')).toEqual([]);
  });

  it.each(['ferry | machine', '!submarine', ':*', "' OR 1=1 --", '\\', '%', ''])(
    'treats %j as text, not as syntax',
    async (text) => {
      expect(await searchTranscripts(owner, text)).toEqual([]);
    },
  );

  it('indexes a transcript with a word beyond the lexeme size limit', async () => {
    const user = await createOwner({ segments: [buildSegment(`${'é'.repeat(5000)} ferry`)] });

    expect(await searchTranscripts(user, 'ferry')).toHaveLength(1);
  });

  it("returns only a project's first three matches", async () => {
    const user = await createOwner({ segments: createScriptedSegments(12), durationSec: 90 });

    const matches = await searchTranscripts(user, 'listen');

    expect(matches.map(({ frame }) => frame)).toEqual([25, 411, 797]);
  });

  it('includes a project that is shared with the user', async () => {
    const viewer = await createMember(server, owner.projectId, 'viewer');

    expect(await searchTranscripts(viewer, 'ferry')).toHaveLength(1);
  });

  it('excludes the projects of other users', async () => {
    expect(await searchTranscripts(await createUser(server), 'ferry')).toEqual([]);
  });
});
