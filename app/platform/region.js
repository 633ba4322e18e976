import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export function readRegion() {
  const [{ decimalSeparator, digitGroupingSeparator, currencyCode, regionCode, languageCode }] = getLocales();
  // A browser gives no currency, and may give only a language, such as "de".
  const country = regionCode ?? languageCode?.toUpperCase();
  return {
    decimal: decimalSeparator,
    group: digitGroupingSeparator,
    country,
    currency: currencyCode ?? countryToCurrency[country] ?? 'USD',
    uses24HourClock: Boolean(getCalendars()[0].uses24hourClock),
  };
}
