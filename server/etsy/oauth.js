const { RelayError } = require('../utils/RelayError');
const { word } = require('./fields');
const { bodyOf, requestEtsy } = require('./request');

const SCOPES = 'transactions_r shops_r';

function consentAddress(etsy, { challenge, state }) {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: etsy.keystring,
    redirect_uri: etsy.callbackUrl,
    scope: SCOPES,
    state,
    code_challenge: challenge,
    code_challenge_method: 'S256',
  });
  return `${etsy.consentUrl}?${query}`;
}

async function requestTokens(etsy, grant, codeIfRefused) {
  const form = new URLSearchParams({ client_id: etsy.keystring, ...grant });
  const reply = await requestEtsy(etsy.tokenUrl, { method: 'POST', body: form });
  const isRefused = reply.status >= 400 && reply.status < 500 && /invalid_(grant|token)|revoked/.test(reply.complaint);
  if (isRefused) throw new RelayError(codeIfRefused);

  const body = bodyOf(reply);
  return { accessToken: word(body, 'access_token'), refreshToken: word(body, 'refresh_token') };
}

const exchangeCode = (etsy, { code, verifier }) =>
  requestTokens(
    etsy,
    { grant_type: 'authorization_code', redirect_uri: etsy.callbackUrl, code, code_verifier: verifier },
    'bad_code',
  );

const refreshTokens = (etsy, refreshToken) =>
  requestTokens(etsy, { grant_type: 'refresh_token', refresh_token: refreshToken }, 'unauthorized');

module.exports = { consentAddress, exchangeCode, refreshTokens };
