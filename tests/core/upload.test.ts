import { uploadChunks, type ChunkedUpload } from '../../core/upload.ts';

const MEBIBYTE = 1024 * 1024;

/** Uploads 12 MiB, and returns the offset and length of each chunk that was read, in MiB. */
async function runUpload(overrides: Partial<ChunkedUpload> = {}) {
  const chunks: { offset: number; length: number }[] = [];
  await uploadChunks({
    sizeBytes: 12 * MEBIBYTE,
    uploadedBytes: 0,
    async readChunk(offsetBytes, lengthBytes) {
      chunks.push({ offset: offsetBytes / MEBIBYTE, length: lengthBytes / MEBIBYTE });
      return new ArrayBuffer(lengthBytes);
    },
    sendChunk: async (offsetBytes, chunk) => offsetBytes + chunk.byteLength,
    onProgress() {},
    ...overrides,
  });
  return chunks;
}

describe('uploadChunks', () => {
  it('sends full chunks and then the remainder', async () => {
    expect(await runUpload()).toEqual([
      { offset: 0, length: 5 },
      { offset: 5, length: 5 },
      { offset: 10, length: 2 },
    ]);
  });

  it('starts at uploadedBytes', async () => {
    expect(await runUpload({ uploadedBytes: 10 * MEBIBYTE })).toEqual([{ offset: 10, length: 2 }]);
  });

  it("continues at the server's offset", async () => {
    const chunks = await runUpload({
      sendChunk: async (offsetBytes) => (offsetBytes === 0 ? 10 : 12) * MEBIBYTE,
    });

    expect(chunks.map(({ offset }) => offset)).toEqual([0, 10]);
  });

  it('reports each acknowledged chunk', async () => {
    const progress: number[] = [];

    await runUpload({ onProgress: (uploadedBytes) => progress.push(uploadedBytes / MEBIBYTE) });

    expect(progress).toEqual([5, 10, 12]);
  });
});
