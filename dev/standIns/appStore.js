import { OFFER_IDS } from '../../app/src/services/purchaseService';

const DAY = 86_400_000;
const TRIAL_DAYS = 7;

// What the store account has bought, and what this install knows of that. A reinstall forgets only the second.
const ACCOUNT = 'stand-in-store/account';
const DEVICE = 'stand-in-store/device';

const OFFERS = [
  { id: OFFER_IDS.yearly, price: '$39.99', trialDays: TRIAL_DAYS },
  { id: OFFER_IDS.lifetime, price: '$99.99' },
  { id: OFFER_IDS.scans, price: '$6.99' },
];

/** A PurchaseService over `storage`, which has AsyncStorage's methods. `outcome` is success, cancelled, failed or offline. */
export function createStandInStore({ storage, clock }) {
  const read = async (key) => JSON.parse(await storage.getItem(key)) ?? {};
  const write = (key, bought) => storage.setItem(key, JSON.stringify(bought));

  function entitlementOf(bought) {
    const subscribedAt = bought[OFFER_IDS.yearly];
    const subscription = subscribedAt ? (clock.now() - subscribedAt < TRIAL_DAYS * DAY ? 'trial' : 'yearly') : 'none';
    return {
      pro: bought[OFFER_IDS.lifetime] ? 'lifetime' : subscription,
      unlimitedScans: Boolean(bought[OFFER_IDS.scans]),
    };
  }

  async function own(bought) {
    await Promise.all([write(ACCOUNT, bought), write(DEVICE, bought)]);
    return entitlementOf(bought);
  }

  const online =
    (answer) =>
    async (...parameters) => {
      if (store.outcome === 'offline') throw new Error('The stand-in store is set to be offline.');
      return answer(...parameters);
    };

  const store = {
    outcome: 'success',
    getProducts: online(() => OFFERS),
    getEntitlement: online(async () => entitlementOf(await read(DEVICE))),
    restore: online(async () => own(await read(ACCOUNT))),
    purchase: online(async (id) => {
      const { outcome } = store;
      return outcome === 'success'
        ? { outcome, entitlement: await own({ ...(await read(ACCOUNT)), [id]: clock.now() }) }
        : { outcome };
    }),

    setPlan: (plan) => own(plan === 'pro' ? { [OFFER_IDS.lifetime]: clock.now() } : {}),
    reinstall: () => write(DEVICE, {}),
  };
  return store;
}
