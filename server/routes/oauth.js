const express = require('express');
const { body, query } = require('express-validator');

const { createEtsyApi } = require('../etsy/api');
const { consentAddress, exchangeCode, refreshTokens } = require('../etsy/oauth');
const { perAddressMinute } = require('../middleware/rateLimits');
const { opaque, validate } = require('../middleware/validate');
const { RelayError } = require('../utils/RelayError');

// The relay remembers nothing, so the return address travels through Etsy in front of the app's own state.
const statePrefix = (returnTo) => `${Buffer.from(returnTo).toString('base64url')}.`;

function oauthRoutes({ settings }) {
  const { etsy, returnUrls, limits } = settings;
  const router = express.Router();
  const limit = perAddressMinute(limits.signInStepsPerAddressMinute);
  const json = express.json({ limit: '4kb' });

  router.get(
    '/start',
    limit,
    validate(
      opaque(query('challenge'), 43).matches(/^[\w-]{43}$/),
      opaque(query('state'), 256),
      query('returnTo').isString().isIn(returnUrls),
    ),
    (_req, res) => {
      const { challenge, state, returnTo } = res.locals.input;
      res.redirect(consentAddress(etsy, { challenge, state: statePrefix(returnTo) + state }));
    },
  );

  router.get(
    '/callback',
    limit,
    validate(
      opaque(query('state'), 1024),
      opaque(query('code'), 1024).optional(),
      opaque(query('error'), 64).optional(),
    ),
    (_req, res) => {
      const { state, code, error } = res.locals.input;
      const returnTo = returnUrls.find((address) => state.startsWith(statePrefix(address)));
      if (!returnTo) throw new RelayError('bad_request', { detail: 'Check: state.' });

      const target = new URL(returnTo);
      target.searchParams.set('state', state.slice(statePrefix(returnTo).length));
      if (code && !error) target.searchParams.set('code', code);
      else target.searchParams.set('error', error ?? 'invalid_request');
      res.redirect(target.href);
    },
  );

  router.post(
    '/exchange',
    limit,
    json,
    validate(opaque(body('code'), 1024), opaque(body('verifier'), 128).matches(/^[\w.~-]{43,}$/)),
    async (_req, res) => {
      const tokens = await exchangeCode(etsy, res.locals.input);
      const shop = await createEtsyApi(etsy, tokens).ownShop();
      res.json({ success: true, data: { tokens, shop } });
    },
  );

  router.post('/refresh', limit, json, validate(opaque(body('refreshToken'), 512)), async (_req, res) => {
    res.json({ success: true, data: await refreshTokens(etsy, res.locals.input.refreshToken) });
  });

  return router;
}

module.exports = { oauthRoutes };
