/**
 * The marketplace, as the app sees it. Money is integer hundredths, moments are epoch milliseconds, ids are strings.
 * Every method that talks to the network rejects with a SyncFailure.
 *
 * @typedef {object} SyncClient
 * @property {boolean} isConfigured False when the build has no relay address.
 * @property {() => Promise<{ tokens: Tokens, shop: { id: string, name: string } }>} signIn
 * @property {() => boolean} isReturning True when a browser has come back from signing in, for `signIn` to finish.
 * @property {(refreshToken: string) => Promise<Tokens>} refresh
 * @property {(request: PageRequest) => Promise<Page>} fetchPage
 *
 * @typedef {{ accessToken: string, refreshToken: string }} Tokens
 *
 * @typedef {object} PageRequest
 * @property {string} accessToken
 * @property {string} shopId
 * @property {number} [since] The `startedAt` of the last finished sync. A first sync has none.
 * @property {number} [from] Where the books begin. Orders placed earlier are never sent.
 * @property {string} [cursor] From the page before.
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} Page
 * @property {Order[]} orders Paid orders, new or changed. A later copy replaces an earlier one.
 * @property {Entry[]} entries An order's entries can be on any page.
 * @property {string | null} cursor Null on the last page.
 * @property {number} startedAt The relay's time at the first page.
 * @property {number | null} completeFrom On a first sync, all orders and entries from this moment on have been sent.
 * @property {{ done: number, total: number }} progress In orders.
 *
 * @typedef {object} Order Amounts are in `currency`, the one that the shop lists in.
 * @property {string} id
 * @property {number} at
 * @property {number} paidAt
 * @property {number | null} shippedAt
 * @property {number | null} shipBy
 * @property {'pending' | 'shipped' | 'cancelled'} status A fully refunded order is cancelled.
 * @property {string} currency
 * @property {number} discount The lines' sum less this is what the items sold for.
 * @property {number} giftWrap
 * @property {number} shippingCharged
 * @property {number} grandTotal All that the buyer paid, tax included.
 * @property {Line[]} lines
 *
 * @typedef {object} Line
 * @property {string} id
 * @property {string | null} listingId
 * @property {string} title
 * @property {{ name: string, value: string }[]} variations Without personalization.
 * @property {boolean} digital
 * @property {number} qty
 * @property {number} unitPrice
 *
 * @typedef {object} Entry A reference that does not apply is left out.
 * @property {string} id
 * @property {number} at
 * @property {string} kind One of domain/entryKinds.js.
 * @property {string} type The ledger's own word for it.
 * @property {number} amount Negative for a charge.
 * @property {string} currency The payout currency.
 * @property {string} [receiptId]
 * @property {string} [lineId]
 * @property {string} [listingId]
 * @property {string} [labelId]
 * @property {string} [parentId] The fee that this entry is the tax on.
 */

/**
 * `reason` is one of:
 * - `unauthorized`: the token, or its refresh, was refused
 * - `offline`: no network, or no answer in time
 * - `busy`: a 429 or 5xx; `retryAfter` is in seconds, where the reply gave one
 * - `malformed`: a reply that is not a page
 * - `rejected`: any other refusal, which trying again will not mend
 * - from `signIn` only: `cancelled`, `denied`, `forged`, `no_shop`
 */
export class SyncFailure extends Error {
  constructor(reason, { retryAfter, cause } = {}) {
    super(`Sync failed: ${reason}`, { cause });
    this.reason = reason;
    this.retryAfter = retryAfter;
  }
}
