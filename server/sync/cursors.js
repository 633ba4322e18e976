const { createHmac, timingSafeEqual } = require('node:crypto');

const { RelayError } = require('../utils/RelayError');

// Change this with the shape of a place, so that a cursor saved before the change is refused and not misread.
const FORMAT = 'sync cursor 1';

/** A cursor is a sync's place, signed together with its request, so any copy of the relay can trust and resume it. */
function createCursors(secret, request) {
  function signed(payload) {
    const signature = createHmac('sha256', secret).update(JSON.stringify([FORMAT, request, payload]));
    return `${payload}.${signature.digest('base64url')}`;
  }

  return {
    seal: (place) => signed(Buffer.from(JSON.stringify(place)).toString('base64url')),

    open(cursor) {
      const [payload] = cursor.split('.');
      const given = Buffer.from(cursor);
      const genuine = Buffer.from(signed(payload));
      if (given.length !== genuine.length || !timingSafeEqual(given, genuine)) throw new RelayError('bad_cursor');
      return JSON.parse(Buffer.from(payload, 'base64url'));
    },
  };
}

module.exports = { createCursors };
