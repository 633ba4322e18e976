// The note's two pictures, as vectors. This year is solid and last year hollow, so they read in black and white.
import { PALETTES } from '../../constants/theme';
import { FULL_LOAD, weeksSideBySide } from '../../domain/capacity';

const { brand, ink, muted, rule, card } = PALETTES.light;

const BASELINE = 128;
const TALLEST = 106;
const BAR_WIDTH = 46;

export function gaugeSvg(load, words) {
  const mark = `${FULL_LOAD * 100}%`;
  return `<svg class="gauge" width="100%" height="44" role="img" aria-label="Load ${words.load(load)}">
    <rect y="5" width="100%" height="16" rx="8" fill="${rule}"/>
    <rect y="5" width="${Math.min(load, 1) * 100}%" height="16" rx="8" fill="${brand}"/>
    <line x1="${mark}" x2="${mark}" y1="0" y2="26" stroke="${card}" stroke-width="6"/>
    <line x1="${mark}" x2="${mark}" y1="0" y2="26" stroke="${ink}" stroke-width="2"/>
    <text x="${mark}" y="40">Full at ${words.full}</text>
  </svg>`;
}

export function weeksSvg(check, format) {
  const bar = ({ hours, share }, center, isNow) => {
    const height = Math.max(2, share * TALLEST);
    const paint = isNow ? `fill="${brand}"` : `fill="none" stroke="${muted}" stroke-width="1.5"`;
    return `<rect x="${center - BAR_WIDTH / 2}" y="${BASELINE - height}" width="${BAR_WIDTH}" height="${height}" rx="5" ${paint}/>
      <text x="${center}" y="${BASELINE - height - 5}" class="${isNow ? 'now' : ''}">${format.number(hours)}</text>`;
  };
  const apart = BAR_WIDTH / 2 + 2;
  const weeks = weeksSideBySide(check).map(
    ({ firstDay, now, then }, at, { length }) => `<svg x="${((at + 0.5) / length) * 100}%" overflow="visible">
      ${then ? bar(then, -apart, false) + bar(now, apart, true) : bar(now, 0, true)}
      <text y="${BASELINE + 17}">${format.shortDay(firstDay)}</text>
    </svg>`,
  );
  return `<svg class="chart" width="100%" height="${BASELINE + 28}" role="img" aria-label="Print hours needed each week">${weeks.join('')}</svg>`;
}
