// The one table of what Free and Pro may do.

export const FREE_SCANS = 3;
export const FREE_ORDERS_A_MONTH = 10;

const feature = (icon, name, benefit) => ({ icon, name, benefit });

/** What Pro adds. Anything that is not here is free. */
export const PRO_FEATURES = {
  allOrders: feature(
    'receipt',
    'Every shop order',
    `See the exact fees and profit on all your orders, past the first ${FREE_ORDERS_A_MONTH} of each month.`,
  ),
  unlimitedScans: feature(
    'scan',
    'Unlimited slicer scans',
    'Read the time and grams off your slicer as often as you like.',
  ),
  insights: feature(
    'trending-up',
    'Profit per print hour',
    'See which products earn their printer time, and what the others would have to cost.',
  ),
  printerCheck: feature(
    'speedometer',
    'Printer check',
    'Learn whether you need another printer, with a one-page note to share.',
  ),
  profitAndLoss: feature(
    'wallet',
    'Monthly profit and loss',
    'See every month line by line, with advertising on its own.',
  ),
  pendingOrders: feature(
    'time',
    'Pending orders',
    'See what is still to print, by ship date, checked against your stock.',
  ),
  printNext: feature(
    'list',
    'Print next',
    'Get suggestions for what to print, from what sells and what is on the shelf.',
  ),
  forecast: feature('calendar', 'Stock forecast', 'Know how many weeks each spool and part will last.'),
  parts: feature('construct', 'Bought parts', 'Cost and count magnets, screws and key rings, priced by the pack.'),
  productTypes: feature(
    'albums',
    'Stocked products and bundles',
    'Keep finished prints on the shelf, and sell sets made of other products.',
  ),
};

export const PLAN_NAMES = { none: 'Free', trial: 'Pro trial', yearly: 'Pro, yearly', lifetime: 'Pro, lifetime' };

export const isPro = (entitlement) => entitlement.pro !== 'none';

export const allows = (entitlement, name) =>
  !PRO_FEATURES[name] || isPro(entitlement) || (name === 'unlimitedScans' && entitlement.unlimitedScans);

export const scansLeft = (entitlement) =>
  allows(entitlement, 'unlimitedScans') ? Infinity : Math.max(0, FREE_SCANS - entitlement.scansUsed);
