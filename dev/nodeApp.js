// The app's real store and relay client, in Node with no screens.
import { clock } from '../app/platform/clock';
import { createRelayClient } from '../app/platform/relayClient';
import { connectShop } from '../app/src/store/actions/connection';
import { openStore } from '../app/src/store/openStore';
import { purchasesKnown } from '../app/src/store/slices/entitlement';
import { createMemoryStorage, createMemoryTokens, REGIONS } from './standIns/memory';

/** `backend` is from startBackend, and `shop` is what it serves. Signing in skips the consent page. */
export async function openNodeApp({ backend, shop, now, plan = 'pro', ...overrides }) {
  const relayClient = createRelayClient({ relayUrl: backend.relayUrl, consent: { hasAnswer: () => false } });
  const signIn = async () => ({
    tokens: backend.etsy.issueTokens(),
    shop: { id: String(shop.shop.shop_id), name: shop.shop.shop_name },
  });
  const services = {
    clock: { ...clock, now },
    readRegion: () => REGIONS.US,
    storage: createMemoryStorage(),
    tokens: createMemoryTokens(),
    syncClient: { ...relayClient, signIn },
    notifier: null,
    ...overrides,
  };
  const store = await openStore(services);
  store.dispatch(purchasesKnown({ pro: plan === 'pro' ? 'lifetime' : 'none', unlimitedScans: false }));

  async function connect() {
    await store.dispatch(connectShop());
    const { session, shop: connection } = store.getState();
    if (!connection.since)
      throw new Error(`The sync did not finish: ${session.shopProblem?.reason ?? connection.state}`);
  }
  return { store, services, connect };
}
