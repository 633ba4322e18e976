import { findCuraCard, findProfileTimes } from './cards';
import { shows, withRole } from './layout';

// The first entry that knows the screen says where each value is.
const HINTS = [
  {
    knows: (screen) => shows(screen, 'modelTime', 'modelFilament', 'prepareTime'),
    weight: 'In Preview, switch the color scheme to Filament or Line Type to see the total weight.',
    time: 'Total time is at the bottom of the same panel in Preview.',
  },
  {
    knows: (screen) => shows(screen, 'resin'),
    weight: 'Resin slicers show the weight or volume after slicing, and a milliliter weighs about 1.1 g.',
    time: 'The print time is in the same panel as the resin’s weight, after slicing.',
  },
  {
    knows: ({ words }) => withRole(words, 'usedFilament').some(({ hasUnit }) => hasUnit),
    weight: 'Sliced Info shows Used Filament (g) once the filament’s density is set in Filament Settings.',
    time: 'Scroll to the bottom of Sliced Info to see the estimated printing time.',
  },
  {
    knows: (screen) => shows(screen, 'firstLayer', 'normalMode', 'stealthMode'),
    weight: 'The total weight is in Sliced Info, at the bottom right of PrusaSlicer.',
    time: 'The printing time is in Sliced Info, at the bottom right of PrusaSlicer.',
  },
  {
    knows: (screen) => findCuraCard(screen) || shows(screen, 'saveToDisk'),
    weight: 'Cura shows the weight under the time, at the bottom right after slicing.',
    time: 'Cura shows the time above the weight, at the bottom right after slicing.',
  },
  {
    knows: (screen) => findProfileTimes(screen).length > 0,
    weight: 'Open this print profile in your slicer and slice it to see the weight in Preview.',
  },
  {
    knows: () => true,
    weight: 'Your slicer’s Preview shows the total filament in grams after slicing.',
    time: 'Your slicer’s Preview shows the total time after slicing.',
  },
];

export const hintFor = (missing, screen) => HINTS.find((hint) => hint[missing] && hint.knows(screen))[missing];
