import express from 'express';

import { apiRoutes } from './apiRoutes';
import { createFaults } from './faults';
import { createGrants } from './grants';
import { oauthRoutes } from './oauthRoutes';
import { Refusal, sendRefusal } from './Refusal';

/** `app` serves the part of Etsy that the relay uses, and `etsy` controls it. The test login owns `shop`. */
export function createStandInEtsy({ shop, now, redirectUri, callsPerSecond }) {
  const grants = createGrants(now);
  const faults = createFaults({ callsPerSecond });

  const etsy = {
    /** API calls so far, refused ones included. Sign-in and refresh are not API calls. */
    calls: 0,
    /** Skips the consent page. Give another shop's data to sign in as another seller. */
    issueTokens: (account = shop) => grants.issueTokens({ account, scopes: ['transactions_r', 'shops_r'] }),
    expireAccessTokens: grants.expireAccessTokens,
    revokeTokens: grants.revokeTokens,
    failWith: faults.failWith,
    rewriteReplies: faults.rewriteReplies,
  };

  function countCall(_req, _res, next) {
    etsy.calls += 1;
    next();
  }

  const app = express().set('etag', false);
  app.use('/v3/application', countCall, apiRoutes({ grants, faults }));
  app.use(oauthRoutes({ account: shop, grants, faults, redirectUri }));
  app.use((_req, _res, next) => next(new Refusal(404, 'Resource not found')));
  app.use(sendRefusal);
  return { app, etsy };
}
