// The sample seller's books: their catalog, their shop synced through the real relay, and what they logged by hand.
import { booksIn } from '../../app/src/domain/backup';
import { WINDOW_DAYS } from '../../app/src/domain/capacity';
import { addDays, dayOf, momentOn } from '../../app/src/domain/dates';
import { labelsNear } from '../../app/src/domain/ledger';
import { allRecords, changeRecords } from '../../app/src/domain/monthly';
import { retrace } from '../../app/src/domain/orders';
import { receiptOf } from '../../app/src/domain/receipt';
import { saveRecords } from '../../app/src/store/actions/records';
import { saveManualSale, setGoodsReturned } from '../../app/src/store/actions/sales';
import { logBatch, logFailedPrint, recount } from '../../app/src/store/actions/stock';
import { booksChanged } from '../../app/src/store/books';
import { selectPrinterCheck } from '../../app/src/store/selectors/insights';
import { selectItemHistory, selectStock } from '../../app/src/store/selectors/stock';
import { settingsChanged } from '../../app/src/store/slices/settings';
import { openNodeApp } from '../nodeApp';
import { sampleCatalog } from './catalog';
import { createRandom } from './random';
import { DAYS_OF_HISTORY } from './shop';

const LOAD = 0.92;
const WEEKS_IN_STOCK = { 'spool-0': 1, led: -0.1, 'product-3': 2.3, 'product-8': 3 };

function logFairsAndPrints({ dispatch, getState }, { today, random, goTo }) {
  const { products } = getState().catalog;
  const onTheTable = [3, 4, 8, 0, 2].map((index) => products[index]);
  for (let ago = 1 + 28 * 14; ago > 0; ago -= 28) {
    const day = addDays(today, -ago);
    goTo(momentOn(addDays(day, -2), 18));
    for (const product of onTheTable.filter(({ type }) => type === 'stocked'))
      dispatch(logBatch(product, random.between(12, 20)));
    dispatch(logFailedPrint({ product: random.pick(products.slice(0, 3)), qty: 1, progress: 0.6, lostParts: false }));
    for (let hour = 11; hour < 17; hour += 1) {
      const { id, listPrice } = random.pickPopular(onTheTable);
      goTo(momentOn(day, hour) + random.between(0, 59) * 60_000);
      dispatch(
        saveManualSale({
          id: `fair-${day}-${hour}`,
          day,
          items: [{ productId: id, qty: random.chance(0.2) ? 2 : 1, unitPrice: listPrice }],
        }),
      );
    }
    dispatch(
      saveRecords('expenses', [{ name: 'Makers’ market booth', amount: 3500, day, monthly: false, endedOn: null }]),
    );
  }
}

/** Picks the labels that were bought in bulk, where a receipt needs one, as the seller would have. */
function assignLabels({ dispatch, getState }) {
  const { sales, ledger } = getState();
  const taken = new Set();
  const withLabels = changeRecords(sales, (sale) => {
    if (!sale.shippedAt || !receiptOf(sale).labelUnknown) return sale;
    const boughtThen = allRecords(ledger).filter(({ at }) => at === sale.shippedAt);
    const { id } = labelsNear(boughtThen, sale.shippedAt).find((label) => !taken.has(label.id));
    taken.add(id);
    return { ...sale, label: { id } };
  });
  dispatch(booksChanged(retrace({ sales: withLabels, ledger })));
}

/** Says what became of refunded goods, for all but the oldest refund. */
function answerReturns({ dispatch, getState }, random) {
  const asking = allRecords(getState().sales).filter((sale) => receiptOf(sale).returnUnknown);
  for (const { id } of asking.slice(1)) dispatch(setGoodsReturned(id, random.chance(0.5)));
}

function countTheShelves({ dispatch, getState }, random) {
  const state = getState();
  for (const { item, weeklyUsage } of selectStock(state).values()) {
    const left =
      Math.floor(weeklyUsage * (WEEKS_IN_STOCK[item.id] ?? random.between(40, 95) / 10)) || (item.netGrams ?? 10);
    dispatch(recount(item.id, Math.max(0, left + selectItemHistory(state, item.id).reserved)));
  }
}

function addPrinters({ dispatch, getState }, activeFrom) {
  const hoursADay = selectPrinterCheck(getState()).window.hours / LOAD / WINDOW_DAYS;
  const count = Math.ceil(hoursADay / 20);
  const hoursPerDay = Math.round((2 * hoursADay) / count) / 2;
  const printers = Array.from({ length: count }, (_, index) => ({
    name: `Bambu P1S #${index + 1}`,
    hoursPerDay,
    activeFrom,
    retiredOn: null,
  }));
  dispatch(saveRecords('printers', printers));
  dispatch(settingsChanged({ newPrinter: { price: 69_900, hoursPerDay } }));
}

/** Resolves to { books, tokens, store, services }. `shop` is the sample shop's data, and `size` what it was made with. */
export async function sampleBooks({ backend, shop, now, plan, size = {} }) {
  const today = dayOf(now);
  const openedOn = addDays(today, -DAYS_OF_HISTORY);
  const random = createRandom(size.seed ?? 5);
  let moment = now;
  const { store, services, connect } = await openNodeApp({ backend, shop, plan, now: () => moment });

  store.dispatch(
    booksChanged({
      catalog: sampleCatalog({ ...size, createdAt: momentOn(openedOn, 0), isPro: plan === 'pro' }).catalog,
    }),
  );
  await connect();
  assignLabels(store);
  answerReturns(store, random);
  logFairsAndPrints(store, { today, random, goTo: (at) => (moment = at) });
  moment = now;
  countTheShelves(store, random);
  addPrinters(store, openedOn);
  store.dispatch(
    saveRecords('expenses', [
      { name: 'Dragon model license', amount: 1000, day: openedOn, monthly: true, endedOn: null },
    ]),
  );

  const state = store.getState();
  return { books: booksIn(state), tokens: await services.tokens.get(state.shop.tokenRef), store, services };
}
