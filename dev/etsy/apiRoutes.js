import express from 'express';

import { Refusal } from './Refusal';
import { getReceipt, listLedger, listPaymentsBehind, listReceipts } from './shopQueries';
import { TEST_KEY } from './testLogin';

const LEDGER = '/shops/:shopId/payment-account/ledger-entries';

// Each row: the path, the scope that it needs, and its answer for the token's account.
const ENDPOINTS = [
  ['/users/me', 'shops_r', ({ shop }) => ({ user_id: shop.user_id, shop_id: shop.shop_id ?? null })],
  ['/users/:userId/shops', null, ({ shop }) => shop],
  ['/shops/:shopId/receipts', 'transactions_r', (account, req) => listReceipts(account, req.query)],
  ['/shops/:shopId/receipts/:id', 'transactions_r', (account, req) => getReceipt(account, req.params.id)],
  [LEDGER, 'transactions_r', (account, req) => listLedger(account, req.query)],
  [`${LEDGER}/payments`, 'transactions_r', (account, req) => listPaymentsBehind(account, req.query)],
];

function requireKey(req, _res, next) {
  const key = req.get('x-api-key');
  if (key === TEST_KEY.keystring) throw new Refusal(403, 'Shared secret is required in x-api-key header.');
  if (key !== `${TEST_KEY.keystring}:${TEST_KEY.sharedSecret}`) throw new Refusal(403, 'Invalid API key');
  next();
}

function checkOwner({ shop }, { shopId, userId }) {
  if (shopId && shopId !== String(shop.shop_id)) throw new Refusal(403, 'User does not own this shop');
  if (userId && (userId !== String(shop.user_id) || !shop.shop_id)) throw new Refusal(404, 'Shop not found');
}

export function apiRoutes({ grants, faults }) {
  const router = express.Router().use(faults.outage, requireKey, faults.quota);

  for (const [path, scope, answer] of ENDPOINTS) {
    router.get(path, (req, res) => {
      const { account, scopes } = grants.grantOf(/^Bearer (.+)$/.exec(req.get('Authorization'))?.[1]);
      if (scope && !scopes.includes(scope)) throw new Refusal(403, `The token lacks the scope ${scope}`);
      checkOwner(account, req.params);
      res.json(faults.rewritten(answer(account, req), req));
    });
  }
  return router;
}
