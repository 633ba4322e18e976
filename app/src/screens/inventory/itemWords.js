import { isLow, weeksInWords } from '../../domain/forecast';
import { capitalize } from '../../domain/format';
import { amountText, isSpool, spoolsIn } from '../../domain/stock';

/** What a spool type or part is bought as. */
export const priceText = (item, format) =>
  isSpool(item)
    ? [item.brand, format.money(item.pricePerSpool)].filter(Boolean).join(' · ')
    : `${format.money(item.packPrice)} for ${format.number(item.packSize)}`;

export const countOf = ({ item, level }) => (isSpool(item) ? spoolsIn(level, item.netGrams).count : Math.max(0, level));

/** "2 sealed + 750 g open", or the shortfall. */
export function levelText({ item, level }, format) {
  if (level <= 0) return level < 0 ? `${amountText(item, -level, format)} short` : 'None left';
  if (!isSpool(item)) return `${format.number(level)} on hand`;
  const { sealed, openGrams } = spoolsIn(level, item.netGrams);
  return `${format.number(sealed)} sealed${openGrams > 0 ? ` + ${format.grams(openGrams)} open` : ''}`;
}

export function forecastBadge(row, hasForecast) {
  const low = isLow(row, hasForecast);
  if (low && row.level <= 0) return { label: 'Run out', icon: 'warning', tone: 'loss' };
  if (!hasForecast) return low ? { label: 'Running low', icon: 'alert-circle', tone: 'warn' } : null;
  if (row.weeksLeft === null) return { label: 'No recent use' };
  return {
    label: capitalize(weeksInWords(row.weeksLeft)),
    ...(low ? { icon: 'alert-circle', tone: 'warn' } : { icon: 'checkmark-circle', tone: 'gain' }),
  };
}
