/**
 * The app store, as the app sees it. Any method rejects when the store cannot be reached.
 *
 * @typedef {object} PurchaseService
 * @property {() => Promise<Offer[]>} getProducts
 * @property {(id: string) => Promise<{ outcome: 'success' | 'cancelled' | 'failed', entitlement?: Owned }>} purchase
 * @property {() => Promise<Owned>} restore
 * @property {() => Promise<Owned>} getEntitlement
 *
 * @typedef {{ id: string, price: string, trialDays?: number }} Offer `price` is the store's own text for it.
 * @typedef {{ pro: 'none' | 'trial' | 'yearly' | 'lifetime', unlimitedScans: boolean }} Owned
 */
export const OFFER_IDS = { yearly: 'pro_yearly', lifetime: 'pro_lifetime', scans: 'unlimited_scans' };
