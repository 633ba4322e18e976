const { setTimeout: sleep } = require('node:timers/promises');

const { RelayError } = require('../utils/RelayError');
const { ensure, isRecord } = require('./fields');

const TIMEOUT_MS = 15_000;
const MOST_TRIES = 6;
const LONGEST_WAIT_SECONDS = 3;

async function send(url, init) {
  try {
    // Following a redirect would carry the key to another address.
    const response = await fetch(url, { ...init, redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    const body = await response.json().catch(() => null);
    const complaint = `${body?.error} ${body?.error_description}`;
    return { status: response.status, headers: response.headers, body, complaint };
  } catch {
    throw new RelayError('etsy_unavailable');
  }
}

/** One request to Etsy. It waits out the limit per second, and throws for the daily quota and for a refused key. */
async function requestEtsy(url, { signal, ...init }) {
  for (let tries = 1; ; tries += 1) {
    if (signal?.aborted) throw new RelayError('bad_request', { detail: 'The caller has gone.' });
    const reply = await send(url, init);
    if (reply.status >= 400 && /api.?key|shared secret|invalid_client|client_id/i.test(reply.complaint)) {
      throw new RelayError('relay_setup');
    }
    if (reply.status !== 429) return reply;

    const isDaily = /daily/i.test(reply.complaint);
    const retryAfter = Math.ceil(Math.max(0, reply.headers.get('retry-after'))) || (isDaily ? 3600 : 1);
    if (isDaily || retryAfter > LONGEST_WAIT_SECONDS || tries === MOST_TRIES) {
      throw new RelayError('etsy_quota', { retryAfter });
    }
    // Every seller shares the limit, so those who wait should not all return at once.
    await sleep(retryAfter * 1000 + Math.random() * 100 * tries);
  }
}

function bodyOf({ status, body }) {
  if (status !== 200) throw new RelayError('etsy_unavailable', { detail: `Its status was ${status}.` });
  ensure(isRecord(body), 'body');
  return body;
}

module.exports = { bodyOf, requestEtsy };
