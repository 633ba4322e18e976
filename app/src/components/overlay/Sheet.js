import { createContext } from 'react';
import { onFirstUse } from '../../utils/onFirstUse';

/** A sheet goes out of sight with its screen, and comes back with it. */
export const InSightContext = createContext(true);

// The sheet brings the gesture and animation libraries, which the first screen does not need.
export default onFirstUse(() => import('./SlidingSheet'));
