const { RelayError } = require('../utils/RelayError');

function notFound() {
  throw new RelayError('not_found');
}

function toRelayError(error) {
  if (error instanceof RelayError) return error;
  if (error.status === 413) return new RelayError('too_large');
  return new RelayError(error.status >= 400 && error.status < 500 ? 'bad_request' : 'internal');
}

// The message of an error from elsewhere can quote a token or a body, so only its place is logged.
const placeOf = (error) => [error.name, ...(error.stack?.match(/^ {4}at .*$/gm) ?? [])].join('\n');

const errorHandler = (log) => (error, _req, res, _next) => {
  const { status, code, message, retryAfter } = toRelayError(error);
  if (status >= 500) log(`${code}: ${code === 'internal' ? placeOf(error) : message}`);
  if (retryAfter) res.set('Retry-After', String(retryAfter));
  res.status(status).json({ success: false, message, code });
};

module.exports = { errorHandler, notFound };
