/** Runs some steps one at a time, in idle moments, and returns a way to stop. */
export function whenIdle(clock, steps) {
  const left = steps.filter(Boolean);

  async function work() {
    while (left.length > 0) {
      await clock.idle();
      // A step that fails is done again when it is needed, and reported there.
      await Promise.allSettled([Promise.resolve().then(left.shift())]);
    }
  }
  work();
  return () => left.splice(0);
}
