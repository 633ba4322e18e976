import { useEffect, useState } from 'react';

/** Draws its children a frame later, so that what is in sight does not wait for them. */
export default function BelowTheFold({ children }) {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setIsDue(true));
    return () => cancelAnimationFrame(frame);
  }, []);
  return isDue && children;
}
