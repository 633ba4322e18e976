const cors = require('cors');
const express = require('express');
const helmet = require('helmet');

const { errorHandler, notFound } = require('./middleware/errorHandler');
const { requestLog } = require('./middleware/requestLog');
const { healthRoutes } = require('./routes/health');
const { oauthRoutes } = require('./routes/oauth');
const { syncRoutes } = require('./routes/sync');

function createRelay({ settings, now = Date.now, log = () => {} }) {
  const relay = express();
  relay.set('trust proxy', settings.proxyHops);
  relay.set('etag', false);

  relay.use(requestLog(log));
  // In a browser the sign-in runs in a popup, which an opener policy would cut off from the app.
  relay.use(helmet({ crossOriginOpenerPolicy: false }));
  relay.use(cors({ origin: settings.allowedOrigins, methods: ['GET', 'POST'], exposedHeaders: ['Retry-After'] }));
  relay.use((_req, res, next) => {
    res.set('Cache-Control', 'no-store');
    next();
  });

  relay.use('/health', healthRoutes());
  relay.use('/oauth', oauthRoutes({ settings }));
  relay.use('/sync', syncRoutes({ settings, now }));

  relay.use(notFound);
  relay.use(errorHandler(log));
  return relay;
}

module.exports = { createRelay };
