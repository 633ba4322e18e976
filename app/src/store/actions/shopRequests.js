import { SyncFailure } from '../../services/syncClient';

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

/** Fetches one page. A 401 is routine, since access tokens last an hour: it refreshes the token, once. */
export async function fetchPage(shop, signal, { syncClient, tokens, clock }) {
  const { id: shopId, since, from, cursor, tokenRef } = shop;
  const fetchWith = ({ accessToken }) =>
    withBackoff(() => syncClient.fetchPage({ accessToken, shopId, since, from, cursor, signal }), clock, signal);

  const saved = await tokens.get(tokenRef);
  if (!saved) throw new SyncFailure('unauthorized');
  try {
    return await fetchWith(saved);
  } catch (error) {
    if (error.reason !== 'unauthorized') throw error;
    const fresh = await withBackoff(() => syncClient.refresh(saved.refreshToken), clock, signal);
    // Refreshing retires the old pair, so the new one is saved before anything else can fail.
    await tokens.set(tokenRef, fresh);
    return fetchWith(fresh);
  }
}
