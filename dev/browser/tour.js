// Every screen and sheet, as stops that `npm run screens` photographs and the accessibility test inspects.
import path from 'node:path';
import { allRecords } from '../../app/src/domain/monthly';
import { receiptOf } from '../../app/src/domain/receipt';
import { SLICER_SAMPLES } from '../menu/slicerSamples';
import { sellerOn } from './chromium';

export const slicerSamplePath = ({ file }) => path.join(__dirname, '../public/slicer-samples', file);

const tap =
  (...names) =>
  (seller) =>
    seller.tap(...names);

const receipt = (test) => (books) =>
  `/sales/receipt/${allRecords(books.sales).findLast((sale) => test(sale, receiptOf(sale))).id}`;

const PRICED = { Weight: '120', 'Print time': '4h 15m', Packaging: '1', Labor: '2', Parts: '0.50' };

async function typeUnknownCode(seller) {
  await seller.tap('Type the code');
  await seller.type({ Barcode: '6975337031123' });
  await seller.tap('Add spool');
}

// prettier-ignore
const STOPS = {
  // name, path, text that shows it is ready, steps to get there
  new: [
    ['onboarding', '/', 'Restore a backup'],
    ['home-empty', '/', 'First steps', tap('Skip for now')],
    ['sales-empty', '/sales', 'No sales yet'],
    ['products-empty', '/products', 'No products yet'],
    ['inventory-empty', '/inventory', 'No spools yet'],
    ['product-new', '/products/product', 'No cost yet'],
    ['calculator-empty', '/products/calculator', 'Enter a weight'],
    ['shop-disconnected', '/more/settings/shop', 'No shop connected'],
  ],
  free: [
    ['home-free', '/home', 'Last 7 days'],
    ['receipt-locked', receipt((sale) => sale.locked), 'This order is locked'],
    ['finances-free', '/more/finances', 'with Pro'],
    ['insights-locked', '/more/insights', 'with Pro'],
    ['paywall', '/pro?feature=printerCheck', 'Pro, lifetime'],
    ['purchases', '/more/settings/purchases', 'Your plan'],
    ['slicer-scan', '/scan', 'Take a photo'],
    ['slicer-scan-confirm', '/scan', 'Check the scan', (seller) => seller.chooseFile('Choose a screenshot', slicerSamplePath(SLICER_SAMPLES[0]))],
  ],
  pro: [
    ['home', '/home', 'Last 7 days'],
    ['alerts-inbox', '/home', /running low$/, tap('Alerts')],
    ['quick-sale', '/home', 'New product', tap('Sale, add')],
    ['quick-sale-details', '/home', 'Shipping charged', tap('Sale, add', / \$/, 'Date and shipping')],
    ['sales', '/sales', 'Needs a cost'],
    ['receipt', receipt((sale, { fees, refund }) => sale.lines.length > 1 && fees.offsite_ads && !refund), 'From your ledger'],
    ['receipt-unfolded', receipt((_, { shippingCost, refund }) => shippingCost && !refund), 'ledger entry', tap(/^\d+ × /, 'Payment processing')],
    ['receipt-partly-refunded', receipt((_, { refund, fullyRefunded }) => refund && !fullyRefunded), 'Refunds'],
    ['receipt-refunded', receipt((_, { returnUnknown }) => returnUnknown), 'Did the goods come back?'],
    ['receipt-label', receipt((sale, { labelCost, passesThrough }) => sale.shippedAt && passesThrough && labelCost === null), 'Label bought elsewhere', tap('Add the label cost')],
    ['receipt-manual', receipt((sale) => sale.source === 'manual'), 'Cost of goods'],
    ['listings', '/more/listings', 'Best sellers'],
    ['listing-variation', '/more/listings', 'A size or version', tap('Color: ')],
    ['products', '/products', 'Book Nook'],
    ['product-edit', '/products/product/product-1', 'Printing one'],
    ['product-bundle', '/products/product/product-9', 'In the bundle'],
    ['calculator', '/products/calculator', 'Where the price goes', (seller) => seller.type(PRICED)],
    ['inventory', '/inventory', 'sealed'],
    ['inventory-parts', '/inventory', 'Key ring', tap('Parts')],
    ['spool-type', '/inventory', 'Net weight', tap('Add spool')],
    ['failed-print', '/inventory', 'How far it got', tap('Failed print')],
    ['stock-item', '/inventory/item/spool-0', 'History'],
    ['stock-recount', '/inventory/item/spool-0', 'Sealed spools', tap('Weigh or recount')],
    ['more', '/more', 'Printer check'],
    ['pending-orders', '/more/pending', 'Printing still to run'],
    ['print-next', '/more/print-next', 'a week'],
    ['insights', '/more/insights', 'By product'],
    ['printer-check', '/more/printer-check', 'Hours needed'],
    ['printer-note', '/more/printer-note', 'your own words'],
    ['printers', '/more/printers', 'a day since'],
    ['printer-new', '/more/printers', 'Since when?', tap('Printer, add')],
    ['finances', '/more/finances', 'Advertising'],
    ['finances-line', '/more/finances', /\d entr(y|ies)/, tap('Earlier month', 'Advertising')],
    ['expenses', '/more/expenses', 'Monthly since'],
    ['expense-new', '/more/expenses', 'How often', tap('Expense, add')],
    ['settings', '/more/settings', 'Machine rate'],
    ['settings-fees', '/more/settings', 'Fee rate', tap('Fees for pricing')],
    ['settings-delete', '/more/settings', 'Delete everything', tap('Delete all data')],
    ['shop', '/more/settings/shop', 'Last sync'],
    ['alerts', '/more/settings/alerts', 'Monday recap'],
    ['region', '/more/settings/region', 'Number format'],
    ['backup', '/more/settings/backup', 'Back up now'],
    ['about', '/more/settings/about', 'Version'],
    ['barcode-scan', '/barcode', 'on hand'],
    ['barcode-unknown', '/barcode', 'Unknown code', typeUnknownCode],
  ],
};

export const SELLERS = Object.keys(STOPS);

/** Resolves once the page has stopped changing. */
export const settled = (page) =>
  page.evaluate(async () => {
    await document.fonts.ready;
    for (let before = null; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 120));
    }
  });

/** Goes to each stop of a `new`, `free` or `pro` seller, and calls `visit(name)` there. `only` narrows the names. */
export async function takeTour({ app, page, plan, only = /./ }, visit) {
  const seller = sellerOn(page);
  const { books } = plan === 'new' ? {} : await app.workshop.controls.sample({ plan });
  if (books) {
    await page.goto(`${app.url}/?sample=${plan}`);
    await seller.control('Synced').waitFor();
  }
  for (const [name, where, readyText, steps] of STOPS[plan].filter(([each]) => plan === 'new' || only.test(each))) {
    await page.goto(app.url + (typeof where === 'function' ? where(books) : where));
    await steps?.(seller);
    await seller.see(readyText);
    await page.getByRole('button', { name: 'Syncing' }).waitFor({ state: 'hidden' });
    await settled(page);
    await visit(name);
  }
}
