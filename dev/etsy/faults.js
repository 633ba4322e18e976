import { Refusal } from './Refusal';

const MODES = [null, 'server_error', 'daily_quota', 'malformed'];
const DAILY_QUOTA_WAIT_SECONDS = 3600;

/** The ways in which the stand-in can be told to fail, and the middleware that makes it so. */
export function createFaults({ callsPerSecond = Infinity }) {
  let mode = null;
  let rewrite = null;
  let second = { startedAt: 0, calls: 0 };

  return {
    failWith(nextMode) {
      if (!MODES.includes(nextMode)) throw new Error(`The stand-in cannot fail with "${nextMode}".`);
      mode = nextMode;
    },

    /** `nextRewrite(body, request)` returns the body to send in place of each good reply, or throws a Refusal. */
    rewriteReplies(nextRewrite) {
      rewrite = nextRewrite;
    },

    rewritten: (body, req) => (rewrite ? rewrite(body, req) : body),

    outage(_req, res, next) {
      if (mode === 'server_error') throw new Refusal(500, 'Server Error');
      if (mode === 'malformed') return res.type('json').send('{"count":3,"results":[{"');
      return next();
    },

    quota(_req, _res, next) {
      if (mode === 'daily_quota') {
        throw new Refusal(429, 'Exceeded daily rate limit', { retryAfter: DAILY_QUOTA_WAIT_SECONDS });
      }
      // On the real clock, since that is the one on which the relay waits.
      if (Date.now() - second.startedAt >= 1000) second = { startedAt: Date.now(), calls: 0 };
      second.calls += 1;
      if (second.calls > callsPerSecond) throw new Refusal(429, 'Exceeded per second rate limit', { retryAfter: 1 });
      next();
    },
  };
}
