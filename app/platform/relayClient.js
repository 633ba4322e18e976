import { safeParse } from 'valibot';
import { pageShape, signInShape, tokensShape } from '../src/domain/shapes';
import { SyncFailure } from '../src/services/syncClient';

const TIMEOUT = 45_000;

const queryOf = (values) =>
  new URLSearchParams(Object.entries(values).filter(([, value]) => value !== null && value !== undefined));

function failureOf(response, body) {
  if (response.status === 401) return new SyncFailure('unauthorized');
  if (body?.code === 'no_shop') return new SyncFailure('no_shop');
  const isPassing = body?.code !== 'relay_setup' && (response.status === 429 || response.status >= 500);
  return new SyncFailure(isPassing ? 'busy' : 'rejected', {
    retryAfter: Number(response.headers.get('retry-after')) || undefined,
  });
}

/**
 * The real syncClient. `consent` shows the shop's sign-in page: `consent.ask(addressFor)` resolves to
 * { verifier, state, answer }, where `answer` holds the parameters that came back, or to null if the seller left.
 */
export function createRelayClient({ relayUrl, consent, timeout = TIMEOUT }) {
  async function request(path, shape, { signal, ...options }) {
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeout);
    signal?.addEventListener('abort', abort);
    try {
      const response = await fetch(relayUrl + path, { ...options, signal: controller.signal }).catch((cause) => {
        throw new SyncFailure('offline', { cause });
      });
      const body = await response.json().catch(() => null);
      if (controller.signal.aborted) throw new SyncFailure('offline');
      if (!response.ok) throw failureOf(response, body);
      const { success, output } = safeParse(shape, body?.data);
      if (!success) throw new SyncFailure('malformed');
      return output;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  const post = (path, shape, body) =>
    request(path, shape, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });

  return {
    isConfigured: Boolean(relayUrl),
    isReturning: () => consent.hasAnswer(),

    async signIn() {
      const attempt = await consent.ask((parameters) => `${relayUrl}/oauth/start?${queryOf(parameters)}`);
      if (!attempt) throw new SyncFailure('cancelled');
      const { verifier, state, answer } = attempt;
      if (!state || answer.get('state') !== state) throw new SyncFailure('forged');
      if (!answer.get('code')) throw new SyncFailure('denied');
      return post('/oauth/exchange', signInShape, { code: answer.get('code'), verifier });
    },

    refresh: (refreshToken) => post('/oauth/refresh', tokensShape, { refreshToken }),

    fetchPage: ({ accessToken, shopId, since, from, cursor, signal }) =>
      request(`/sync?${queryOf({ shop: shopId, since, from, cursor })}`, pageShape, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
      }),
  };
}
