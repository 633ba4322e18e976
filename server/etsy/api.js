const { RelayError } = require('../utils/RelayError');
const { ensure, id, integer, optionalId, records, word } = require('./fields');
const { bodyOf, requestEtsy } = require('./request');

const LARGEST_PAGE = 100;

function listOf(reply, { limit = Infinity, offset = 0 } = {}) {
  const body = bodyOf(reply);
  const count = integer(body, 'count');
  const results = records(body, 'results');
  ensure(results.length === Math.min(limit, Math.max(0, count - offset)), 'count');
  return { count, results };
}

/** Etsy's API for one seller, for the length of one request to the relay. */
function createEtsyApi(etsy, { accessToken, signal }) {
  const headers = { 'x-api-key': `${etsy.keystring}:${etsy.sharedSecret}`, Authorization: `Bearer ${accessToken}` };
  let calls = 0;

  async function get(path, query = {}) {
    calls += 1;
    const url = new URL(etsy.apiUrl + path);
    url.search = new URLSearchParams(query);
    const reply = await requestEtsy(url, { headers, signal });
    if (reply.status === 401) throw new RelayError('unauthorized');
    if (reply.status === 403) throw new RelayError(/revoked/.test(reply.complaint) ? 'unauthorized' : 'forbidden');
    return reply;
  }

  async function list(path, filter) {
    const query = { limit: LARGEST_PAGE, ...filter };
    return listOf(await get(path, query), query);
  }

  async function shopOwner() {
    const reply = await get('/users/me');
    if (reply.status === 404) throw new RelayError('no_shop');
    const self = bodyOf(reply);
    const owner = { userId: id(self, 'user_id'), shopId: optionalId(self, 'shop_id') };
    if (!owner.shopId) throw new RelayError('no_shop');
    return owner;
  }

  return {
    ownShopId: async () => (await shopOwner()).shopId,

    async ownShop() {
      const { userId } = await shopOwner();
      const shop = bodyOf(await get(`/users/${userId}/shops`));
      return { id: id(shop, 'shop_id'), name: word(shop, 'shop_name') };
    },

    shop: (shopId) => ({
      callsMade: () => calls,
      paidReceipts: (filter) => list(`/shops/${shopId}/receipts`, { was_paid: true, ...filter }),
      ledgerRows: (filter) => list(`/shops/${shopId}/payment-account/ledger-entries`, filter),

      /** Null for a receipt that Etsy no longer has. */
      async receipt(receiptId) {
        const reply = await get(`/shops/${shopId}/receipts/${receiptId}`);
        return reply.status === 404 ? null : bodyOf(reply);
      },

      /** Null when Etsy no longer has one of the payments. */
      async paymentsBehind(entryIds) {
        const path = `/shops/${shopId}/payment-account/ledger-entries/payments`;
        const reply = await get(path, { ledger_entry_ids: entryIds.join(',') });
        return reply.status === 404 ? null : listOf(reply).results;
      },
    }),
  };
}

module.exports = { createEtsyApi };
