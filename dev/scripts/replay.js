import { readFile } from 'node:fs/promises';
import { entryCost } from '../../app/src/domain/entryKinds';
import { sum } from '../../app/src/domain/money';
import { allRecords, monthsIn } from '../../app/src/domain/monthly';
import { looseEntriesByLine } from '../../app/src/domain/profitAndLoss';
import { receiptOf } from '../../app/src/domain/receipt';
import { startBackend } from '../backend';
import { openNodeApp } from '../nodeApp';

function figuresOf(sale) {
  const { revenue, shippingCharged, refunded, fees, labelCost, net } = receiptOf(sale);
  return { revenue, shippingCharged, refunded, fees, labelCost, netProfit: net };
}

/** Syncs a shop file through the stand-in Etsy and the real relay, and prints what the screens would show. */
export async function main([file]) {
  if (!file) throw new Error('Usage: npm run replay -- shop.json');
  const shop = JSON.parse((await readFile(file, 'utf8')).trim());
  const now = () => shop.now * 1000;
  const backend = await startBackend({ shop, now });
  const { store, connect } = await openNodeApp({ backend, shop, now });
  await connect().finally(backend.close);

  const { sales, ledger } = store.getState();
  const costIn = (line) => (month) => sum(looseEntriesByLine(ledger[month]).get(line) ?? [], entryCost);
  const months = monthsIn(ledger);
  const unmatched = {
    ads: Object.fromEntries(months.map((month) => [month, costIn('advertising')(month)])),
    labels: sum(months, costIn('unassignedLabels')),
    other: sum(months, costIn('shopCharges')),
  };
  console.log(
    JSON.stringify({
      orders: Object.fromEntries(allRecords(sales).map((sale) => [sale.id, figuresOf(sale)])),
      unmatched,
    }),
  );
}
