import HomeScreen from '../screens/home/HomeScreen';
import OnboardingScreen from '../screens/start/OnboardingScreen';
import { onFirstUse } from '../utils/onFirstUse';

/** `feature` names what a seller needs to see the screen, however they reach it. */
const route = (path, title, load, feature) => ({ path, title, Screen: onFirstUse(load), feature });

export const TAB_ROOTS = {
  Home: { path: 'home', title: 'Home', icon: 'home', Screen: HomeScreen },
  Sales: { icon: 'receipt', ...route('sales', 'Sales', () => import('../screens/sales/SalesScreen')) },
  Products: { icon: 'cube', ...route('products', 'Products', () => import('../screens/products/ProductsScreen')) },
  Inventory: {
    icon: 'layers',
    ...route('inventory', 'Inventory', () => import('../screens/inventory/InventoryScreen')),
  },
  More: { icon: 'apps', ...route('more', 'More', () => import('../screens/more/MoreScreen')) },
};

/** In every tab's stack, so that Back stays in the tab. */
export const STACKED = {
  Receipt: route('receipt/:saleId', 'Receipt', () => import('../screens/receipt/ReceiptScreen')),
  Listings: route('listings', 'Listings', () => import('../screens/listings/ListingsScreen')),
  ProductForm: route('product/:productId?', 'Product', () => import('../screens/products/ProductFormScreen')),
  Calculator: route('calculator', 'Pricing calculator', () => import('../screens/pricing/CalculatorScreen')),
  StockItem: route('item/:itemId', 'Stock', () => import('../screens/inventory/StockItemScreen')),
  PendingOrders: route(
    'pending',
    'Pending orders',
    () => import('../screens/queue/PendingOrdersScreen'),
    'pendingOrders',
  ),
  PrintNext: route('print-next', 'Print next', () => import('../screens/queue/PrintNextScreen'), 'printNext'),
  Insights: route('insights', 'Insights', () => import('../screens/insights/InsightsScreen'), 'insights'),
  PrinterCheck: route(
    'printer-check',
    'Printer check',
    () => import('../screens/printers/PrinterCheckScreen'),
    'printerCheck',
  ),
  PrinterNote: route('printer-note', 'Printer note', () => import('../screens/note/PrinterNoteScreen'), 'printerCheck'),
  Printers: route('printers', 'Printers', () => import('../screens/printers/PrintersScreen')),
  Finances: route('finances', 'Finances', () => import('../screens/finances/FinancesScreen')),
  ReportLine: route(
    'finances/:month/:line',
    'Finances',
    () => import('../screens/finances/ReportLineScreen'),
    'profitAndLoss',
  ),
  Expenses: route('expenses', 'Expenses', () => import('../screens/finances/ExpenseListScreen')),
  Settings: route('settings', 'Settings', () => import('../screens/settings/SettingsScreen')),
  ShopSettings: route('settings/shop', 'Shop', () => import('../screens/shop/ShopScreen')),
  AlertSettings: route('settings/alerts', 'Alerts', () => import('../screens/settings/AlertsScreen')),
  RegionSettings: route('settings/region', 'Numbers and currency', () => import('../screens/settings/RegionScreen')),
  Backup: route('settings/backup', 'Backup and export', () => import('../screens/backup/BackupScreen')),
  Purchases: route('settings/purchases', 'Purchases', () => import('../screens/pro/PurchasesScreen')),
  About: route('settings/about', 'About', () => import('../screens/settings/AboutScreen')),
};

/** Over the tabs. */
export const FULL_SCREEN = {
  SlicerScan: route('scan', 'Scan slicer', () => import('../screens/scan/SlicerScanScreen')),
  BarcodeScan: route('barcode', 'Scan barcode', () => import('../screens/inventory/BarcodeScanScreen')),
  Paywall: route('pro', 'Pro', () => import('../screens/pro/PaywallScreen')),
};

export const FIRST_RUN = { Onboarding: { path: 'welcome', title: 'Welcome', Screen: OnboardingScreen } };

const pathsOf = (routes) => Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));

const tabLinks = Object.entries(TAB_ROOTS).map(([name, { path }]) => [
  `${name}Tab`,
  { path, initialRouteName: name, screens: { [name]: '', ...pathsOf(STACKED) } },
]);

export const LINKS = {
  initialRouteName: 'Tabs',
  screens: { Tabs: { screens: Object.fromEntries(tabLinks) }, ...pathsOf(FULL_SCREEN), ...pathsOf(FIRST_RUN) },
};
