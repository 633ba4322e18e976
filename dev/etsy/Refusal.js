/** An error reply, in Etsy's words. */
export class Refusal extends Error {
  constructor(status, error, { description, retryAfter } = {}) {
    super(error);
    this.status = status;
    this.description = description;
    this.retryAfter = retryAfter;
  }
}

export function sendRefusal(error, _req, res, _next) {
  if (error.retryAfter) res.set('retry-after', String(error.retryAfter));
  res.status(error.status ?? 500).json({ error: error.message, error_description: error.description });
}
