import { PALETTES } from '../../constants/theme';

const { brand, ink, muted, page, rule, card } = PALETTES.light;

// The smallest page that the note meets is iOS's Letter, about 765 × 990 CSS pixels, and the narrowest its A4, at 744.
// Whatever a seller can make long is held to a number of lines, so it always fits.
export const NOTE_STYLES = `
  @page { margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { background: ${card}; color: ${ink}; font: 13px/1.45 Inter, -apple-system, Roboto, 'Segoe UI', Helvetica, Arial, sans-serif; }
  main { display: flex; flex-direction: column; justify-content: space-between; max-width: 794px; min-height: 970px; margin: 0 auto; padding: 48px 56px 0; }
  header, .line { display: flex; justify-content: space-between; align-items: baseline; gap: 16px; white-space: nowrap; }
  header { padding-bottom: 10px; border-bottom: 1px solid ${rule}; }
  header b { font-size: 16px; }
  header b, .line span:first-child { overflow: hidden; text-overflow: ellipsis; }
  h1 { margin: 18px 0 8px; font-size: 34px; line-height: 1.15; font-weight: 800; letter-spacing: -1px; }
  h2 { font-size: 15px; }
  .lead { font-size: 16px; }
  blockquote { margin-top: 10px; padding-left: 12px; border-left: 3px solid ${brand}; font-size: 14px; font-style: italic; overflow-wrap: anywhere; }
  .quiet, .line span:first-child { color: ${muted}; }
  .gauge { display: block; margin-top: 10px; }
  .tiles, .columns { display: flex; }
  .tiles { gap: 12px; margin: 6px 0 16px; }
  .tiles > div { flex: 1; padding: 10px 14px; border-radius: 12px; background: ${page}; border: 1px solid ${rule}; }
  .tiles b { display: block; font-size: 24px; line-height: 1.25; letter-spacing: -0.5px; white-space: nowrap; }
  .chart-title { display: flex; justify-content: space-between; align-items: baseline; }
  .key { display: inline-block; width: 10px; height: 10px; margin: 0 5px 0 14px; border: 1.5px solid ${muted}; border-radius: 3px; }
  .key.now { background: ${brand}; border-color: ${brand}; }
  .chart { display: block; }
  svg text { font-size: 12px; fill: ${muted}; text-anchor: middle; }
  svg text.now { font-weight: 700; fill: ${ink}; }
  .columns { gap: 36px; margin: 14px 0 12px; }
  .columns > section { flex: 1; min-width: 0; }
  .columns h2 { margin-bottom: 6px; padding-bottom: 5px; border-bottom: 1px solid ${rule}; }
  .line { padding: 1px 0; font-variant-numeric: tabular-nums; }
  .line:last-child span { color: ${ink}; font-size: 14px; font-weight: 700; }
  .small { font-size: 11px; }
  footer { display: flex; align-items: center; gap: 8px; margin-top: 10px; padding-top: 8px; border-top: 1px solid ${rule}; }
  footer svg { width: 18px; height: 18px; }
`;
