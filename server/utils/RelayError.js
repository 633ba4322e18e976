const FAILURES = {
  bad_request: [400, 'The request is not valid.'],
  bad_cursor: [400, 'The cursor does not belong to this sync. Start the sync again without it.'],
  bad_code: [400, 'Etsy did not accept this sign-in. Connect again.'],
  unauthorized: [401, 'Etsy did not accept the token.'],
  forbidden: [403, 'This Etsy account may not read that shop.'],
  not_found: [404, 'There is no such route.'],
  too_large: [413, 'The request is too large.'],
  no_shop: [422, 'This Etsy account has no shop.'],
  rate_limited: [429, 'Too many requests. Try again later.'],
  etsy_quota: [429, 'Etsy’s limit on calls has been reached. Try again later.'],
  internal: [500, 'The relay failed.'],
  etsy_unavailable: [502, 'Etsy did not answer.'],
  etsy_malformed: [502, 'Etsy’s reply could not be read.'],
  relay_setup: [502, 'Etsy did not accept the relay’s key.'],
};

/** A failure that the caller is told about. `detail` is sent and logged, so it holds names and never values. */
class RelayError extends Error {
  constructor(code, { detail, retryAfter } = {}) {
    const [status, message] = FAILURES[code];
    super(detail ? `${message} ${detail}` : message);
    this.code = code;
    this.status = status;
    this.retryAfter = retryAfter;
  }
}

module.exports = { RelayError };
