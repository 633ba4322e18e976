import countryToCurrency from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export function readRegion() {
  const [{ decimalSeparator, digitGroupingSeparator, currencyCode, regionCode, languageCode, languageTag }] =
    getLocales();
  // A browser gives no currency or clock, and may give only a language, such as "de".
  const country = regionCode ?? languageCode?.toUpperCase();
  return {
    decimal: decimalSeparator,
    group: digitGroupingSeparator,
    country,
    currency: currencyCode ?? countryToCurrency[country] ?? 'USD',
    uses24HourClock:
      getCalendars()[0].uses24hourClock ??
      !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}
