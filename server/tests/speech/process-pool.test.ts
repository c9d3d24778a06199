import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createProcessPool, type ProcessPool } from '../../src/engines/process-pool.ts';
import type * as PoolWorker from './pool-worker.ts';

let pool: ProcessPool<typeof PoolWorker>;
beforeEach(() => {
  pool = createProcessPool(new URL('pool-worker', import.meta.url), 1);
});
afterEach(() => pool.close());

describe('createProcessPool', () => {
  it('passes typed arrays to and from a task', async () => {
    expect(await pool.runTask('doubleSamples', Float32Array.of(2))).toEqual(Float32Array.of(4));
  });

  it("disables ONNX Runtime's telemetry", async () => {
    expect(await pool.runTask('readVariable', 'ORT_DISABLE_TELEMETRY')).toBe('1');
  });

  it("rejects with the task's error message", async () => {
    await expect(pool.runTask('throwError', 'Out of memory')).rejects.toThrow(
      'Task throwError failed: Out of memory',
    );
  });

  it('rejects the queued tasks when the only process exits', async () => {
    const results = await Promise.allSettled([
      pool.runTask('exitProcess', 1),
      pool.runTask('doubleSamples', Float32Array.of(1)),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  });

  it('starts a new process after one has exited', async () => {
    await pool.runTask('exitProcess', 1).catch(() => {});

    expect(await pool.runTask('doubleSamples', Float32Array.of(1))).toEqual(Float32Array.of(2));
  });
});
