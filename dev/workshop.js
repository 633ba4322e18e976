// All that the dev entry talks to: the stand-in Etsy with the sample shop, the real relay, and the dev menu's controls.
import cors from 'cors';
import express from 'express';
import { listenOnLoopback, startBackend, stop, urlOf } from './backend';
import { sampleBooks } from './sample/books';
import { sampleShop } from './sample/shop';

// The relay holds back an order for 30 seconds, until its fees have surely posted.
const JUST_NOW = 60_000;

export async function startWorkshop({ appOrigin, now = Date.now, log }) {
  const shop = sampleShop({ now: now() });
  const backend = await startBackend({ shop: shop.data, now, appOrigin, log });

  const controls = {
    async sample({ plan }) {
      backend.etsy.failWith(null);
      const { books, tokens } = await sampleBooks({ backend, shop: shop.data, now: now(), plan });
      return { books, tokens };
    },
    order: () => shop.placeOrder(now() - JUST_NOW),
    etsy: ({ fault }) => backend.etsy.failWith(fault),
    revoke: () => backend.etsy.revokeTokens(),
  };

  const app = express().use(cors({ origin: appOrigin }), express.json());
  for (const [name, control] of Object.entries(controls))
    app.post(`/${name}`, async (req, res) => res.json((await control(req.body)) ?? {}));
  const server = (await listenOnLoopback(0)).on('request', app);

  return {
    ...backend,
    controls,
    controlsUrl: urlOf(server),
    close: () => Promise.all([backend.close(), stop(server)]),
  };
}
