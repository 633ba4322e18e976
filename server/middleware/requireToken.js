const { RelayError } = require('../utils/RelayError');

/** Only Etsy can tell whether a token is good. This refuses what cannot be one, without spending a call. */
function requireToken(req, res, next) {
  const [, accessToken] = /^Bearer ([!-~]{1,512})$/i.exec(req.get('Authorization') ?? '') ?? [];
  if (!accessToken) throw new RelayError('unauthorized');
  res.locals.accessToken = accessToken;
  next();
}

module.exports = { requireToken };
