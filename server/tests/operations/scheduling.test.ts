import { once } from 'node:events';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { runExport } from '../exports/support.ts';
import { fakeRecognizer } from '../support/scripted-speech.ts';
import { createUser, submitMedia, waitUntil, type TestUser } from '../support/test-client.ts';
import { getTestMediaPath } from '../support/test-media.ts';
import { startTestServer } from '../support/test-server.ts';

const recognize = vi.fn(fakeRecognizer.recognize);
const server = await startTestServer({ recognizer: { ...fakeRecognizer, recognize } });
afterAll(() => server.stop());

/** `label` reaches the recogniser as the project's only term. */
async function submitRecording(user: TestUser, label: string) {
  await submitMedia(user, await getTestMediaPath(), { terms: [label] });
}

function waitForRecognizedLabels(labelCount: number) {
  return waitUntil(
    () => recognize.mock.calls.map(([{ terms }]) => terms?.[0]),
    (labels) => labels.length === labelCount,
  );
}

/** Occupies the worker's only transcription slot until the returned function is called. */
async function startBlockedTranscription(user: TestUser, label: string) {
  const controller = new AbortController();
  const unblockTranscription = () => controller.abort();
  onTestFinished(unblockTranscription);
  recognize.mockClear().mockImplementationOnce(async (request) => {
    await once(controller.signal, 'abort');
    return fakeRecognizer.recognize(request);
  });
  await submitRecording(user, label);
  await waitForRecognizedLabels(1);
  return unblockTranscription;
}

it('completes an export while a transcription is running', async () => {
  const user = await createUser(server);
  const projectId = await server.createReadyProject(user.id);
  await startBlockedTranscription(user, 'Long recording');

  const job = await runExport(user, projectId);

  expect(job.status).toBe('ready');
});

it("runs another user's first transcription before the rest of a batch", async () => {
  const batchOwner = await createUser(server);
  const unblockTranscription = await startBlockedTranscription(batchOwner, 'Batch 1');
  await submitRecording(batchOwner, 'Batch 2');
  await submitRecording(batchOwner, 'Batch 3');
  await submitRecording(await createUser(server), 'Other user');

  unblockTranscription();

  expect(await waitForRecognizedLabels(4)).toEqual(['Batch 1', 'Other user', 'Batch 2', 'Batch 3']);
});
