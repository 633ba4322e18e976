export const clock = {
  now: () => Date.now(),
  /** A gap in which taps and frames go first. Safari has no requestIdleCallback. */
  idle: () => clock.wait(40),
  /** Ends early when the signal aborts. */
  wait: (milliseconds, signal) =>
    new Promise((resolve) => {
      setTimeout(resolve, milliseconds);
      signal?.addEventListener('abort', resolve, { once: true });
    }),
};
