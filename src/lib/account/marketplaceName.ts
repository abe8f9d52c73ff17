import { i18n } from '@/locales';

/** Hermes has no Intl.DisplayNames, so the names are in the locale file. */
export function getMarketplaceName(countryCode: string): string {
  return i18n.t(`countries.${countryCode}`, { ns: 'navigation', defaultValue: countryCode });
}
