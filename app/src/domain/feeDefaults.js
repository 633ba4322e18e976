// Etsy's published fees, as of late 2026. They only seed the calculator: a receipt never uses them.
import { roundMoney } from './money';

const TRANSACTION_RATE = 0.065;
export const OFFSITE_ADS_RATE = 0.15;
const OFFSITE_ADS_CAP_IN_US_CENTS = 10_000;

// `perDollar` roughly converts the listing fee and the Offsite Ads cap, which Etsy sets in US dollars.
const BY_CURRENCY = {
  USD: { region: 'US', processing: 0.03, perOrder: 25, perDollar: 1 },
  GBP: { region: 'UK', processing: 0.04, perOrder: 20, perDollar: 0.75, regulatory: 0.0048, tax: 0.2 },
  EUR: { region: 'Euro area', processing: 0.04, perOrder: 30, perDollar: 0.88 },
  CAD: { region: 'Canadian', processing: 0.03, perOrder: 25, perDollar: 1.4, regulatory: 0.005 },
  AUD: { region: 'Australian', processing: 0.03, perOrder: 25, perDollar: 1.5, tax: 0.1 },
};

const BY_EURO_COUNTRY = {
  DE: { region: 'German', tax: 0.19 },
  FR: { region: 'French', regulatory: 0.0114, tax: 0.2 },
  ES: { region: 'Spanish', regulatory: 0.0088, tax: 0.21 },
  IT: { region: 'Italian', regulatory: 0.008, tax: 0.22 },
  AT: { region: 'Austrian', tax: 0.2 },
  BE: { region: 'Belgian', tax: 0.21 },
  NL: { region: 'Dutch', tax: 0.21 },
  IE: { region: 'Irish', tax: 0.23 },
  PT: { region: 'Portuguese', tax: 0.23 },
};

const ELSEWHERE = { region: null, processing: 0.04, perOrder: 0, perDollar: null };
const LISTING_FEE_IN_US_CENTS = 20;

/** { rate, fixed, region, tax, offsiteCap } for a seller with no VAT number. `region` is null where fees are not known. */
export function defaultFees(currency, country) {
  const local = { ...(BY_CURRENCY[currency] ?? ELSEWHERE), ...(currency === 'EUR' && BY_EURO_COUNTRY[country]) };
  const { region, processing, perOrder, perDollar, regulatory = 0, tax = 0 } = local;
  return {
    region,
    tax,
    rate: Math.round((TRANSACTION_RATE + processing + regulatory) * (1 + tax) * 1e6) / 1e6,
    fixed: roundMoney((perOrder + LISTING_FEE_IN_US_CENTS * (perDollar ?? 0)) * (1 + tax)),
    offsiteCap: perDollar ? OFFSITE_ADS_CAP_IN_US_CENTS * perDollar * (1 + tax) : Infinity,
  };
}
