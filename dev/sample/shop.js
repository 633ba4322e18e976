// The sample shop as Etsy would hold it: 14 months up to now, from a seed.
import { addDays, dayOf, daysEnding, momentOn, startOfDay } from '../../app/src/domain/dates';
import { sum } from '../../app/src/domain/money';
import { createShopBuilder } from '../etsy/shopBuilder';
import { DOWNLOAD, sampleCatalog } from './catalog';
import { createRandom } from './random';

export const DAYS_OF_HISTORY = 420;
const HOUR = 3_600_000;
// January to December.
const SEASON = [0.95, 0.8, 0.8, 0.8, 0.9, 0.8, 0.75, 0.8, 0.9, 1, 1.25, 1.45];
const GROWTH_A_YEAR = 1.37;

function placeOrder(builder, offers, random, at) {
  const chosen = [...new Set(Array.from({ length: random.chance(0.18) ? 2 : 1 }, () => random.pickPopular(offers)))];
  const isDownload = random.chance(0.02);
  const lines = isDownload
    ? [DOWNLOAD]
    : chosen.map(({ colors, ...offer }) => ({
        ...offer,
        qty: random.chance(0.15) ? 2 : 1,
        variations: colors.length > 0 ? [{ name: 'Color', value: random.pickPopular(colors) }] : [],
      }));
  const items = sum(lines, ({ price, qty = 1 }) => price * qty);
  const discount = random.chance(0.14) ? Math.round(items / 10) : 0;
  const shipping = isDownload || chosen[0].shipsFree ? 0 : random.pick([495, 585, 650]);
  const tax = Math.round((items - discount + shipping) * random.pick([0, 0.06, 0.0725, 0.08]));
  const shipBy = momentOn(addDays(dayOf(at), random.between(2, 5)), 12);
  return builder.order({
    at,
    lines,
    shipping,
    discount,
    tax,
    shipBy,
    offsiteAds: random.chance(0.11),
    shareAndSave: random.chance(0.03),
  });
}

/** What became of an order before today: most ship, some with labels bought in bulk, and a few are refunded. */
function followUp(builder, receipt, random, { at, today }) {
  const fate = random.between(1, 100);
  const shipDay = addDays(dayOf(at), random.chance(0.08) ? 4 : random.between(1, 2));
  const isBulkDay = shipDay.endsWith('-20');
  const shippedAt = momentOn(shipDay, 10) + (isBulkDay ? 0 : random.between(0, 8 * 3600) * 1000);
  const label = random.between(440, 720);
  const ifPast = (moment, happen) => moment < startOfDay(today) && happen(moment);

  if (fate === 1) return ifPast(at + HOUR, (when) => builder.refund(receipt, { at: when }));
  if (!receipt.is_shipped) ifPast(shippedAt, (when) => builder.ship(receipt, { at: when, label }));
  return (
    fate <= 4 &&
    ifPast(shippedAt + 96 * HOUR, (when) => builder.refund(receipt, { at: when, amount: fate === 2 ? undefined : 400 }))
  );
}

/** { data, placeOrder(at) }. `size` can set about how many `orders`, and how many `products` and `spoolTypes`. */
export function sampleShop({ now, seed = 11, orders = 1700, ...size }) {
  const today = dayOf(now);
  const random = createRandom(seed);
  const { offers } = sampleCatalog(size);
  // Each day's sample has other dates under the same order numbers, so it must count as another shop.
  const builder = createShopBuilder({ name: 'SamplePrints', shopId: Number(today.replaceAll('-', '')) });

  const days = daysEnding(today, DAYS_OF_HISTORY);
  const weights = days.map((day, index) => SEASON[day.slice(5, 7) - 1] * GROWTH_A_YEAR ** (index / 364));
  days.forEach((day, index) => {
    const count = random.around((orders * weights[index]) / sum(weights));
    const moments = Array.from({ length: count }, () => startOfDay(day) + random.between(6 * 3600, 23 * 3600) * 1000);
    for (const at of moments.sort((a, b) => a - b).filter((moment) => moment < now - HOUR / 60)) {
      followUp(builder, placeOrder(builder, offers, random, at), random, { at, today });
    }
    if (day === today) return;
    builder.charge('prolist', { at: momentOn(day, 4), amount: -random.between(40, 160) * Math.ceil(count / 3) });
    if (index % 9 === 0)
      builder.charge('listing', { at: momentOn(day, 9), amount: -20, referenceId: random.pick(offers).listingId });
    if (index % 7 === 6)
      builder.charge('DISBURSE2', { at: momentOn(day, 5), amount: -random.between(9000, 12000) * (count + 1) });
  });

  return { data: builder.data, placeOrder: (at) => placeOrder(builder, offers, random, at) };
}
