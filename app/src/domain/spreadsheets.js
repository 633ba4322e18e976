// CSV for the seller's own spreadsheet: their decimal mark, and the separator that goes with it.
import Papa from 'papaparse';
import { FEE_GROUPS } from './entryKinds';
import { capitalize, listOf, sentencesOf } from './format';
import { sum } from './money';
import { allRecords } from './monthly';
import { REPORT_LINES } from './profitAndLoss';
import { lineMinutes, missingFrom, receiptOf, statusOf } from './receipt';
import { lineName } from './saleLines';
import { gapsIn, openOrdersText } from './totals';

// Without it, Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
// A cell that a spreadsheet would run as a formula. A plain negative number is not one.
const FORMULA = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;

const toCsv = (rows, format) =>
  `${BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: format.decimal === ',' ? ';' : ',', escapeFormulae: FORMULA })}\r\n`;

const cell = (amount, format) => (amount === null ? '' : (amount / 100).toFixed(2).replace('.', format.decimal));

const STATUS_NAMES = { pending: 'To ship', shipped: 'Completed', cancelled: 'Canceled' };

const FEE_HEADINGS = {
  transaction: 'Transaction fees',
  processing: 'Payment processing',
  listing: 'Listing fees',
  offsite_ads: 'Offsite Ads',
  other: 'Other fees',
};

const AMOUNT_COLUMNS = [
  ['Revenue', (receipt) => receipt.revenue],
  ['Refunds', (receipt) => receipt.refund],
  ...FEE_GROUPS.map((group) => [FEE_HEADINGS[group], (receipt) => (receipt.feesPending ? null : receipt.fees[group])]),
  ['Cost of goods', (receipt) => (receipt.costUnknown && receipt.goodsCost === 0 ? null : receipt.goodsCost)],
  ['Label as a cost', (receipt) => (receipt.labelUnknown ? null : receipt.shippingCost)],
  ['Net profit', (receipt) => receipt.net],
  ['Shipping charged', (receipt) => receipt.shippingCharged],
  ['Label', (receipt) => receipt.labelCost],
];

function noteOn(receipt) {
  if (receipt.rateUnknown) return 'In another currency, and not converted yet';
  return receipt.isCeiling ? `Net profit is at most this: it lacks ${listOf(missingFrom(receipt))}` : '';
}

/** One row a sale. Locked orders are left out, and what is not known is left empty. */
export function salesCsv({ sales, catalog }, format) {
  const headings = [
    'Date',
    'Source',
    'Order',
    'Status',
    'Items',
    'Quantity',
    'Currency',
    ...AMOUNT_COLUMNS.map(([name]) => name),
    'Print minutes',
    'Note',
  ];
  const rowOf = (sale) => {
    const receipt = receiptOf(sale);
    const minutes = sale.lines.map(lineMinutes);
    return [
      sale.day,
      capitalize(sale.source),
      sale.source === 'shop' ? sale.id : '',
      STATUS_NAMES[statusOf(sale)],
      sale.lines.map((line) => `${lineName(line, catalog)}${line.qty > 1 ? ` × ${line.qty}` : ''}`).join(' | '),
      sum(sale.lines, (line) => line.qty),
      format.currency,
      ...AMOUNT_COLUMNS.map(([, read]) => cell(receipt.rateUnknown ? null : read(receipt), format)),
      minutes.includes(null) ? '' : sum(minutes),
      noteOn(receipt),
    ];
  };
  return toCsv(
    [headings].concat(
      allRecords(sales)
        .filter((sale) => !sale.locked)
        .map(rowOf),
    ),
    format,
  );
}

/** One row a month. Without `itemized`, only the bottom line is given. */
export function profitAndLossCsv(reports, format, { itemized }) {
  const ifItemized = (cells) => (itemized ? cells : []);
  const headings = [
    'Month',
    'Currency',
    ...ifItemized(REPORT_LINES.map(({ name }) => name)),
    'Net profit',
    ...ifItemized(['Shipping difference']),
    'Note',
  ];
  const rowOf = ({ month, lines, net, totals }) => [
    format.month(month),
    format.currency,
    ...ifItemized(lines.map(({ amount }) => cell(amount, format))),
    cell(net, format),
    ...ifItemized([cell(totals.shippingDifference, format)]),
    sentencesOf([
      totals.locked > 0 && openOrdersText(totals, format),
      totals.isCeiling && 'Net profit is at most this',
      ...gapsIn(totals, format).map(({ text }) => text),
    ]),
  ];
  return toCsv([headings, ...reports.map(rowOf)], format);
}
