const { createHash } = require('node:crypto');
const { rateLimit } = require('express-rate-limit');

const { RelayError } = require('../utils/RelayError');

const MINUTE = 60_000;

const limiter = (options) =>
  rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_req, _res, next) => next(new RelayError('rate_limited')),
    ...options,
  });

const perAddressMinute = (limit) => limiter({ limit, windowMs: MINUTE });

// Not by the shop or user id, which anyone could send to use up another seller's allowance.
const perTokenHour = (limit) =>
  limiter({
    limit,
    windowMs: 60 * MINUTE,
    keyGenerator: (_req, res) => createHash('sha256').update(res.locals.accessToken).digest('base64'),
  });

module.exports = { perAddressMinute, perTokenHour };
