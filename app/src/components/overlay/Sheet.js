import { onFirstUse } from '../../utils/onFirstUse';

// The sheet brings the gesture and animation libraries, which the first screen does not need.
export default onFirstUse(() => import('./SlidingSheet'));
