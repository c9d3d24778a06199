import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createMember, createUser, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
afterAll(() => server.stop());

let owner: TestUser;
let projectId: string;

async function createProject(durationSec: number) {
  return server.createReadyProject(owner.id, { mediaPath: await getTestMediaPath(), durationSec });
}

beforeEach(async () => {
  owner = await createUser(server);
  projectId = await createProject(20);
});

/** Returns an SRT file with one 800 ms cue at each HH:MM:SS of `startTimes`. */
function buildSrt(startTimes: string[], text = 'Hello.') {
  return startTimes
    .map((time, index) => `${index + 1}\n${time},000 --> ${time},800\n${text}\n\n`)
    .join('');
}

function sendFile(content: string, user = owner) {
  return user.api
    .post(`/projects/${projectId}/cues/parse`)
    .type('application/octet-stream')
    .send(Buffer.from(content));
}

async function setStartTimecode(startTimecodeFrame: number) {
  await owner.api.patch(`/projects/${projectId}`).send({ startTimecodeFrame }).expect(200);
}

it("returns the cues at the project's frame rate", async () => {
  const response = await sendFile('WEBVTT\n\n00:01.000 --> 00:02.520\nHello.\n');

  expect(response.body.cues).toEqual([{ startFrame: 25, endFrame: 63, text: 'Hello.' }]);
});

it('keeps cues that start after the end of the media', async () => {
  const response = await sendFile(buildSrt(['00:00:01', '00:05:00']));

  expect(response.body.cues).toMatchObject([{ startFrame: 25 }, { startFrame: 7500 }]);
});

it('returns 403 to a viewer', async () => {
  const viewer = await createMember(server, projectId, 'viewer');

  expect((await sendFile(buildSrt(['00:00:01']), viewer)).status).toBe(403);
});

it('returns 413 for a file over 10 MB', async () => {
  expect((await sendFile('a'.repeat(10_000_001))).status).toBe(413);
});

it.each([
  ['an empty file', '', 'This file is empty.'],
  ['unreadable times', '1\n00:00:01,000 --> soon\nHello.', "Line 2 has times that can't be read"],
  ['an oversized cue', buildSrt(['00:00:01'], 'a'.repeat(5001)), 'more than 5000 characters'],
  ['too many cues', buildSrt(Array(20_001).fill('00:00:01')), 'This file has 20001 subtitles.'],
])('names the cause for %s', async (_description, content, expectedReason) => {
  const response = await sendFile(content);

  expect(response.body.error.details.reason).toContain(expectedReason);
});

describe('offsetFrames', () => {
  it('is 0 for a file that counts from the first frame', async () => {
    await setStartTimecode(90_000);

    expect((await sendFile(buildSrt(['00:00:01']))).body.offsetFrames).toBe(0);
  });

  it('is the start timecode for a file that counts from it', async () => {
    await setStartTimecode(1_305_000);

    expect((await sendFile(buildSrt(['14:30:01']))).body.offsetFrames).toBe(1_305_000);
  });

  it('is the start timecode when the media is longer than that timecode', async () => {
    projectId = await createProject(7200);
    await setStartTimecode(90_000);

    expect((await sendFile(buildSrt(['01:00:01', '02:59:00']))).body.offsetFrames).toBe(90_000);
  });

  it("is a whole hour for a file that counts from a timeline's 01:00:00", async () => {
    expect((await sendFile(buildSrt(['01:00:01']))).body.offsetFrames).toBe(90_000);
  });

  it('is 0 when no offset moves a cue into the media', async () => {
    expect((await sendFile(buildSrt(['01:30:00']))).body.offsetFrames).toBe(0);
  });
});
