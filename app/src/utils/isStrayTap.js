const DOUBLE_TAP = { milliseconds: 300, points: 24 };

let last = null;

/** Whether a press is the second of a double tap that has landed on whatever the first one uncovered. */
export function isStrayTap(name, { detail: clicks, timestamp, pageX, pageY, target }) {
  const earlier = last;
  last = { name, timestamp, pageX, pageY, target };
  if (!earlier || earlier.name === name || earlier.target === target) return false;
  // A browser counts the clicks itself.
  if (clicks !== undefined) return clicks > 1;
  return (
    timestamp - earlier.timestamp < DOUBLE_TAP.milliseconds &&
    Math.hypot(pageX - earlier.pageX, pageY - earlier.pageY) < DOUBLE_TAP.points
  );
}
