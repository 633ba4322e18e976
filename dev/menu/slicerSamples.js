/** Screens in dev/public/slicer-samples, with the values that they show. */
export const SLICER_SAMPLES = [
  { name: 'PrusaSlicer', file: 'prusaslicer-photo.jpg', time: '1 h 23 min', grams: '16.12' },
  { name: 'Cura', file: 'cura-photo.jpg', time: '4 h 58 min', grams: '38' },
  { name: 'Two colors', file: 'prusaslicer-two-colors.jpg', time: '3 h', grams: '28.55' },
  { name: 'Time only', file: 'prusaslicer-time-only.png', time: '1 h 23 min' },
];
