import { createApiClient } from '../../../app/services/api/apiClient.ts';
import { ApiError } from '../../../app/services/api/ApiError.ts';
import type { ExportJob } from '../../../app/services/api/schema.ts';
import { waitForExport } from '../../../app/services/exports/exportJobs.ts';

const PENDING_JOB = { id: 'export', projectId: 'project', status: 'pending' } as ExportJob;
const READY_JOB = { status: 'ready', fileUrl: '/file', fileName: 'A.txt', mimeType: 'text/plain' };

function createApi(get: jest.Mock) {
  return { ...createApiClient({ serverUrl: 'https://cuefinch.test' }), get };
}

it('keeps polling after a network error', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(null, 'network_error'))
    .mockResolvedValue(READY_JOB);

  const file = await waitForExport(createApi(get), PENDING_JOB);

  expect(file.url).toBe('https://cuefinch.test/file');
});

it('stops polling when the server refuses the request', async () => {
  const get = jest
    .fn()
    .mockRejectedValueOnce(new ApiError(403, 'forbidden'))
    .mockResolvedValue(READY_JOB);

  const waiting = waitForExport(createApi(get), PENDING_JOB);

  await expect(waiting).rejects.toMatchObject({ code: 'forbidden' });
});

it("rejects with a failed export's reason", async () => {
  const get = jest.fn().mockResolvedValue({ status: 'failed', failureReason: 'No picture.' });

  const waiting = waitForExport(createApi(get), PENDING_JOB);

  await expect(waiting).rejects.toThrow('No picture.');
});
