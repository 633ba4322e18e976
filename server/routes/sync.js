const express = require('express');
const { query } = require('express-validator');

const { createEtsyApi } = require('../etsy/api');
const { perAddressMinute, perTokenHour } = require('../middleware/rateLimits');
const { requireToken } = require('../middleware/requireToken');
const { validate } = require('../middleware/validate');
const { createCursors } = require('../sync/cursors');
const { firstPlace, readPage } = require('../sync/readPage');

const optional = (name) => query(name).optional({ values: 'falsy' }).isString().bail();
const moment = (name) =>
  optional(name)
    .matches(/^\d{1,13}$/)
    .toInt();

function syncRoutes({ settings, now }) {
  const { etsy, limits } = settings;

  return express
    .Router()
    .get(
      '/',
      perAddressMinute(limits.pagesPerAddressMinute),
      requireToken,
      perTokenHour(limits.pagesPerTokenHour),
      validate(optional('shop').matches(/^[1-9]\d{0,17}$/), moment('since'), moment('from'), optional('cursor')),
      async (_req, res) => {
        const { accessToken, input } = res.locals;
        const { shop, since, from, cursor } = input;
        const cursors = createCursors(etsy.sharedSecret, { shop, since, from });

        // Calls made for a caller who has gone would still count against the key's quota.
        const caller = new AbortController();
        res.on('close', () => caller.abort());
        const api = createEtsyApi(etsy, { accessToken, signal: caller.signal });

        const place = cursor
          ? cursors.open(cursor)
          : firstPlace({ startedAt: now(), shopId: shop ?? (await api.ownShopId()), since, from });
        const { page, next } = await readPage(api.shop(place.shopId), place);
        res.json({ success: true, data: { ...page, cursor: next && cursors.seal(next) } });
      },
    );
}

module.exports = { syncRoutes };
