import express from 'express';

import { consentPage, SCOPE_NAMES } from './consentPage';
import { Refusal } from './Refusal';
import { TEST_KEY, TEST_LOGIN } from './testLogin';

function demand(isMet, name) {
  if (!isMet) throw new Refusal(400, 'invalid_request', { description: `${name} is missing or not valid` });
}

export function oauthRoutes({ account, grants, faults, redirectUri }) {
  const router = express.Router();
  const form = express.urlencoded();

  function readConsentRequest(query) {
    const scopes = String(query.scope).split(' ');
    const areScopesKnown = scopes.every((scope) => SCOPE_NAMES.has(scope));
    demand(query.response_type === 'code', 'response_type');
    demand(query.client_id === TEST_KEY.keystring, 'client_id');
    demand(query.redirect_uri === redirectUri, 'redirect_uri');
    demand(areScopesKnown, 'scope');
    demand(query.state, 'state');
    demand(/^[\w-]{43}$/.test(query.code_challenge), 'code_challenge');
    demand(query.code_challenge_method === 'S256', 'code_challenge_method');
    return { scopes, state: query.state, challenge: query.code_challenge };
  }

  const page = (scopes, problem) =>
    consentPage({ shopName: account.shop.shop_name ?? 'your account', scopes, problem });

  router.get('/oauth/connect', (req, res) => res.send(page(readConsentRequest(req.query).scopes)));

  router.post('/oauth/connect', form, (req, res) => {
    const { scopes, state, challenge } = readConsentRequest(req.query);
    const { decision, email, password } = req.body ?? {};
    const answer = (fields) => res.redirect(303, `${redirectUri}?${new URLSearchParams({ ...fields, state })}`);

    if (decision !== 'allow') return answer({ error: 'access_denied', error_description: 'The user denied access' });
    if (email !== TEST_LOGIN.email || password !== TEST_LOGIN.password) {
      return res.send(page(scopes, 'Only the test login works here. It is filled in again.'));
    }
    return answer({ code: grants.issueCode({ account, scopes }, challenge) });
  });

  function redeem(fields) {
    demand(fields, 'A form-encoded body');
    if (fields.client_id !== TEST_KEY.keystring) throw new Refusal(401, 'invalid_client');
    if (fields.grant_type === 'refresh_token') return grants.refresh(fields.refresh_token);

    demand(fields.grant_type === 'authorization_code', 'grant_type');
    demand(fields.redirect_uri === redirectUri, 'redirect_uri');
    return grants.redeemCode(fields.code, fields.code_verifier);
  }

  router.post('/v3/public/oauth/token', faults.outage, form, (req, res) => {
    const { accessToken, refreshToken } = redeem(req.body);
    res.json({ access_token: accessToken, token_type: 'Bearer', expires_in: 3600, refresh_token: refreshToken });
  });

  return router;
}
