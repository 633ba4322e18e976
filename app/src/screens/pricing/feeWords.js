import { LEARNING_DAYS } from '../../domain/pricing';

export const feesText = ({ rate, fixed }, format) => `${format.percent(rate, 2)} + ${format.money(fixed)}`;

/** Where a fee rate comes from. */
export function feesSource({ source, orders, offsiteShare, region, tax }, format) {
  if (source === 'own') return 'Your own figures';
  if (source === 'ledger') {
    const learned = `From ${format.count(orders, 'order')} in the last ${LEARNING_DAYS} days`;
    return offsiteShare > 0 ? `${learned}, with ${format.percent(offsiteShare, 2)} for Offsite Ads` : learned;
  }
  if (!region) return `A rough rate: Etsy’s fixed fees in ${format.currency} are not known`;
  return `${region} defaults${tax > 0 ? `, with ${format.percent(tax)} tax on fees,` : ''} until your shop syncs`;
}
