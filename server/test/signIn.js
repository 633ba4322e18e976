const { createHash } = require('node:crypto');

const { TEST_LOGIN } = require('../../dev/etsy/testLogin');

const VERIFIER = 'a-verifier-that-only-the-device-knows-0123456789';
const CHALLENGE = createHash('sha256').update(VERIFIER).digest('base64url');
const STATE = 'the.apps-own_state';

const startPath = (fields) =>
  `/oauth/start?${new URLSearchParams({ challenge: CHALLENGE, state: STATE, returnTo: 'layertally://connected', ...fields })}`;

/** Goes through the consent page as a browser would, and returns the address at which it ends. */
async function consent(relay, { decision = 'allow', ...fields } = {}) {
  const start = await relay.request(startPath(fields));
  const answer = await fetch(start.headers.get('location'), {
    method: 'POST',
    redirect: 'manual',
    body: new URLSearchParams({ ...TEST_LOGIN, decision }),
  });
  const callback = await fetch(answer.headers.get('location'), { redirect: 'manual' });
  const address = callback.headers.get('location');
  return { start, callback, address, code: new URL(address).searchParams.get('code') };
}

module.exports = { STATE, VERIFIER, consent, startPath };
