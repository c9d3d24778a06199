import { useState } from 'react';

interface BlockingTask {
  isRunning: boolean;
  runTask(): Promise<void>;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

/**
 * For an edit of a whole transcript, which can block the JavaScript thread for seconds. `task`
 * starts only after a render with `isRunning` set, so that a progress indicator is on screen.
 */
export function useBlockingTask(task: () => Promise<unknown>): BlockingTask {
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    async runTask() {
      setIsRunning(true);
      await waitForPaint();
      await task().finally(() => setIsRunning(false));
    },
  };
}
