import { once } from 'node:events';
import { createServer } from 'node:http';

import { readSettings } from '../server/config/settings';
import { createRelay } from '../server/createRelay';
import { createStandInEtsy } from './etsy/createStandInEtsy';
import { TEST_KEY } from './etsy/testLogin';

export async function listenOnLoopback(port) {
  const server = createServer({ keepAliveTimeout: 0 }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return server;
}

export async function stop(server) {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

export const urlOf = (server) => `http://localhost:${server.address().port}`;

/**
 * Starts the stand-in Etsy and the real relay. `callsPerSecond` turns Etsy's limit on, and `env` overrides the
 * relay's settings.
 */
export async function startBackend({
  shop,
  now = Date.now,
  appOrigin,
  etsyPort = 0,
  relayPort = 0,
  log,
  callsPerSecond,
  env,
}) {
  // Each needs the other's address, so both listen before either is built.
  const etsyServer = await listenOnLoopback(etsyPort);
  const relayServer = await listenOnLoopback(relayPort).catch(async (error) => {
    await stop(etsyServer);
    throw error;
  });
  const etsyUrl = urlOf(etsyServer);
  const relayUrl = urlOf(relayServer);

  const { settings } = readSettings({
    ETSY_KEYSTRING: TEST_KEY.keystring,
    ETSY_SHARED_SECRET: TEST_KEY.sharedSecret,
    ETSY_API_URL: `${etsyUrl}/v3/application`,
    ETSY_CONSENT_URL: `${etsyUrl}/oauth/connect`,
    ETSY_TOKEN_URL: `${etsyUrl}/v3/public/oauth/token`,
    RELAY_URL: relayUrl,
    APP_RETURN_URLS: ['layertally://connected', appOrigin && `${appOrigin}/connected.html`].filter(Boolean).join(),
    ALLOWED_ORIGINS: appOrigin,
    ...env,
  });
  const { app, etsy } = createStandInEtsy({ shop, now, callsPerSecond, redirectUri: `${relayUrl}/oauth/callback` });
  etsyServer.on('request', app);
  relayServer.on('request', createRelay({ settings, now, log }));

  return {
    relayUrl,
    etsyUrl,
    etsy,
    async close() {
      await Promise.all([stop(relayServer), stop(etsyServer)]);
    },
  };
}
