import { readFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { DEFAULT_FRAME_RATE } from '../../../core/frames.ts';
import { estimateRemainingSec } from '../../src/transcriptions/recognition.ts';
import { fakeRecognizer } from '../support/scripted-speech.ts';
import {
  createUser,
  getAccount,
  payOrder,
  submitMedia,
  waitForTranscription,
  waitUntil,
} from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const recognize = vi.fn(fakeRecognizer.recognize);
const server = await startTestServer({ recognizer: { ...fakeRecognizer, recognize } });
afterAll(() => server.stop());

async function transcribeMedia(media: string | Buffer, draft?: Parameters<typeof submitMedia>[2]) {
  const user = await createUser(server);
  const project = await waitForTranscription(user, await submitMedia(user, media, draft));
  return { user, project };
}

describe('a transcription', () => {
  it('stores the recognised paragraphs', async () => {
    const { user, project } = await transcribeMedia(await getTestMediaPath());
    const response = await user.api.get(`/projects/${project.id}/segments`);
    expect(response.body.segments).toMatchObject([
      { speaker: 'Speaker 1', startFrame: 25, endFrame: 161 },
      { speaker: 'Speaker 2', startFrame: 175, endFrame: 271 },
      { speaker: 'Speaker 1', startFrame: 285, endFrame: 397 },
    ]);
  });

  it('passes the speaker count and the terms to the recogniser', async () => {
    await transcribeMedia(await getTestMediaPath(), { speakerCount: 2, terms: ['Proog'] });
    expect(recognize.mock.lastCall?.[0]).toMatchObject({ speakerCount: 2, terms: ['Proog'] });
  });

  it('continues from its checkpoints after a failed attempt', async () => {
    recognize.mockImplementationOnce(async ({ onCheckpoint }) => {
      await onCheckpoint?.({ index: 0, data: { text: 'first chunk' } });
      throw new Error('Simulated crash');
    });
    await transcribeMedia(await getTestMediaPath());
    expect(recognize.mock.lastCall?.[0].checkpoints).toEqual([
      { index: 0, data: { text: 'first chunk' } },
    ]);
  });

  it('is logged as cancelled when its project is deleted', async () => {
    const user = await createUser(server);
    const logInfo = vi.spyOn(server.dependencies.logger, 'info');
    recognize.mockClear().mockImplementationOnce(({ signal }) => sleep(60_000, [], { signal }));
    const projectId = await submitMedia(user, await getTestMediaPath());
    await waitUntil(() => recognize.mock.lastCall, Boolean);

    await user.api.delete(`/projects/${projectId}`).expect(204);

    await expect
      .poll(() => logInfo.mock.calls.flat(), { timeout: 30_000 })
      .toContain('Job attempt cancelled');
  });

  it('reuses the stored measurement after a failed attempt', async () => {
    recognize.mockImplementationOnce(async () => {
      await server.dependencies.database.query(
        `UPDATE projects SET media_info = media_info || '{"durationSec": 19}'
         WHERE status = 'transcribing'`,
      );
      throw new Error('Simulated crash');
    });
    await transcribeMedia(await getTestMediaPath({ durationSec: 20 }));
    expect(recognize.mock.lastCall?.[0].media.durationSec).toBe(19);
  });

  it('sets hasTranscript', async () => {
    const { project } = await transcribeMedia(await getTestMediaPath());
    expect(project.hasTranscript).toBe(true);
  });
});

describe('the measured length', () => {
  it('returns the difference when the media is shorter than was paid for', async () => {
    const { user } = await transcribeMedia(await getTestMediaPath(), { durationSec: 19 * 60 });
    expect(await getAccount(user)).toMatchObject({ creditMinutes: 14, balanceCents: 100 });
  });

  it('may exceed the paid minutes by up to two seconds', async () => {
    const { project } = await transcribeMedia(await getTestMediaPath({ durationSec: 61 }), {
      durationSec: 60,
    });
    expect(project.status).toBe('ready');
  });

  it('fails the project with both lengths when the media is longer', async () => {
    const { project } = await transcribeMedia(await getTestMediaPath({ durationSec: 130 }), {
      durationSec: 60,
    });
    expect(project.failureReason).toBe(
      'This recording is 2:10 long, but 1:00 was paid for. 1 min returned.',
    );
  });

  it('fails a clip whose range starts after the end of the file', async () => {
    const sourceClipRef = {
      clipName: 'Take 1',
      fileName: 'Interview.m4a',
      mediaUrl: 'file:///Interview.m4a',
      assetUid: null,
      assetStart: null,
      reelName: null,
      timebase: { frameRate: DEFAULT_FRAME_RATE, isDropFrame: false, startTimecodeFrame: 0 },
      ranges: [{ startFrame: 9000, endFrame: 9100 }],
    };
    const { project } = await transcribeMedia(await getTestMediaPath(), {
      sourceClipRef,
      transcribesWholeFile: false,
    });
    expect(project.failureReason).toBe('This file ends before the clip starts. 1 min returned.');
  });

  it('is what a second order pays for, on the same upload', async () => {
    const { user, project } = await transcribeMedia(await getTestMediaPath({ durationSec: 130 }), {
      durationSec: 60,
    });
    await payOrder(user, '/transcriptions', { projectIds: [project.id] });
    await waitForTranscription(user, project.id);
    expect((await getAccount(user)).creditMinutes).toBe(12);
  });
});

describe.each([
  ['silence', () => getTestMediaPath({ audio: 'silent' }), /^No speech found\./],
  [
    'video without audio',
    () => getTestMediaPath({ hasVideo: true, audio: 'none' }),
    /no audio track/,
  ],
  [
    'a truncated file',
    async () => (await readFile(await getTestMediaPath())).subarray(0, 9000),
    /damaged or incomplete/,
  ],
  [
    'a playlist',
    async () => Buffer.from(`ffconcat version 1.0\nfile '${await getTestMediaPath()}'\n`),
    /playlist/,
  ],
])('uploading %s', (_name, getMedia, expectedReason) => {
  it('fails with the cause', async () => {
    const { project } = await transcribeMedia(await getMedia());
    expect(project).toMatchObject({
      status: 'failed',
      failureReason: expect.stringMatching(expectedReason),
    });
  });

  it('restores the credit', async () => {
    const { user } = await transcribeMedia(await getMedia());
    expect((await getAccount(user)).creditMinutes).toBe(15);
  });
});

it('fails and refunds a project when every attempt throws', async ({ onTestFinished }) => {
  recognize.mockRejectedValue(new Error('Simulated crash'));
  onTestFinished(() => void recognize.mockReset());
  const { project } = await transcribeMedia(await getTestMediaPath());
  expect(project.failureReason).toBe(
    'Transcription failed because of a problem on the server. 1 min returned.',
  );
});

describe('transcribing again', () => {
  async function transcribeAgainInGerman() {
    const user = await createUser(server);
    const projectId = await server.createReadyProject(user.id);
    await payOrder(user, '/transcriptions', {
      projectIds: [projectId],
      language: 'de',
      replacesTranscript: true,
    });
    return { user, project: await waitForTranscription(user, projectId) };
  }

  it("changes the project's language", async () => {
    expect((await transcribeAgainInGerman()).project.language).toBe('de');
  });

  it('moves the previous transcript to the history', async () => {
    const { user, project } = await transcribeAgainInGerman();
    const response = await user.api.get(
      `/projects/${project.id}/history?collection=segments&language=en`,
    );
    expect(response.body.entries).toHaveLength(3);
  });

  it('keeps the previous transcript when it fails', async () => {
    recognize.mockResolvedValueOnce([]);
    expect((await transcribeAgainInGerman()).project).toMatchObject({
      status: 'ready',
      language: 'en',
      failureReason: 'No speech found. 1 min returned.',
    });
  });
});

it('estimates the remaining time from the progress since the first sample', () => {
  expect(
    estimateRemainingSec({ fraction: 0.5, timeMs: 0 }, { fraction: 0.6, timeMs: 10_000 }),
  ).toBe(40);
});
