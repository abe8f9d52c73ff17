/** Locale of all `Intl` formatting. It matches the language of the translations. */
export const FORMAT_LOCALE = 'en-US';
