/** Stacked layers that form an L, as [x, y, width, height] in a square of 100. */
export const LOGO_BARS = [
  [25, 21, 20, 12],
  [25, 36.3, 20, 12],
  [25, 51.6, 34, 12],
  [25, 67, 52, 12],
];

/** The mark as SVG, on a square with round corners. */
export function logoSvg({ bars, ground = 'none', corner = 26, scale = 1 }) {
  const layers = LOGO_BARS.map(
    ([x, y, width, height]) => `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true">
    <rect width="100" height="100" rx="${corner}" fill="${ground}"/>
    <g fill="${bars}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">${layers.join('')}</g>
  </svg>`;
}
