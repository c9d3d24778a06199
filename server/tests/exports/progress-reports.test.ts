import { once } from 'node:events';
import { expect, it } from 'vitest';
import { createLogger } from '../../src/logger.ts';
import { runWithProgressReports } from '../../src/queue/progress-reports.ts';

it('aborts the operation when saveProgress returns false', async () => {
  const saveProgress = async () => false;

  const [event] = await runWithProgressReports(createLogger('silent'), saveProgress, (signal) =>
    once(signal, 'abort'),
  );

  expect(event.type).toBe('abort');
});
