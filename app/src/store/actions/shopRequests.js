import { SyncFailure } from '../../services/syncClient';

const TOKEN_LIFE = 60 * 60 * 1000;
const BACKOFF_SECONDS = [1, 2, 4];
// A longer wait, such as for the daily quota, is not sat out: the sync stops and resumes later.
const LONGEST_WAIT_SECONDS = 60;

async function withBackoff(request, clock, signal) {
  for (let attempt = 0; ; attempt += 1) {
    if (signal.aborted) throw new SyncFailure('cancelled');
    try {
      return await request();
    } catch (error) {
      const seconds = error.retryAfter ?? BACKOFF_SECONDS[attempt];
      if (error.reason !== 'busy' || attempt === BACKOFF_SECONDS.length || seconds > LONGEST_WAIT_SECONDS) throw error;
      await clock.wait(seconds * 1000, signal);
    }
  }
}

export const keepTokens = (ref, pair, { tokens, clock }) => tokens.set(ref, { ...pair, issuedAt: clock.now() });

/** Fetches one page. An access token that is past its hour, or is answered with a 401, is refreshed, once. */
export async function fetchPage(shop, signal, services) {
  const { syncClient, tokens, clock } = services;
  const { id: shopId, since, from, cursor, tokenRef } = shop;
  const fetchWith = ({ accessToken }) =>
    withBackoff(() => syncClient.fetchPage({ accessToken, shopId, since, from, cursor, signal }), clock, signal);

  const saved = await tokens.get(tokenRef);
  if (!saved) throw new SyncFailure('unauthorized');

  async function refreshAndFetch() {
    const fresh = await withBackoff(() => syncClient.refresh(saved.refreshToken), clock, signal);
    // Refreshing retires the old pair, so the new one is saved before anything else can fail.
    await keepTokens(tokenRef, fresh, services);
    return fetchWith(fresh);
  }

  if (clock.now() - saved.issuedAt >= TOKEN_LIFE) return refreshAndFetch();
  return fetchWith(saved).catch((error) =>
    error.reason === 'unauthorized' ? refreshAndFetch() : Promise.reject(error),
  );
}
