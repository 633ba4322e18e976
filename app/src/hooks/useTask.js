import { useState } from 'react';

/** Runs one slow thing at a time: `run(name, work)`. `running` is its name, and `failure` is { name, error }. */
export function useTask() {
  const [running, setRunning] = useState(null);
  const [failure, setFailure] = useState(null);

  async function run(name, work) {
    if (running) return;
    setRunning(name);
    setFailure(null);
    try {
      // Lets the busy state paint before work that may hold the thread.
      await new Promise((resolve) => setTimeout(resolve, 16));
      await work();
    } catch (error) {
      setFailure({ name, error });
    } finally {
      setRunning(null);
    }
  }

  return { run, running, failure };
}
