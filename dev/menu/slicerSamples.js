export const SLICER_SAMPLES = [];
