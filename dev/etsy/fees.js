// Etsy's published fees. Amounts are cents of the payout currency.
const TRANSACTION_RATE = 0.065;
const OFFSITE_ADS_RATE = 0.15;
const OFFSITE_ADS_CAP = 10_000;
const SHARE_AND_SAVE_RATE = 0.04;
const LISTING_FEE = 20;

const PROCESSING = { EUR: { rate: 0.04, fixed: 30 }, GBP: { rate: 0.04, fixed: 20 } };
const USUAL_PROCESSING = { rate: 0.03, fixed: 25 };

/** Rounds half up, also where binary fractions leave the product a hair under the half. */
export const portion = (cents, rate) => Math.round(cents * rate + 1e-7);

/**
 * What Etsy charges for a sale. A negative `cost` is a credit. A refund gives a fee back in proportion, under
 * `creditType`, and its `fixed` part only once all is refunded. A fee with no `creditType` is kept.
 */
export function feesOf({ receipt, payment, offsiteAds, shareAndSave }, { payoutCurrency, rate }) {
  const paidOut = (money) => portion(money.amount, rate);
  const shipping = paidOut(receipt.total_shipping_cost);
  const giftWrap = paidOut(receipt.gift_wrap_price);
  const sold = paidOut(receipt.subtotal) + shipping + giftWrap;
  const processing = PROCESSING[payoutCurrency] ?? USUAL_PROCESSING;

  const onReceipt = (type, cost, creditType = `${type}_refund`) => ({
    type,
    cost,
    creditType,
    referenceId: receipt.receipt_id,
  });

  function onLine({ transaction_id: lineId, listing_id: listingId, price, quantity }) {
    const revenue = portion(paidOut(receipt.subtotal), (price.amount * quantity) / (receipt.total_price.amount || 1));
    const cost = portion(revenue, TRANSACTION_RATE);
    return [
      { type: 'transaction', cost, creditType: 'transaction_refund', referenceId: lineId },
      { type: 'renew_sold_auto', cost: LISTING_FEE, referenceId: listingId },
      { type: 'transaction_quantity', cost: LISTING_FEE * (quantity - 1), referenceId: lineId },
    ];
  }

  return [
    {
      type: 'PAYMENT_PROCESSING_FEE',
      cost: portion(paidOut(receipt.grandtotal), processing.rate) + processing.fixed,
      fixed: processing.fixed,
      creditType: 'REFUND_PROCESSING_FEE',
      referenceId: payment.payment_id,
    },
    ...receipt.transactions.flatMap(onLine),
    onReceipt('shipping_transaction', portion(shipping, TRANSACTION_RATE)),
    onReceipt('gift_wrap_fees', portion(giftWrap, TRANSACTION_RATE)),
    offsiteAds && onReceipt('offsite_ads_fee', Math.min(OFFSITE_ADS_CAP, portion(sold, OFFSITE_ADS_RATE))),
    shareAndSave &&
      onReceipt('SELLER_DRIVEN_TRAFFIC_CREDIT', -portion(sold, SHARE_AND_SAVE_RATE), 'sdt_credit_reversal'),
  ].filter((fee) => fee?.cost);
}
